"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import asyncpg
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.settings import DatabaseSettings
from fanfare.migrations.upgrade import upgrade_database
from fanfare.models.base import Base

DEFAULT_DATABASE_URL = "postgresql://localhost/fanfare_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


async def execute_maintenance_statement(statement: str) -> None:
    connection = await asyncpg.connect(get_dev_database_url(), database="postgres")
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database and drop it on exit. Needs no running loop."""
    database_name = f"fanfare_tmp_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_dev_database_url(), database_name)
    asyncio.run(execute_maintenance_statement(f"CREATE DATABASE {database_name}"))
    try:
        upgrade_database(DatabaseSettings(database_url=database_url))
        yield database_url
    finally:
        asyncio.run(execute_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)"))


async def delete_all_rows(session: AsyncSession) -> None:
    for table in reversed(Base.metadata.sorted_tables):
        await session.execute(table.delete())
