from fastapi import APIRouter, Request

from fanfare.api.dependencies import SessionDep
from fanfare.core.services import ApiServices
from fanfare.matches import service
from fanfare.matches.cache import MatchCache
from fanfare.matches.schemas import MatchList, TeamList

router = APIRouter(tags=["matches"])


@router.get("/matches")
async def list_matches(request: Request, since: str | None = None) -> MatchList:
    # Every phone polls this route, and resolving a dependency takes longer than the route itself.
    services: ApiServices = request.app.state.services
    match_cache: MatchCache = request.app.state.match_cache
    snapshot = await match_cache.get_snapshot()
    return MatchList(
        matches=None if since == snapshot.cursor else snapshot.matches,
        cursor=snapshot.cursor,
        tournament_name=snapshot.tournament_name,
        feed_updated_at=snapshot.feed_updated_at,
        is_scoring_pending=snapshot.is_scoring_pending,
        server_time=services.clock.now(),
    )


@router.get("/teams")
async def list_teams(session: SessionDep) -> TeamList:
    return TeamList(teams=await service.list_teams(session))
