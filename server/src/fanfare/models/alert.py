from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base, UuidPrimaryKey
from fanfare.models.match import Match
from fanfare.models.user import AlertSettingsMixin, SignIn


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AlertType(StrEnum):
    KICKOFF = "kickoff"
    GOAL = "goal"
    GOAL_DISALLOWED = "goalDisallowed"
    FULL_TIME = "fullTime"


class Device(AlertSettingsMixin, Base):
    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    install_id: Mapped[UUID] = mapped_column(unique=True)
    token: Mapped[UUID]
    platform: Mapped[DevicePlatform]
    # The device belongs to this sign-in's user until the sign-in ends.
    sign_in_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(SignIn.id, ondelete="SET NULL"), index=True
    )
    settings_changed_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class AlertEvent(Base):
    __tablename__ = "alert_events"

    # Orders the delivery of events with the same `created_at`.
    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    type: Mapped[AlertType]
    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id))
    # For a disallowed goal, the event that announced it.
    goal_event_id: Mapped[int | None] = mapped_column(
        ForeignKey("alert_events.id", ondelete="CASCADE")
    )
    # The JSON text that is sent over the socket.
    message: Mapped[str]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SentAlert(Base):
    """Records that an event was sent to a device."""

    __tablename__ = "sent_alerts"

    # No foreign keys: their checks would take three quarters of the time to record a goal's rows.
    # `delete_expired_events` deletes the rows with their event.
    event_id: Mapped[int] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    # NULL once the device has acknowledged the alert.
    next_attempt_at: Mapped[datetime | None]
