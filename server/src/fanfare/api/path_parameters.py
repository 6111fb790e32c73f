from typing import Annotated
from uuid import UUID

from fastapi import Path

InvitationId = Annotated[UUID, Path(alias="invitationId")]
MatchId = Annotated[UUID, Path(alias="matchId")]
PartyId = Annotated[UUID, Path(alias="partyId")]
UserId = Annotated[UUID, Path(alias="userId")]
