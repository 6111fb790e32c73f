from alembic import command
from alembic.config import Config

from fanfare.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "fanfare:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply all pending migrations. Starts its own event loop."""
    command.upgrade(build_alembic_config(settings), "head")
