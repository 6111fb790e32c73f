from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import ConflictError, ErrorCode
from fanfare.core.locks import AdvisoryLock, acquire_shared_lock
from fanfare.core.services import Clock
from fanfare.matches.service import MatchNotFoundError
from fanfare.predictions.schemas import (
    Prediction,
    PredictionBatchResult,
    PredictionEdit,
    RejectedPrediction,
)
from fanfare.predictions.statements import (
    SELECT_EXISTING_MATCH_IDS,
    SELECT_PLAYER_PREDICTIONS,
    UPSERT_PREDICTIONS,
)


async def list_predictions(session: AsyncSession, user_id: UUID) -> list[Prediction]:
    rows = await session.execute(SELECT_PLAYER_PREDICTIONS, {"player_id": user_id})
    return Prediction.validate_rows(rows)


async def save_prediction(
    session: AsyncSession, clock: Clock, user_id: UUID, edit: PredictionEdit
) -> Prediction:
    result = await save_predictions(session, clock, user_id, [edit])
    if result.saved_predictions:
        return result.saved_predictions[0]
    if result.rejected[0].code == ErrorCode.MATCH_NOT_FOUND:
        raise MatchNotFoundError(edit.match_id)
    raise ConflictError(ErrorCode.PREDICTIONS_CLOSED, "Predictions closed")


async def save_predictions(
    session: AsyncSession, clock: Clock, user_id: UUID, edits: Sequence[PredictionEdit]
) -> PredictionBatchResult:
    """Store the `edits` of open matches and reject the others. The latest edit of a match wins."""
    # The clock and the matches are read under the lock, so no import can start a match in between.
    await acquire_shared_lock(session, AdvisoryLock.MATCHES)
    now = clock.now()
    latest_edits = select_latest_edits(edits, now)
    rows = await session.execute(
        UPSERT_PREDICTIONS,
        {
            "player_id": user_id,
            "now": now,
            "match_ids": [edit.match_id for edit in latest_edits],
            "home_goal_counts": [edit.home_goals for edit in latest_edits],
            "away_goal_counts": [edit.away_goals for edit in latest_edits],
            "edit_times": [get_edit_time(edit, now) for edit in latest_edits],
        },
    )
    saved_predictions = Prediction.validate_rows(rows)
    saved_ids = {prediction.match_id for prediction in saved_predictions}
    rejected_ids = [edit.match_id for edit in latest_edits if edit.match_id not in saved_ids]
    return PredictionBatchResult(
        saved_predictions=saved_predictions, rejected=await build_rejections(session, rejected_ids)
    )


def get_edit_time(edit: PredictionEdit, now: datetime) -> datetime:
    return min(edit.edited_at or now, now)


def select_latest_edits(edits: Sequence[PredictionEdit], now: datetime) -> list[PredictionEdit]:
    """Keep one edit per match: the latest, or the last in `edits` when their times are equal."""
    chronological_edits = sorted(edits, key=lambda edit: get_edit_time(edit, now))
    return list({edit.match_id: edit for edit in chronological_edits}.values())


async def build_rejections(
    session: AsyncSession, match_ids: list[UUID]
) -> list[RejectedPrediction]:
    if not match_ids:
        return []
    existing_ids = set(await session.scalars(SELECT_EXISTING_MATCH_IDS, {"match_ids": match_ids}))
    rejections = []
    for match_id in match_ids:
        match_exists = match_id in existing_ids
        code = ErrorCode.PREDICTIONS_CLOSED if match_exists else ErrorCode.MATCH_NOT_FOUND
        rejections.append(RejectedPrediction(match_id=match_id, code=code))
    return rejections
