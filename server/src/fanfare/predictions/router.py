from fastapi import APIRouter

from fanfare.api.authentication import CallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep
from fanfare.api.error_responses import declare_errors
from fanfare.api.path_parameters import MatchId
from fanfare.predictions import service
from fanfare.predictions.schemas import (
    Prediction,
    PredictionBatchInput,
    PredictionBatchResult,
    PredictionEdit,
    PredictionInput,
    PredictionList,
)

router = APIRouter(tags=["predictions"], responses=declare_errors(401))


@router.get("/predictions")
async def list_predictions(caller: CallerDep, session: SessionDep) -> PredictionList:
    return PredictionList(predictions=await service.list_predictions(session, caller.user_id))


@router.post("/predictions/batch")
async def save_predictions(
    body: PredictionBatchInput, caller: CallerDep, session: SessionDep, services: ServicesDep
) -> PredictionBatchResult:
    return await service.save_predictions(session, services.clock, caller.user_id, body.predictions)


@router.put("/predictions/{matchId}", responses=declare_errors(404, 409))
async def save_prediction(
    match_id: MatchId,
    body: PredictionInput,
    caller: CallerDep,
    session: SessionDep,
    services: ServicesDep,
) -> Prediction:
    edit = PredictionEdit.model_validate({"matchId": match_id, **body.model_dump(by_alias=True)})
    return await service.save_prediction(session, services.clock, caller.user_id, edit)
