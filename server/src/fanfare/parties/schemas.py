from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fanfare.core.schemas import InputSchema, OutputSchema, SingleLine

PartyName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=3, max_length=40), SingleLine
]


class PartyInput(InputSchema):
    name: PartyName


class Party(OutputSchema):
    id: UUID
    name: str
    owner_id: UUID
    created_at: datetime
    member_count: int
    member_limit: int
    join_code: str | None = Field(description="Null for every member except the owner.")


class JoinCodeInput(InputSchema):
    join_code: str = Field(max_length=64, description="Case, spaces and hyphens are ignored.")


class JoinCode(OutputSchema):
    join_code: str


class PartyPreview(OutputSchema):
    name: str
    member_count: int
    is_member: bool
