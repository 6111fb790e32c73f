from uuid import UUID

from sqlalchemy import Executable, bindparam, exists, func, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import SignInEndedError
from fanfare.models.match import Match
from fanfare.models.party import Membership
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import GlobalLeader
from fanfare.models.user import User
from fanfare.parties.access import PartyNotFoundError
from fanfare.predictions.rules import EXACT_HIT_POINTS, IS_MATCH_LIVE, build_points
from fanfare.predictions.statements import PLAYER_ID
from fanfare.rankings.aggregates import GLOBAL_LEADER_COUNT
from fanfare.rankings.expressions import (
    HAS_RESULTS,
    build_global_rank,
    build_shared_rank,
    select_totals,
)
from fanfare.rankings.schemas import GlobalLeaderboard, PartyLeaderboardRow, RankingRow

TOTALS = select_totals(User.id)
BEST_FIRST = (TOTALS.c.points.desc(), TOTALS.c.exact_hits.desc())
SELECT_PLAYERS = select(User.id.label("user_id"), User.display_name, TOTALS).join_from(
    User, TOTALS, true()
)
SELECT_RANKED_PLAYERS = SELECT_PLAYERS.add_columns(
    build_shared_rank(TOTALS.c.points, TOTALS.c.exact_hits).label("rank")
)


def build_party_query() -> Executable:
    # Materialized, so that the matches are scanned once and not once per member.
    live_matches = (
        select(Match.id, Match.home_score, Match.away_score)
        .where(IS_MATCH_LIVE)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    live_points = build_points(live_matches.c.home_score, live_matches.c.away_score)
    live = (
        select(
            func.coalesce(func.sum(live_points), 0).label("points"),
            func.count().filter(live_points == EXACT_HIT_POINTS).label("exact_hits"),
        )
        .join_from(live_matches, Prediction, Prediction.match_id == live_matches.c.id)
        .where(Prediction.user_id == User.id)
        .lateral()
    )
    live_rank = build_shared_rank(
        TOTALS.c.points + live.c.points,
        TOTALS.c.exact_hits + live.c.exact_hits,
        is_ranked=HAS_RESULTS | exists().where(IS_MATCH_LIVE),
    )
    return (
        SELECT_RANKED_PLAYERS.add_columns(
            live.c.points.label("live_points"), live_rank.label("live_rank")
        )
        .join(live, true())
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.party_id == bindparam("party_id"))
        .order_by(*BEST_FIRST, Membership.joined_at, User.id)
    )


def build_global_query() -> Executable:
    # The oldest accounts complete the list while fewer than 100 players have points.
    leader_count = select(func.count()).select_from(GlobalLeader).scalar_subquery()
    oldest_users = (
        select(User.id)
        .where(leader_count < GLOBAL_LEADER_COUNT)
        .order_by(User.created_at, User.id)
        .limit(GLOBAL_LEADER_COUNT)
    )
    candidates = union(select(GlobalLeader.user_id), oldest_users).subquery()
    return (
        SELECT_RANKED_PLAYERS.join(candidates, candidates.c.user_id == User.id)
        .order_by(*BEST_FIRST, User.created_at, User.id)
        .limit(GLOBAL_LEADER_COUNT)
    )


SELECT_PARTY_ROWS = build_party_query()
SELECT_GLOBAL_ROWS = build_global_query()
SELECT_OWN_ROW = SELECT_PLAYERS.add_columns(build_global_rank(TOTALS).label("rank")).where(
    User.id == PLAYER_ID
)


async def list_party_rows(
    session: AsyncSession, party_id: UUID, user_id: UUID
) -> list[PartyLeaderboardRow]:
    result = await session.execute(SELECT_PARTY_ROWS, {"party_id": party_id})
    rows = PartyLeaderboardRow.validate_rows(result)
    if not any(row.user_id == user_id for row in rows):
        raise PartyNotFoundError(party_id)
    return rows


async def get_global_leaderboard(session: AsyncSession, user_id: UUID) -> GlobalLeaderboard:
    rows = await session.execute(SELECT_GLOBAL_ROWS)
    own_rows = RankingRow.validate_rows(
        await session.execute(SELECT_OWN_ROW, {"player_id": user_id})
    )
    if not own_rows:
        raise SignInEndedError
    return GlobalLeaderboard(rows=RankingRow.validate_rows(rows), own_row=own_rows[0])
