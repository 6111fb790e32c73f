from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from fanfare.core.schemas import OutputSchema
from fanfare.models.match import MatchStatus, Stage


class Team(OutputSchema):
    id: str
    name: str
    group_code: str | None

    @computed_field
    def short_code(self) -> str:
        return self.id

    @computed_field
    def flag_asset(self) -> str:
        """File name of the flag that the app bundles."""
        return f"{self.id.lower()}.png"


class TeamList(OutputSchema):
    teams: list[Team]


class GoalEvent(OutputSchema):
    id: UUID
    match_id: UUID
    team_id: str
    minute: int
    stoppage_minute: int | None
    scorer: str | None
    own_goal: bool
    is_penalty: bool


class Match(OutputSchema):
    id: UUID
    provider_id: str
    stage: Stage
    group_code: str | None
    home_team_id: str | None
    away_team_id: str | None
    kickoff_utc: datetime
    venue: str
    status: MatchStatus
    home_score: int | None
    away_score: int | None
    minute: int | None
    stoppage_minute: int | None
    has_extra_time: bool
    home_shootout_score: int | None
    away_shootout_score: int | None
    next_match_provider_id: str | None
    updated_at: datetime
    goals: list[GoalEvent]


class MatchList(OutputSchema):
    matches: list[Match] | None = Field(
        description="All matches in kickoff order, or null when `since` is the current cursor."
    )
    cursor: str
    tournament_name: str | None
    feed_updated_at: datetime | None
    is_scoring_pending: bool = Field(
        description="True between the import of a result and the commit of its points."
    )
    server_time: datetime
