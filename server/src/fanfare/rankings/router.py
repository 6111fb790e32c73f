from fastapi import APIRouter

from fanfare.api.authentication import CallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep
from fanfare.api.error_responses import declare_errors
from fanfare.api.path_parameters import MatchId, PartyId, UserId
from fanfare.predictions.schemas import PredictionList
from fanfare.rankings import challenge, leaderboards, revealed_predictions
from fanfare.rankings.schemas import (
    Challenge,
    GlobalLeaderboard,
    MatchPredictions,
    PartyLeaderboard,
)

router = APIRouter(tags=["rankings"], responses=declare_errors(401))


@router.get("/me/challenge")
async def get_challenge(caller: CallerDep, session: SessionDep, services: ServicesDep) -> Challenge:
    return await challenge.get_challenge(session, caller.user_id, services.clock.now())


@router.get("/parties/{partyId}/leaderboard", responses=declare_errors(404))
async def get_party_leaderboard(
    party_id: PartyId, caller: CallerDep, session: SessionDep
) -> PartyLeaderboard:
    rows = await leaderboards.list_party_rows(session, party_id, caller.user_id)
    return PartyLeaderboard(rows=rows)


@router.get("/leaderboard")
async def get_global_leaderboard(caller: CallerDep, session: SessionDep) -> GlobalLeaderboard:
    return await leaderboards.get_global_leaderboard(session, caller.user_id)


@router.get("/matches/{matchId}/predictions", responses=declare_errors(404, 409))
async def get_match_predictions(
    match_id: MatchId, caller: CallerDep, session: SessionDep
) -> MatchPredictions:
    return await revealed_predictions.get_match_predictions(session, match_id, caller.user_id)


@router.get("/parties/{partyId}/members/{userId}/predictions", responses=declare_errors(404))
async def list_member_predictions(
    party_id: PartyId, member_id: UserId, caller: CallerDep, session: SessionDep
) -> PredictionList:
    """Finished matches only."""
    return await revealed_predictions.list_member_predictions(
        session, party_id, caller.user_id, member_id
    )
