"""Turns imported results into stored totals and ranks."""

import logging

from sqlalchemy import ColumnElement, Integer, literal, select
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
        await add_differences_to_totals(session, match)
    await rebuild_global_ranking(session)

    # Waits for a running import, which locks match rows in another order.
    await acquire_shared_lock(session, AdvisoryLock.MATCHES)
    # A result corrected in the meantime differs from this one, so it still needs scoring.
    for match in matches:
        match.scored_home_score, match.scored_away_score = get_result(match)
    logger.info("Scored matches with providerId in %s", [match.provider_id for match in matches])


def get_result(match: Match) -> tuple[int | None, int | None]:
    if match.status != MatchStatus.FINISHED:
        return None, None
    return match.home_score, match.away_score


def build_result_points(home_score: int | None, away_score: int | None) -> ColumnElement[int]:
    """Without a score, every prediction earns zero."""
    return build_points(literal(home_score, Integer), literal(away_score, Integer))


async def add_differences_to_totals(session: AsyncSession, match: Match) -> None:
    """Add the difference between the points at the match's result and at its scored result."""
    new_points = build_result_points(*get_result(match))
    old_points = build_result_points(match.scored_home_score, match.scored_away_score)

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
