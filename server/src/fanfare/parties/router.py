from fastapi import APIRouter

from fanfare.api.authentication import CallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep
from fanfare.api.error_responses import declare_errors
from fanfare.api.path_parameters import PartyId, UserId
from fanfare.parties import join_codes, service
from fanfare.parties.access import get_joined_party
from fanfare.parties.schemas import JoinCode, JoinCodeInput, Party, PartyInput, PartyPreview

router = APIRouter(tags=["parties"], responses=declare_errors(401, 403, 404))


@router.post("/parties", status_code=201)
async def create_party(
    body: PartyInput, caller: CallerDep, session: SessionDep, services: ServicesDep
) -> Party:
    party = await service.create_party(session, caller.user_id, body.name, services.clock.now())
    return await service.describe_party(session, party, caller.user_id)


@router.post("/parties/join-preview")
async def preview_party(
    body: JoinCodeInput, caller: CallerDep, session: SessionDep
) -> PartyPreview:
    return await join_codes.preview_party(session, body.join_code, caller.user_id)


@router.post("/parties/join")
async def join_party(
    body: JoinCodeInput, caller: CallerDep, session: SessionDep, services: ServicesDep
) -> Party:
    party = await join_codes.join_party(
        session, body.join_code, caller.user_id, services.clock.now()
    )
    return await service.describe_party(session, party, caller.user_id)


@router.get("/parties/{partyId}")
async def get_party(party_id: PartyId, caller: CallerDep, session: SessionDep) -> Party:
    party = await get_joined_party(session, party_id, caller.user_id)
    return await service.describe_party(session, party, caller.user_id)


@router.patch("/parties/{partyId}")
async def rename_party(
    party_id: PartyId, body: PartyInput, caller: CallerDep, session: SessionDep
) -> Party:
    party = await service.rename_party(session, party_id, caller.user_id, body.name)
    return await service.describe_party(session, party, caller.user_id)


@router.delete("/parties/{partyId}", status_code=204)
async def delete_party(party_id: PartyId, caller: CallerDep, session: SessionDep) -> None:
    await service.delete_party(session, party_id, caller.user_id)


@router.delete("/parties/{partyId}/members/{userId}", status_code=204)
async def remove_member(
    party_id: PartyId, member_id: UserId, caller: CallerDep, session: SessionDep
) -> None:
    """Leaves the party when `userId` is the caller."""
    if member_id == caller.user_id:
        await service.leave_party(session, party_id, caller.user_id)
    else:
        await service.remove_member(session, party_id, caller.user_id, member_id)


@router.post("/parties/{partyId}/join-code")
async def replace_join_code(party_id: PartyId, caller: CallerDep, session: SessionDep) -> JoinCode:
    return JoinCode(join_code=await join_codes.replace_join_code(session, party_id, caller.user_id))


@router.delete("/parties/{partyId}/join-code", status_code=204)
async def disable_join_code(party_id: PartyId, caller: CallerDep, session: SessionDep) -> None:
    await join_codes.set_join_code(session, party_id, caller.user_id, None)
