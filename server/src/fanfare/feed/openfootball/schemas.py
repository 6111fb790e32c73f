"""The parts of an openfootball tournament file that the converter reads."""

import datetime

from pydantic import BaseModel, Field

ScorePair = tuple[int, int]


class SourceScore(BaseModel):
    full_time: ScorePair | None = Field(default=None, alias="ft")
    # Includes the goals of regular time.
    extra_time: ScorePair | None = Field(default=None, alias="et")
    shootout: ScorePair | None = Field(default=None, alias="p")


class SourceGoal(BaseModel):
    name: str | None = None
    # "90+4", or 90 with an `offset` of 4.
    minute: int | str
    offset: int | None = None
    penalty: bool = False
    owngoal: bool = False


class SourceMatch(BaseModel):
    round: str
    date: datetime.date
    time: str
    team1: str
    team2: str
    ground: str
    group: str | None = None
    num: int | None = None
    score: SourceScore | ScorePair | None = None
    goals1: list[SourceGoal] = []
    goals2: list[SourceGoal] = []


class SourceTournament(BaseModel):
    name: str
    matches: list[SourceMatch] = Field(max_length=1000)
