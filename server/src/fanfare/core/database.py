from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
SERVER_SETTINGS = {
    # Compiling a statement takes longer than running it.
    "jit": "off",
    # Releases the locks of a process that is suspended or unreachable.
    "idle_in_transaction_session_timeout": "15s",
}

CONNECTION_ERRORS = (OSError, PoolTimeoutError)
DATABASE_ERRORS = (*CONNECTION_ERRORS, DBAPIError, asyncpg.PostgresError)

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy's parser rejects libpq's `sslmode`.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": SERVER_SETTINGS,
        },
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory. Its pool connects on first use and closes on exit."""
    engine = create_engine(database_url)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
