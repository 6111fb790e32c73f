from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from fanfare.core.schemas import OutputSchema
from fanfare.parties.invitations.schemas import ReceivedInvitation

Rank = Annotated[int | None, Field(description="Null before the first result.")]


class ChallengeParty(OutputSchema):
    id: UUID
    name: str
    is_owner: bool
    rank: Rank
    member_count: int
    best_opponent_name: str | None = Field(description="Null when the caller is the only member.")
    best_opponent_points: int | None


class Challenge(OutputSchema):
    points: int
    exact_hits: int
    result_hits: int
    predicted_count: int
    match_count: int
    global_rank: Rank
    player_count: int
    parties: list[ChallengeParty]
    invitations: list[ReceivedInvitation]


class RankingRow(OutputSchema):
    user_id: UUID
    display_name: str
    rank: Rank
    points: int
    exact_hits: int
    result_hits: int


class GlobalLeaderboard(OutputSchema):
    rows: list[RankingRow]
    own_row: RankingRow


class PartyLeaderboardRow(RankingRow):
    live_points: int = Field(description="What the matches in play would add to `points`.")
    live_rank: int | None = Field(description="The rank if the matches in play ended now.")


class PartyLeaderboard(OutputSchema):
    rows: list[PartyLeaderboardRow]


class OutcomeCounts(OutputSchema):
    home: int
    draw: int
    away: int


# A response has up to 1,000 of these, and a dictionary validates faster than a model.
@with_config(OutputSchema.model_config)
class MemberPrediction(TypedDict):
    """The goals and points are null for a member without a prediction."""

    user_id: UUID
    display_name: str
    home_goals: int | None
    away_goals: int | None
    points: int | None
    live_points: int | None


class PartyPredictions(OutputSchema):
    id: UUID
    name: str
    members: list[MemberPrediction]


class MatchPredictions(OutputSchema):
    outcome_counts: OutcomeCounts
    parties: list[PartyPredictions]
