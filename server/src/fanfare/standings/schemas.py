from pydantic import Field

from fanfare.core.schemas import OutputSchema


class GroupStanding(OutputSchema):
    group_code: str
    team_id: str
    played: int
    won: int
    drawn: int
    lost: int
    goals_for: int
    goals_against: int
    points: int
    position: int
    is_qualified: bool = Field(description="Whether the team appears in a knockout match.")


class StandingList(OutputSchema):
    standings: list[GroupStanding]
