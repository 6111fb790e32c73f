from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, with_config
from typing_extensions import TypedDict

from fanfare.core.schemas import InputSchema, OutputSchema, SingleLine, TeamCode
from fanfare.models.user import AlertScope, LanguageSetting

DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=2, max_length=24), SingleLine
]


class UserProfile(OutputSchema):
    id: UUID
    display_name: str
    email: str
    favourite_team_id: str | None
    language: LanguageSetting
    alert_scope: AlertScope
    alert_kickoff: bool
    alert_goal: bool
    alert_full_time: bool
    has_password: bool
    created_at: datetime


@with_config(InputSchema.model_config)
class ProfileChanges(TypedDict, total=False):
    """The profile fields to change. An absent field keeps its value."""

    display_name: DisplayName
    favourite_team_id: TeamCode | None
    language: LanguageSetting
    alert_scope: AlertScope
    alert_kickoff: bool
    alert_goal: bool
    alert_full_time: bool
