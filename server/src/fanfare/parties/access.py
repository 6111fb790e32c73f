"""Who may see and change a party."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import ErrorCode, ForbiddenError, NotFoundError
from fanfare.models.party import Membership, Party


class PartyNotFoundError(NotFoundError):
    """Also raised for a non-member, to whom a party does not exist."""

    def __init__(self, party_id: UUID) -> None:
        super().__init__(ErrorCode.PARTY_NOT_FOUND, f"No party with id={party_id}")


async def get_joined_party(session: AsyncSession, party_id: UUID, user_id: UUID) -> Party:
    party = await session.scalar(
        select(Party).join(Membership).where(Party.id == party_id, Membership.user_id == user_id)
    )
    if party is None:
        raise PartyNotFoundError(party_id)
    return party


async def get_owned_party(session: AsyncSession, party_id: UUID, user_id: UUID) -> Party:
    party = await get_joined_party(session, party_id, user_id)
    if party.owner_id != user_id:
        raise ForbiddenError(ErrorCode.OWNER_REQUIRED, "Only the party's owner may do this")
    return party


async def get_membership(session: AsyncSession, party_id: UUID, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (party_id, user_id))
    if membership is None:
        raise NotFoundError(ErrorCode.MEMBER_NOT_FOUND, f"No member with userId={user_id}")
    return membership
