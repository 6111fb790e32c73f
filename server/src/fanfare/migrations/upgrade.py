from alembic import command
from alembic.config import Config

from fanfare.core.settings import DatabaseSettings


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply all pending migrations. Starts its own event loop."""
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "fanfare:migrations")
    command.upgrade(config, "head")
