from fastapi import APIRouter

from fanfare.api.authentication import CallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep
from fanfare.api.error_responses import declare_errors
from fanfare.api.path_parameters import InvitationId, PartyId
from fanfare.parties.invitations import answering, sending
from fanfare.parties.invitations.schemas import InvitationInput, InvitationList

router = APIRouter(tags=["invitations"], responses=declare_errors(401, 404))


@router.get("/parties/{partyId}/invites", responses=declare_errors(403))
async def list_invitations(
    party_id: PartyId, caller: CallerDep, session: SessionDep
) -> InvitationList:
    invitations = await sending.list_pending_invitations(session, party_id, caller.user_id)
    return InvitationList(invitations=invitations, rejected=[])


@router.post("/parties/{partyId}/invites", responses=declare_errors(403, 429))
async def send_invitations(
    party_id: PartyId,
    body: InvitationInput,
    caller: CallerDep,
    session: SessionDep,
    services: ServicesDep,
) -> InvitationList:
    return await sending.send_invitations(
        session, party_id, caller.user_id, body, services.clock.now()
    )


@router.post("/invites/{invitationId}/accept", status_code=204)
async def accept_invitation(
    invitation_id: InvitationId, caller: CallerDep, session: SessionDep, services: ServicesDep
) -> None:
    await answering.accept_invitation(session, invitation_id, caller.user_id, services.clock.now())


@router.post("/invites/{invitationId}/decline", status_code=204)
async def decline_invitation(
    invitation_id: InvitationId, caller: CallerDep, session: SessionDep
) -> None:
    await answering.decline_invitation(session, invitation_id, caller.user_id)


@router.post("/invites/{invitationId}/revoke", status_code=204)
async def revoke_invitation(
    invitation_id: InvitationId, caller: CallerDep, session: SessionDep
) -> None:
    await answering.revoke_invitation(session, invitation_id, caller.user_id)
