"""The `fanfare` command: the production entry point."""

import asyncio
import gc
import json
import logging
import signal
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

import typer
import uvicorn

from fanfare.adapters.feed_file import FeedFile
from fanfare.adapters.random_codes import RandomCodeGenerator
from fanfare.adapters.smtp import SmtpMailSender
from fanfare.adapters.system_clock import SystemClock
from fanfare.api.server_options import UVICORN_OPTIONS
from fanfare.app import create_app
from fanfare.core.database import DATABASE_ERRORS, open_database
from fanfare.core.files import read_file_snapshot
from fanfare.core.logs import configure_logging
from fanfare.core.services import ApiServices, FeedError, ScoreFeed, WorkerServices
from fanfare.core.settings import (
    ApiSettings,
    DatabaseSettings,
    FeedSettings,
    SettingsError,
    SmtpSettings,
    load_settings,
)
from fanfare.feed.importer import import_feed
from fanfare.feed.openfootball.converter import convert_tournament
from fanfare.migrations.upgrade import upgrade_database
from fanfare.models.tournament import TieBreak
from fanfare.rankings.scoring import score_pending_matches
from fanfare.worker import run_worker

logger = logging.getLogger(__name__)

# With Python's defaults, a goal sent to 5,000 sockets often causes a full collection of 1 s.
GC_THRESHOLDS = (50_000, 5, 5)

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def main() -> None:
    """Run a command. A failure that the host can correct is printed without a traceback."""
    configure_logging()
    try:
        commands()
    except (SettingsError, FeedError) as error:
        raise SystemExit(str(error)) from error
    except DATABASE_ERRORS as error:
        cause = str(getattr(error, "orig", error)) or type(error).__name__
        raise SystemExit(f"DATABASE_URL: {cause}") from error


@commands.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema."""
    upgrade_database(load_settings(DatabaseSettings))
    logger.info("The schema is up to date")


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the HTTP API and the alert sockets."""
    # Reports a bad setting once, before uvicorn starts its processes.
    load_settings(ApiSettings)
    load_settings(SmtpSettings)
    logger.info("Serving on %s:%d", host, port)
    factory_path = f"{__name__}:{create_production_app.__name__}"
    uvicorn.run(
        factory_path, factory=True, host=host, port=port, workers=workers, **UVICORN_OPTIONS
    )


def create_production_app() -> object:
    """Called by uvicorn in each API process."""
    configure_logging()
    gc.set_threshold(*GC_THRESHOLDS)
    services = ApiServices(
        clock=SystemClock(),
        code_generator=RandomCodeGenerator(),
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
    )
    return create_app(load_settings(ApiSettings), services)


@commands.command("worker")
def start_worker() -> None:
    """Import the feed, score predictions, create alerts and send queued e-mail."""
    settings = load_settings(DatabaseSettings)
    services = WorkerServices(
        clock=SystemClock(),
        score_feed=FeedFile(load_settings(FeedSettings).feed_path),
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
    )
    asyncio.run(run_until_terminated(settings, services))


async def run_until_terminated(settings: DatabaseSettings, services: WorkerServices) -> None:
    termination = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, termination.set)
    async with run_worker(settings, services):
        await termination.wait()


@commands.command("import-feed")
def import_feed_once() -> None:
    """Import FEED_PATH once, with its scoring and alert events."""
    settings = load_settings(DatabaseSettings)
    feed_file = FeedFile(load_settings(FeedSettings).feed_path)
    if problems := asyncio.run(import_and_score(settings, feed_file)):
        raise FeedError("\n".join(problems))


async def import_and_score(settings: DatabaseSettings, score_feed: ScoreFeed) -> list[str]:
    """Return one line per rejected record."""
    async with open_database(settings.database_url) as session_factory:
        async with session_factory.begin() as session:
            report = await import_feed(session, score_feed, SystemClock())
        async with session_factory.begin() as session:
            await score_pending_matches(session)
    return report.problems


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in available_timezones():
        raise typer.BadParameter(f"{name!r} is not an IANA time zone such as Asia/Qatar")
    return ZoneInfo(name)


@commands.command("convert-openfootball")
def convert_openfootball(
    file: Path,
    tie_break: Annotated[TieBreak, typer.Option(help="How teams level on points are ordered.")],
    time_zone: Annotated[
        ZoneInfo | None,
        typer.Option(parser=parse_time_zone, metavar="ZONE", help="For times without an offset."),
    ] = None,
) -> None:
    """Print the feed for an openfootball World Cup or Euro file."""
    feed = convert_tournament(read_file_snapshot(file).content, tie_break, time_zone)
    typer.echo(json.dumps(feed, ensure_ascii=False, indent=2).encode())
