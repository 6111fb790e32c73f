"""Runs the API and the worker in one process, with stand-ins."""

from pathlib import Path

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.replay_feed import ReplayFeed
from dev.stand_ins import FixedCodeGenerator, InMemoryMailSender
from fanfare.adapters.feed_file import FeedFile
from fanfare.adapters.system_clock import SystemClock
from fanfare.api.server_options import UVICORN_OPTIONS
from fanfare.app import create_app
from fanfare.core.database import open_database
from fanfare.core.services import ApiServices, WorkerServices
from fanfare.core.settings import ApiSettings
from fanfare.worker import run_worker

DEV_JWT_SECRET = "dev-only-secret-that-protects-no-real-data"
PREVIEW_ORIGINS = ["http://localhost:8081", "http://127.0.0.1:8081"]


async def run_dev_server(database_url: str, port: int, feed_path: Path | None = None) -> None:
    """Serve on loopback until a signal arrives. Without `feed_path`, play the replay."""
    settings = ApiSettings(database_url=database_url, jwt_secret=DEV_JWT_SECRET)
    clock = SystemClock()
    mail_sender = InMemoryMailSender()
    app = CORSMiddleware(
        create_app(settings, ApiServices(clock, FixedCodeGenerator(), mail_sender)),
        allow_origins=PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=port, **UVICORN_OPTIONS))
    async with open_database(database_url) as session_factory:
        score_feed = FeedFile(feed_path) if feed_path else ReplayFeed(session_factory, clock)
        async with run_worker(settings, WorkerServices(clock, mail_sender, score_feed)):
            await server.serve()
