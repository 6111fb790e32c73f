from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from fanfare.accounts.router import router as accounts_router
from fanfare.alerts.dispatcher import AlertDispatcher
from fanfare.alerts.listener import run_alert_delivery
from fanfare.alerts.router import router as alerts_router
from fanfare.api.body_limit import BodyLimitMiddleware
from fanfare.api.error_responses import declare_errors, register_error_handlers
from fanfare.api.health import router as health_router
from fanfare.auth.router import router as auth_router
from fanfare.core.database import open_database
from fanfare.core.services import ApiServices
from fanfare.core.settings import ApiSettings
from fanfare.matches.cache import MatchCache
from fanfare.matches.router import router as matches_router
from fanfare.parties.invitations.router import router as invitations_router
from fanfare.parties.router import router as parties_router
from fanfare.predictions.router import router as predictions_router
from fanfare.rankings.router import router as rankings_router
from fanfare.standings.router import router as standings_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    matches_router,
    predictions_router,
    rankings_router,
    health_router,
    standings_router,
    alerts_router,
    auth_router,
    accounts_router,
    parties_router,
    invitations_router,
)


def create_app(settings: ApiSettings, services: ApiServices) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_database(settings.database_url) as session_factory:
            app.state.settings = settings
            app.state.services = services
            app.state.session_factory = session_factory
            app.state.match_cache = MatchCache(session_factory, services.clock)
            app.state.alert_dispatcher = AlertDispatcher(
                session_factory, services.clock, app.state.match_cache
            )
            async with run_alert_delivery(app.state.alert_dispatcher, settings.database_url):
                yield

    app = FastAPI(
        title="Fanfare",
        version=version("fanfare"),
        lifespan=manage_lifespan,
        responses=declare_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation loads its scripts from a third party.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
    )
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
