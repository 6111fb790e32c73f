"""The feed format."""

from typing import Annotated

from pydantic import Field, StrictBool, StringConstraints

from fanfare.core.schemas import InputSchema, SingleLine, TeamCode, Timestamp
from fanfare.models.match import MatchStatus, Stage
from fanfare.models.tournament import TieBreak

Text = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), SingleLine]
NonEmptyText = Annotated[Text, Field(min_length=1)]
Count = Annotated[int, Field(strict=True, ge=0, le=999)]


class FeedTournament(InputSchema):
    id: NonEmptyText
    name: NonEmptyText
    tie_break: TieBreak


class FeedTeam(InputSchema):
    short_code: TeamCode
    name: NonEmptyText
    group_code: NonEmptyText | None = None
    tie_break_rank: Count | None = None


class FeedGoal(InputSchema):
    provider_id: NonEmptyText
    team_id: TeamCode = Field(alias="team")
    minute: Count
    stoppage_minute: Count | None = None
    scorer: Text | None = None
    own_goal: StrictBool = False
    is_penalty: StrictBool = False


class FeedMatch(InputSchema):
    """Attribute names equal those of the `Match` model."""

    provider_id: NonEmptyText
    stage: Stage
    group_code: NonEmptyText | None = None
    home_team_id: TeamCode | None = Field(default=None, alias="homeTeam")
    away_team_id: TeamCode | None = Field(default=None, alias="awayTeam")
    kickoff_utc: Timestamp
    venue: Text
    status: MatchStatus
    minute: Count | None = None
    stoppage_minute: Count | None = None
    home_score: Count | None = None
    away_score: Count | None = None
    has_extra_time: StrictBool = False
    home_shootout_score: Count | None = None
    away_shootout_score: Count | None = None
    next_match_provider_id: NonEmptyText | None = None
    goals: list[FeedGoal] = Field(default_factory=list, max_length=100)


class FeedDocument(InputSchema):
    tournament: FeedTournament
    teams: list[FeedTeam]
    # Each is validated as a FeedMatch by itself, so that one invalid record rejects no other.
    matches: list[object] = Field(max_length=1000)
