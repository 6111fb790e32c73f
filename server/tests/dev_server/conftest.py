from uuid import uuid4

import pytest

from dev.databases import execute_maintenance_statement, get_dev_database_url, replace_database_name
from dev.dev_database import prepare_database
from fanfare.core.database import open_database
from fanfare.core.settings import DatabaseSettings


@pytest.fixture
async def dev_settings():
    """The settings of a temporary database that does not exist yet."""
    database_name = f"fanfare_tmp_{uuid4().hex}"
    database_url = replace_database_name(get_dev_database_url(), database_name)
    yield DatabaseSettings(database_url=database_url)
    await execute_maintenance_statement(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")


@pytest.fixture
async def dev_session_factory(dev_settings):
    """A session factory for a database that the dev server has created and seeded."""
    await prepare_database(dev_settings)
    async with open_database(dev_settings.database_url) as session_factory:
        yield session_factory
