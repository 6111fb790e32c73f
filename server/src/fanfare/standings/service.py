from itertools import groupby
from operator import attrgetter

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.models.match import Match, MatchStatus, Stage
from fanfare.models.tournament import Team, Tournament
from fanfare.standings.schemas import GroupStanding
from fanfare.standings.table import MatchResult, compute_record, order_teams

SELECT_GROUP_TEAMS = select(Team).where(Team.group_code.is_not(None)).order_by(Team.group_code)
SELECT_GROUP_RESULTS = select(
    Match.home_team_id, Match.away_team_id, Match.home_score, Match.away_score
).where(Match.stage == Stage.GROUP, Match.status == MatchStatus.FINISHED)
IS_KNOCKOUT_MATCH = (Match.stage != Stage.GROUP) & (Match.status != MatchStatus.CANCELLED)
SELECT_QUALIFIED_TEAM_IDS = union(
    select(Match.home_team_id).where(IS_KNOCKOUT_MATCH),
    select(Match.away_team_id).where(IS_KNOCKOUT_MATCH),
)


async def list_standings(session: AsyncSession) -> list[GroupStanding]:
    tie_break = await session.scalar(select(Tournament.tie_break))
    if tie_break is None:
        return []
    teams = await session.scalars(SELECT_GROUP_TEAMS)
    results = [MatchResult._make(row) for row in await session.execute(SELECT_GROUP_RESULTS)]
    qualified_team_ids = set(await session.scalars(SELECT_QUALIFIED_TEAM_IDS))
    standings = []
    for group_code, grouped_teams in groupby(teams, attrgetter("group_code")):
        group_teams = list(grouped_teams)
        group_results = select_results_of_teams(group_teams, results)
        standings += [
            GroupStanding(
                group_code=group_code,
                team_id=team.id,
                position=position,
                is_qualified=team.id in qualified_team_ids,
                **vars(compute_record(team, group_results)),
            )
            for position, team in enumerate(order_teams(group_teams, group_results, tie_break), 1)
        ]
    return standings


def select_results_of_teams(teams: list[Team], results: list[MatchResult]) -> list[MatchResult]:
    team_ids = {team.id for team in teams}
    return [result for result in results if team_ids & {result.home_team_id, result.away_team_id}]
