from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fanfare.core.errors import ErrorCode
from fanfare.core.schemas import InputSchema, OutputSchema
from fanfare.mail.texts import Language
from fanfare.models.party import InvitationStatus


class InvitationInput(InputSchema):
    emails: list[Annotated[str, StringConstraints(max_length=1000)]] = Field(
        min_length=1, max_length=200, description="An invalid address rejects only itself."
    )
    language: Language | None = Field(
        default=None, description="Defaults to the language of the inviter's profile."
    )


class Invitation(OutputSchema):
    id: UUID
    party_id: UUID
    email: str
    status: InvitationStatus
    invited_by: UUID
    created_at: datetime


class RejectedInvitation(OutputSchema):
    email: str
    code: ErrorCode


class InvitationList(OutputSchema):
    invitations: list[Invitation]
    rejected: list[RejectedInvitation]


class ReceivedInvitation(OutputSchema):
    id: UUID
    party_name: str
    inviter_name: str
    member_count: int
