import asyncio
import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection

from fanfare import models
from fanfare.core.database import create_engine
from fanfare.core.settings import DatabaseSettings, load_settings
from fanfare.models.base import Base


def import_models() -> None:
    """Register every table in `Base.metadata`."""
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
# `upgrade_database` passes the settings; the `alembic` command reads the environment.
settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
asyncio.run(migrate_database(settings.database_url))
