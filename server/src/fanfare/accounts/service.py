from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.accounts.schemas import ProfileChanges
from fanfare.alerts.devices import copy_settings_to_devices, delete_user_devices
from fanfare.core.errors import SignInEndedError
from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock
from fanfare.matches.service import check_team_exists
from fanfare.models.party import Invitation
from fanfare.models.user import SignInCode, User
from fanfare.rankings.aggregates import change_player_count, rebuild_global_ranking
from fanfare.rankings.outcome_counts import subtract_player_outcomes


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise SignInEndedError
    return user


async def update_profile(
    session: AsyncSession, user_id: UUID, changes: ProfileChanges, now: datetime
) -> User:
    await check_team_exists(session, changes.get("favourite_team_id"))
    if changes:
        await session.execute(update(User).where(User.id == user_id).values(**changes))
    await copy_settings_to_devices(session, user_id, changes, now)
    return await get_user(session, user_id)


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """Foreign keys cascade to the sign-ins, predictions, totals, memberships and owned parties."""
    await acquire_exclusive_lock(session, AdvisoryLock.SCORING)
    user = await get_user(session, user_id)
    await subtract_player_outcomes(session, user_id)
    await delete_user_devices(session, user_id)
    await session.execute(delete(Invitation).where(Invitation.email == user.email))
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user_id))
    await rebuild_global_ranking(session)
    await change_player_count(session, -1)
