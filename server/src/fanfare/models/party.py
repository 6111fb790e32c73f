from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base, UuidPrimaryKey
from fanfare.models.user import User


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"


class Party(Base):
    __tablename__ = "parties"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    join_code: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "memberships"

    party_id: Mapped[UUID] = mapped_column(
        ForeignKey(Party.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[datetime]


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (
        Index(None, "party_id", "email", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    party_id: Mapped[UUID] = mapped_column(ForeignKey(Party.id, ondelete="CASCADE"), index=True)
    email: Mapped[str] = mapped_column(index=True)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.PENDING)
    invited_by: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
