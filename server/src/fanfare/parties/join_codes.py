import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import ErrorCode, NotFoundError
from fanfare.models.party import Party
from fanfare.parties.access import get_owned_party
from fanfare.parties.invitations.answering import close_member_invitation
from fanfare.parties.memberships import add_member, count_members, is_member
from fanfare.parties.schemas import PartyPreview

# Omits 0, 1, I, L and O, which are easily confused. Ten characters hold 49 bits.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 10


async def replace_join_code(session: AsyncSession, party_id: UUID, user_id: UUID) -> str:
    join_code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
    await set_join_code(session, party_id, user_id, join_code)
    return join_code


async def set_join_code(
    session: AsyncSession, party_id: UUID, user_id: UUID, join_code: str | None
) -> None:
    await get_owned_party(session, party_id, user_id)
    await session.execute(update(Party).where(Party.id == party_id).values(join_code=join_code))


async def preview_party(session: AsyncSession, typed_code: str, user_id: UUID) -> PartyPreview:
    party = await get_party_by_code(session, typed_code)
    return PartyPreview(
        name=party.name,
        member_count=await count_members(session, party.id),
        is_member=await is_member(session, party.id, user_id),
    )


async def join_party(session: AsyncSession, typed_code: str, user_id: UUID, now: datetime) -> Party:
    party = await get_party_by_code(session, typed_code)
    await add_member(session, party.id, user_id, now)
    await close_member_invitation(session, party.id, user_id)
    # Read again under the party's lock: the code may have been replaced in the meantime.
    return await get_party_by_code(session, typed_code)


async def get_party_by_code(session: AsyncSession, typed_code: str) -> Party:
    join_code = "".join(character for character in typed_code.upper() if character.isalnum())
    party = await session.scalar(select(Party).where(Party.join_code == join_code))
    if party is None:
        raise NotFoundError(ErrorCode.JOIN_CODE_NOT_FOUND, "No party has this joinCode")
    return party
