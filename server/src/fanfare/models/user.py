from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base, UuidPrimaryKey
from fanfare.models.tournament import Team


class LanguageSetting(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    DUTCH = "nl"
    AUTO = "auto"


class AlertScope(StrEnum):
    ALL = "all"
    FAVOURITE = "favourite"
    OFF = "off"


DEFAULT_ALERT_SCOPE = AlertScope.FAVOURITE


class AlertSettingsMixin:
    """The alert settings that both a user and a device have."""

    favourite_team_id: Mapped[str | None] = mapped_column(ForeignKey(Team.id))
    alert_scope: Mapped[AlertScope] = mapped_column(default=DEFAULT_ALERT_SCOPE)
    alert_kickoff: Mapped[bool] = mapped_column(default=True)
    alert_goal: Mapped[bool] = mapped_column(default=True)
    alert_full_time: Mapped[bool] = mapped_column(default=True)


class User(AlertSettingsMixin, Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    language: Mapped[LanguageSetting] = mapped_column(default=LanguageSetting.AUTO)
    created_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class SignIn(Base):
    """One user's sign-in on one device. Deleting the row invalidates its tokens."""

    __tablename__ = "sign_ins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The newest code sent to an address, which may not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
