"""How all players split between home, draw and away, counted once per started match."""

from uuid import UUID

from sqlalchemy import Integer, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import MatchOutcomeCounts
from fanfare.predictions.rules import PREDICTED_OUTCOME

CONDITIONS_BY_COLUMN = {
    MatchOutcomeCounts.home: PREDICTED_OUTCOME > 0,
    MatchOutcomeCounts.draw: PREDICTED_OUTCOME == 0,
    MatchOutcomeCounts.away: PREDICTED_OUTCOME < 0,
}


async def get_outcome_counts(session: AsyncSession, match_id: UUID) -> MatchOutcomeCounts:
    """The match must have started, so that its predictions can no longer change."""
    if counts := await session.get(MatchOutcomeCounts, match_id):
        return counts
    # Of the requests that arrive at kickoff, one counts and the others wait for its row.
    await acquire_exclusive_lock(session, AdvisoryLock.OUTCOME_COUNTS)
    return await session.get(MatchOutcomeCounts, match_id) or await count_outcomes(
        session, match_id
    )


async def count_outcomes(session: AsyncSession, match_id: UUID) -> MatchOutcomeCounts:
    columns = [
        func.count().filter(condition).label(column.key)
        for column, condition in CONDITIONS_BY_COLUMN.items()
    ]
    result = await session.execute(select(*columns).where(Prediction.match_id == match_id))
    counts = MatchOutcomeCounts(match_id=match_id, **result.mappings().one())
    session.add(counts)
    return counts


async def subtract_player_outcomes(session: AsyncSession, user_id: UUID) -> None:
    await acquire_exclusive_lock(session, AdvisoryLock.OUTCOME_COUNTS)
    remaining_counts = {
        column: column - condition.cast(Integer)
        for column, condition in CONDITIONS_BY_COLUMN.items()
    }
    await session.execute(
        update(MatchOutcomeCounts)
        .where(MatchOutcomeCounts.match_id == Prediction.match_id, Prediction.user_id == user_id)
        .values(remaining_counts)
    )
