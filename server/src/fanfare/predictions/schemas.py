from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fanfare.core.errors import ErrorCode
from fanfare.core.schemas import InputSchema, OutputSchema, Timestamp

MAX_BATCH_SIZE = 200

GoalCount = Annotated[int, Field(strict=True, ge=0, le=20)]


class PredictionInput(InputSchema):
    home_goals: GoalCount
    away_goals: GoalCount
    edited_at: Timestamp | None = Field(
        default=None, description="Defaults to, and is capped at, the server time."
    )


class PredictionEdit(PredictionInput):
    match_id: UUID


class PredictionBatchInput(InputSchema):
    predictions: list[PredictionEdit] = Field(max_length=MAX_BATCH_SIZE)


class Prediction(OutputSchema):
    id: UUID
    user_id: UUID
    match_id: UUID
    home_goals: int
    away_goals: int
    points: int | None = None
    live_points: int | None = Field(
        default=None, description="The points at the current score. Null unless the match is live."
    )
    updated_at: datetime


class PredictionList(OutputSchema):
    predictions: list[Prediction]


class RejectedPrediction(OutputSchema):
    match_id: UUID
    code: ErrorCode


class PredictionBatchResult(OutputSchema):
    saved_predictions: list[Prediction]
    rejected: list[RejectedPrediction]
