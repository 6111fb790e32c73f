"""Turns imported results into stored points, totals and ranks."""

import logging

from sqlalchemy import ColumnElement, Integer, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock, acquire_shared_lock
from fanfare.models.match import Match, MatchStatus
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import ScoreTotal
from fanfare.predictions.rules import EXACT_HIT_POINTS, RESULT_HIT_POINTS, build_points
from fanfare.rankings.aggregates import rebuild_global_ranking

logger = logging.getLogger(__name__)


async def score_pending_matches(session: AsyncSession) -> None:
    """Score every match whose result changed since it was last scored."""
    await acquire_exclusive_lock(session, AdvisoryLock.SCORING)
    matches = (await session.scalars(select(Match).where(Match.needs_scoring))).all()
    if not matches:
        return

    for match in matches:
        points = build_final_points(match)
        await add_differences_to_totals(session, match, points)
        await session.execute(
            update(Prediction)
            .where(Prediction.match_id == match.id, Prediction.points.is_distinct_from(points))
            .values(points=points)
            .execution_options(synchronize_session=False)
        )
    await rebuild_global_ranking(session)

    # Waits for a running import, which locks match rows in another order.
    await acquire_shared_lock(session, AdvisoryLock.MATCHES)
    for match in matches:
        await mark_match_scored(session, match)
    logger.info("Scored matches with providerId in %s", [match.provider_id for match in matches])


def build_final_points(match: Match) -> ColumnElement[int]:
    """Binds the score as it was read, so an import cannot change it between statements."""
    if match.status == MatchStatus.FINISHED:
        return build_points(literal(match.home_score), literal(match.away_score))
    return literal(0 if match.status == MatchStatus.CANCELLED else None, Integer)


async def add_differences_to_totals(
    session: AsyncSession, match: Match, points: ColumnElement[int]
) -> None:
    """Add to each total the difference between `points` and the prediction's stored points."""
    new_points = func.coalesce(points, 0)
    old_points = func.coalesce(Prediction.points, 0)

    def build_hit_difference(hit_points: int) -> ColumnElement[int]:
        return (new_points == hit_points).cast(Integer) - (old_points == hit_points).cast(Integer)

    differences = select(
        Prediction.user_id,
        new_points - old_points,
        build_hit_difference(EXACT_HIT_POINTS),
        build_hit_difference(RESULT_HIT_POINTS),
    ).where(Prediction.match_id == match.id, new_points != old_points)
    upsert = insert(ScoreTotal).from_select(
        ["user_id", "points", "exact_hits", "result_hits"], differences
    )
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[ScoreTotal.user_id],
            set_={
                "points": ScoreTotal.points + upsert.excluded.points,
                "exact_hits": ScoreTotal.exact_hits + upsert.excluded.exact_hits,
                "result_hits": ScoreTotal.result_hits + upsert.excluded.result_hits,
            },
        )
    )


async def mark_match_scored(session: AsyncSession, match: Match) -> None:
    """Keep the flag when an import corrected the result during scoring."""
    await session.execute(
        update(Match)
        .where(
            Match.id == match.id,
            Match.status == match.status,
            Match.home_score == match.home_score,
            Match.away_score == match.away_score,
        )
        .values(needs_scoring=False)
    )
