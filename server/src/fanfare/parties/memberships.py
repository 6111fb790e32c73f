"""Adds members within the limits. Lock order: user, party, invitation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import ErrorCode, UnprocessableError
from fanfare.models.party import Membership, Party
from fanfare.models.user import User
from fanfare.parties.access import PartyNotFoundError

MAX_MEMBERS_PER_PARTY = 50
MAX_PARTIES_PER_USER = 20


async def add_member(session: AsyncSession, party_id: UUID, user_id: UUID, now: datetime) -> None:
    """Do nothing when the user is already a member."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    await lock_party(session, party_id)
    # Separate statements: one that also takes the locks would count from an outdated snapshot.
    if await is_member(session, party_id, user_id):
        return
    await check_party_capacity(session, party_id)
    if await count_memberships(session, Membership.user_id == user_id) >= MAX_PARTIES_PER_USER:
        message = f"A user can be in at most {MAX_PARTIES_PER_USER} parties"
        raise UnprocessableError(ErrorCode.PARTY_LIMIT_REACHED, message)
    await session.execute(
        insert(Membership).values(party_id=party_id, user_id=user_id, joined_at=now)
    )


async def lock_party(session: AsyncSession, party_id: UUID) -> None:
    statement = select(Party.id).where(Party.id == party_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise PartyNotFoundError(party_id)


async def check_party_capacity(session: AsyncSession, party_id: UUID) -> None:
    if await count_members(session, party_id) >= MAX_MEMBERS_PER_PARTY:
        message = f"A party can have at most {MAX_MEMBERS_PER_PARTY} members"
        raise UnprocessableError(ErrorCode.PARTY_FULL, message)


async def is_member(session: AsyncSession, party_id: UUID, user_id: UUID) -> bool:
    return await session.get(Membership, (party_id, user_id)) is not None


async def count_members(session: AsyncSession, party_id: UUID) -> int:
    return await count_memberships(session, Membership.party_id == party_id)


async def count_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    result = await session.execute(select(func.count()).where(condition))
    return result.scalar_one()
