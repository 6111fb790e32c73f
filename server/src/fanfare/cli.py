"""The `fanfare` command: the production entry point."""

import typer

from fanfare.core.settings import DatabaseSettings, load_settings
from fanfare.migrations.upgrade import upgrade_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema."""
    upgrade_database(load_settings(DatabaseSettings))
