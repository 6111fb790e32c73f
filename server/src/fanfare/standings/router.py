from fastapi import APIRouter

from fanfare.api.dependencies import SessionDep
from fanfare.standings import service
from fanfare.standings.schemas import StandingList

router = APIRouter(tags=["standings"])


@router.get("/standings")
async def list_standings(session: SessionDep) -> StandingList:
    return StandingList(standings=await service.list_standings(session))
