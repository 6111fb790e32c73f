"""The development entry point: `python -m dev`."""

import asyncio
import json
import logging
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated

import alembic.command
import typer

from dev.databases import create_temporary_database, get_dev_database_url
from dev.dev_database import ForeignDatabaseError, prepare_database, seed_database
from dev.replay import build_feed
from dev.replay_feed import advance_replay, compute_initial_shift
from dev.server import DEV_JWT_SECRET, run_dev_server
from dev.stand_ins import FIXED_CODE, FixedCodeGenerator, InMemoryMailSender
from fanfare.adapters.feed_file import FeedFile
from fanfare.adapters.system_clock import SystemClock
from fanfare.app import create_app
from fanfare.core.database import DATABASE_ERRORS, open_database
from fanfare.core.logs import configure_logging
from fanfare.core.services import ApiServices
from fanfare.core.settings import ApiSettings, DatabaseSettings
from fanfare.migrations.upgrade import build_alembic_config

API_PORT = 8000
OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
SETTINGS = ApiSettings(database_url=get_dev_database_url(), jwt_secret=DEV_JWT_SECRET)

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@commands.command("prepare")
def prepare_dev_database() -> None:
    """Create, migrate and seed the dev database, keeping existing data."""
    logging.disable(logging.INFO)
    asyncio.run(prepare_database(SETTINGS))


@commands.command("serve")
def serve_replay() -> None:
    """Run the API and the worker on the prepared dev database."""
    typer.echo(f"API on http://localhost:{API_PORT}. Every sign-in code is {FIXED_CODE}.")
    asyncio.run(run_dev_server(SETTINGS.database_url, API_PORT))


@commands.command("reset")
def reset_dev_database() -> None:
    """Restart the replay with fresh sample data."""
    logging.disable(logging.INFO)
    asyncio.run(prepare_database(SETTINGS, should_reset=True))
    typer.echo("The replay has restarted with fresh sample data.")


@commands.command("advance")
def advance_kickoffs(minutes: Annotated[int, typer.Argument(min=1, max=100_000)]) -> None:
    """Shift every kickoff MINUTES earlier."""

    async def shift_kickoffs() -> None:
        await prepare_database(SETTINGS)
        async with open_database(SETTINGS.database_url) as factory, factory.begin() as session:
            await advance_replay(session, timedelta(minutes=minutes))

    asyncio.run(shift_kickoffs())
    typer.echo(f"Every kickoff is now {minutes} minutes earlier.")


@commands.command("serve-temporary")
def serve_temporary_database(port: int, feed_path: Path, sample_data: bool = False) -> None:
    """Run the API and the worker on FEED_PATH and a database that is dropped on SIGINT."""

    async def serve_feed_file(database_url: str) -> None:
        if sample_data:
            async with open_database(database_url) as session_factory:
                await seed_database(session_factory, FeedFile(feed_path))
        await run_dev_server(database_url, port, feed_path)

    with create_temporary_database() as database_url:
        asyncio.run(serve_feed_file(database_url))


@commands.command("print-feed")
def print_replay_feed(tournament_time: str) -> None:
    """Print the replay's feed at TOURNAMENT_TIME (ISO 8601), moved to the last half hour."""
    start_time = datetime.fromisoformat(tournament_time)
    kickoff_shift = compute_initial_shift(SystemClock().now(), start_time)
    typer.echo(json.dumps(build_feed(start_time + kickoff_shift, kickoff_shift)))


@commands.command("write-openapi")
def write_openapi_file() -> None:
    """Write the API's OpenAPI file."""
    app = create_app(
        SETTINGS, ApiServices(SystemClock(), FixedCodeGenerator(), InMemoryMailSender())
    )
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")


@commands.command("check-migrations")
def check_migrations() -> None:
    """Fail when the models differ from the schema that the migrations create."""
    with create_temporary_database() as database_url:
        alembic.command.check(build_alembic_config(DatabaseSettings(database_url=database_url)))


configure_logging()
try:
    commands()
except ForeignDatabaseError as error:
    raise SystemExit(str(error)) from error
except DATABASE_ERRORS as error:
    cause = getattr(error, "orig", error)
    raise SystemExit(f"Start PostgreSQL, or set DATABASE_URL to its address ({cause}).") from error
