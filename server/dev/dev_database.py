"""Creates, seeds and resets the database of `npm run dev`."""

import asyncio
from urllib.parse import unquote, urlsplit

import asyncpg
from sqlalchemy import exists, select, text
from sqlalchemy.schema import CreateSchema, CreateTable

from dev.databases import delete_all_rows, execute_maintenance_statement
from dev.replay_feed import DEV_SCHEMA, REPLAY_TABLE, ReplayFeed, restart_replay
from dev.seed import seed_sample_data
from fanfare.adapters.system_clock import SystemClock
from fanfare.core.database import SessionFactory, open_database
from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock
from fanfare.core.services import ScoreFeed
from fanfare.core.settings import DatabaseSettings
from fanfare.feed.importer import import_feed
from fanfare.migrations.upgrade import upgrade_database
from fanfare.models.user import User
from fanfare.rankings.scoring import score_pending_matches

SELECT_USED_SCHEMAS = text(
    "SELECT DISTINCT schemaname FROM pg_tables"
    " WHERE schemaname NOT IN ('pg_catalog', 'information_schema')"
)


class ForeignDatabaseError(Exception):
    """The database has tables that the dev server did not create."""


async def prepare_database(settings: DatabaseSettings, *, should_reset: bool = False) -> None:
    """Create and migrate the database. Seed it when it has no users, or on `should_reset`."""
    await create_missing_database(settings.database_url)
    async with open_database(settings.database_url) as session_factory:
        await claim_database(session_factory)
        await asyncio.to_thread(upgrade_database, settings)
        async with session_factory() as session:
            is_seeded = await session.scalar(select(exists().select_from(User)))
        if should_reset or not is_seeded:
            await clear_database(session_factory)
            await seed_database(session_factory, ReplayFeed(session_factory, SystemClock()))


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
        await execute_maintenance_statement(f'CREATE DATABASE "{database_name}"')
    else:
        await connection.close()


async def claim_database(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        used_schemas = set(await session.scalars(SELECT_USED_SCHEMAS))
        if used_schemas and DEV_SCHEMA not in used_schemas:
            raise ForeignDatabaseError(
                "DATABASE_URL names a database that the dev server did not seed."
                " Unset it, or set it to an empty database."
            )
        await session.execute(CreateSchema(DEV_SCHEMA, if_not_exists=True))
        await session.execute(CreateTable(REPLAY_TABLE, if_not_exists=True))


async def clear_database(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        # The locks pause the worker of a running dev server.
        await acquire_exclusive_lock(session, AdvisoryLock.SCORING)
        await acquire_exclusive_lock(session, AdvisoryLock.MATCHES)
        await delete_all_rows(session)
        await restart_replay(session, SystemClock().now())


async def seed_database(session_factory: SessionFactory, score_feed: ScoreFeed) -> None:
    clock = SystemClock()
    async with session_factory.begin() as session:
        await acquire_exclusive_lock(session, AdvisoryLock.SCORING)
        await import_feed(session, score_feed, clock)
        await seed_sample_data(session, clock.now())
    async with session_factory.begin() as session:
        await score_pending_matches(session)
