"""SQL expressions that the ranking queries share."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    case,
    exists,
    func,
    select,
    tuple_,
)
from sqlalchemy.sql.selectable import LateralFromClause

from fanfare.models.match import Match
from fanfare.models.ranking import ScoreHistogramBin, ScoreTotal

HAS_RESULTS = exists().where(Match.scored_home_score.is_not(None))


def select_totals(user_id: SQLColumnExpression[UUID]) -> LateralFromClause:
    """One row with the `points`, `exact_hits` and `result_hits` of a player.

    The aggregate yields zeros for a player without totals. It also makes PostgreSQL look up each
    player by key, where a plain join may scan the totals of all players.
    """
    columns = (ScoreTotal.points, ScoreTotal.exact_hits, ScoreTotal.result_hits)
    return (
        select(*(func.coalesce(func.max(column), 0).label(column.key) for column in columns))
        .where(ScoreTotal.user_id == user_id)
        .lateral()
    )


def build_global_rank(totals: LateralFromClause) -> ColumnElement[int | None]:
    is_better = tuple_(ScoreHistogramBin.points, ScoreHistogramBin.exact_hits) > tuple_(
        totals.c.points, totals.c.exact_hits
    )
    better_count = select(func.sum(ScoreHistogramBin.player_count)).where(is_better)
    return case((HAS_RESULTS, 1 + func.coalesce(better_count.scalar_subquery(), 0)))


def build_shared_rank(
    points: ColumnElement[int],
    exact_hits: ColumnElement[int],
    is_ranked: ColumnElement[bool] = HAS_RESULTS,
) -> ColumnElement[int | None]:
    """The rank among the selected rows (1, 2, 2, 4), or NULL unless `is_ranked`."""
    rank = func.rank().over(order_by=(points.desc(), exact_hits.desc()))
    return case((is_ranked, rank))
