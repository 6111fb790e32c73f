"""What happens to a pending invitation: it is listed, then accepted, declined or revoked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fanfare.core.errors import ErrorCode, NotFoundError
from fanfare.mail.outbox import delete_queued_mail
from fanfare.models.party import Invitation, InvitationStatus, Membership, Party
from fanfare.models.user import User
from fanfare.parties.invitations.schemas import ReceivedInvitation
from fanfare.parties.memberships import add_member

Invitee = aliased(User)
IS_PENDING = Invitation.status == InvitationStatus.PENDING


class InvitationNotFoundError(NotFoundError):
    def __init__(self, invitation_id: UUID) -> None:
        super().__init__(
            ErrorCode.INVITATION_NOT_FOUND, f"No pending invitation with id={invitation_id}"
        )


def is_addressed_to(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return Invitation.email == select(Invitee.email).where(Invitee.id == user_id).scalar_subquery()


SELECT_RECEIVED_INVITATIONS = (
    select(
        Invitation.id,
        Party.name.label("party_name"),
        User.display_name.label("inviter_name"),
        select(func.count()).where(Membership.party_id == Party.id).label("member_count"),
    )
    .join_from(Invitation, Party)
    .join(User, User.id == Invitation.invited_by)
    .where(IS_PENDING, is_addressed_to(bindparam("user_id")))
    .order_by(Invitation.created_at)
)


async def list_received_invitations(
    session: AsyncSession, user_id: UUID
) -> list[ReceivedInvitation]:
    rows = await session.execute(SELECT_RECEIVED_INVITATIONS, {"user_id": user_id})
    return ReceivedInvitation.validate_rows(rows)


async def accept_invitation(
    session: AsyncSession, invitation_id: UUID, user_id: UUID, now: datetime
) -> None:
    condition = (Invitation.id == invitation_id) & is_addressed_to(user_id)
    party_id = await session.scalar(select(Invitation.party_id).where(IS_PENDING, condition))
    if party_id is None:
        raise InvitationNotFoundError(invitation_id)
    await add_member(session, party_id, user_id, now)
    # Fails, and so rolls the membership back, when the owner revoked it in the meantime.
    if not await close_invitation(session, condition, InvitationStatus.ACCEPTED):
        raise InvitationNotFoundError(invitation_id)


async def decline_invitation(session: AsyncSession, invitation_id: UUID, user_id: UUID) -> None:
    condition = (Invitation.id == invitation_id) & is_addressed_to(user_id)
    if not await close_invitation(session, condition, InvitationStatus.DECLINED):
        raise InvitationNotFoundError(invitation_id)


async def revoke_invitation(session: AsyncSession, invitation_id: UUID, user_id: UUID) -> None:
    condition = (Invitation.id == invitation_id) & (Invitation.invited_by == user_id)
    if not await close_invitation(session, condition, InvitationStatus.REVOKED):
        raise InvitationNotFoundError(invitation_id)


async def close_member_invitation(session: AsyncSession, party_id: UUID, user_id: UUID) -> None:
    """Mark as accepted the pending invitation, if any, of a user who joined with the code."""
    condition = (Invitation.party_id == party_id) & is_addressed_to(user_id)
    await close_invitation(session, condition, InvitationStatus.ACCEPTED)


async def close_invitation(
    session: AsyncSession, condition: ColumnElement[bool], status: InvitationStatus
) -> bool:
    """Set `status` and cancel the unsent e-mail. Return whether the invitation was pending."""
    invitation_id = await session.scalar(
        update(Invitation)
        .where(IS_PENDING, condition)
        .values(status=status)
        .returning(Invitation.id)
    )
    if invitation_id is None:
        return False
    await delete_queued_mail(session, invitation_id)
    return True
