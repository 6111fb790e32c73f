"""Device registration and each device's alert settings."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.alerts.events import is_scheduled_after
from fanfare.alerts.messages import KICKOFF_LEAD_TIME, build_kickoff_alert
from fanfare.alerts.schemas import Alert, AlertSettingsInput, DeviceInput, StreamCredentials
from fanfare.core.errors import ErrorCode, NotFoundError
from fanfare.matches.service import check_team_exists
from fanfare.models.alert import Device
from fanfare.models.match import Match
from fanfare.models.user import AlertScope, SignIn

# The app registers on every start, so a device inactive for this long has been uninstalled.
DEVICE_RETENTION = timedelta(days=90)

IS_MATCH_IN_SCOPE = or_(
    Device.alert_scope == AlertScope.ALL,
    (Device.alert_scope == AlertScope.FAVOURITE)
    & Device.favourite_team_id.in_([Match.home_team_id, Match.away_team_id]),
)


async def register_device(
    session: AsyncSession,
    install_id: UUID,
    sign_in_id: UUID | None,
    device: DeviceInput,
    now: datetime,
) -> None:
    await check_team_exists(session, device.favourite_team_id)
    values = device.model_dump() | {"sign_in_id": sign_in_id, "updated_at": now}
    await session.execute(
        insert(Device)
        .values(install_id=install_id, settings_changed_at=now, **values)
        .on_conflict_do_update(
            index_elements=[Device.install_id],
            set_=values | {"settings_changed_at": build_change_time(select_settings(values), now)},
        )
    )


async def copy_settings_to_devices(
    session: AsyncSession, user_id: UUID, profile_changes: Mapping[str, object], now: datetime
) -> None:
    if settings := select_settings(profile_changes):
        await session.execute(
            update(Device)
            .where(is_attached_to(user_id))
            .values(settings_changed_at=build_change_time(settings, now), **settings)
        )


def select_settings(values: Mapping[str, object]) -> dict[str, object]:
    return {
        name: value for name, value in values.items() if name in AlertSettingsInput.model_fields
    }


def build_change_time(settings: dict[str, object], now: datetime) -> ColumnElement[datetime]:
    """`now` for a device whose settings differ from `settings`, otherwise its stored time."""
    differences = (
        getattr(Device, name).is_distinct_from(value) for name, value in settings.items()
    )
    return case((or_(*differences), now), else_=Device.settings_changed_at)


def is_attached_to(user_id: UUID) -> ColumnElement[bool]:
    return Device.sign_in_id.in_(select(SignIn.id).where(SignIn.user_id == user_id))


async def find_device_id(session: AsyncSession, credentials: StreamCredentials) -> UUID | None:
    return await session.scalar(
        select(Device.id).where(
            Device.install_id == credentials.install_id, Device.token == credentials.token
        )
    )


async def list_kickoff_alerts(
    session: AsyncSession, install_id: UUID, now: datetime
) -> list[Alert]:
    if await session.scalar(select(Device.id).where(Device.install_id == install_id)) is None:
        raise NotFoundError(ErrorCode.DEVICE_NOT_FOUND, "No device has this X-Install-Id")
    matches = await session.scalars(
        select(Match)
        .join(Device, IS_MATCH_IN_SCOPE)
        .where(Device.install_id == install_id, Device.alert_kickoff)
        .where(is_scheduled_after(now + KICKOFF_LEAD_TIME))
        .order_by(Match.kickoff_utc, Match.provider_id)
    )
    return [build_kickoff_alert(match) for match in matches]


async def delete_device(session: AsyncSession, install_id: UUID) -> None:
    await session.execute(delete(Device).where(Device.install_id == install_id))


async def delete_user_devices(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(Device).where(is_attached_to(user_id)))


async def delete_inactive_devices(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(Device).where(Device.updated_at <= now - DEVICE_RETENTION))
