"""Computes and orders one group's table."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import NamedTuple

from fanfare.models.tournament import Team, TieBreak

POINTS_PER_WIN = 3


class MatchResult(NamedTuple):
    home_team_id: str
    away_team_id: str
    home_score: int
    away_score: int


@dataclass
class TeamRecord:
    played: int = 0
    won: int = 0
    drawn: int = 0
    lost: int = 0
    goals_for: int = 0
    goals_against: int = 0
    points: int = 0

    def add_result(self, goals_for: int, goals_against: int) -> None:
        self.played += 1
        self.won += goals_for > goals_against
        self.drawn += goals_for == goals_against
        self.lost += goals_for < goals_against
        self.goals_for += goals_for
        self.goals_against += goals_against
        self.points = POINTS_PER_WIN * self.won + self.drawn


# Teams that the criteria applied so far leave level.
Tie = list[Team]
Criterion = Callable[[TeamRecord], tuple[int, ...]]


def get_points(record: TeamRecord) -> tuple[int, ...]:
    return (record.points,)


def get_points_and_goals(record: TeamRecord) -> tuple[int, ...]:
    return (record.points, record.goals_for - record.goals_against, record.goals_for)


def compute_record(team: Team, results: Sequence[MatchResult]) -> TeamRecord:
    record = TeamRecord()
    for result in results:
        if result.home_team_id == team.id:
            record.add_result(result.home_score, result.away_score)
        elif result.away_team_id == team.id:
            record.add_result(result.away_score, result.home_score)
    return record


def order_teams(
    teams: Sequence[Team], results: Sequence[MatchResult], tie_break: TieBreak
) -> list[Team]:
    # Later sorts are stable, so this order decides last.
    ties = [
        sorted(
            teams, key=lambda team: (team.tie_break_rank is None, team.tie_break_rank, team.name)
        )
    ]
    if tie_break == TieBreak.GOAL_DIFFERENCE:
        ties = split_ties(ties, results, get_points_and_goals)
        ties = split_ties_head_to_head(ties, results)
    else:
        ties = split_ties(ties, results, get_points)
        while (smaller_ties := split_ties_head_to_head(ties, results)) != ties:
            ties = smaller_ties
        ties = split_ties(ties, results, get_points_and_goals)
    return [team for tie in ties for team in tie]


def split_ties(ties: list[Tie], results: Sequence[MatchResult], criterion: Criterion) -> list[Tie]:
    """Order each tie by `criterion` over `results`, keeping together the teams still level."""

    def evaluate_team(team: Team) -> tuple[int, ...]:
        return criterion(compute_record(team, results))

    return [
        list(level_teams)
        for tie in ties
        for _, level_teams in groupby(sorted(tie, key=evaluate_team, reverse=True), evaluate_team)
    ]


def split_ties_head_to_head(ties: list[Tie], results: Sequence[MatchResult]) -> list[Tie]:
    smaller_ties = []
    for tie in ties:
        team_ids = {team.id for team in tie}
        mutual_results = [
            result for result in results if {result.home_team_id, result.away_team_id} <= team_ids
        ]
        smaller_ties += split_ties([tie], mutual_results, get_points_and_goals)
    return smaller_ties
