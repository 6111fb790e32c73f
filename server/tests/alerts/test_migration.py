import asyncio

from alembic import command

from fanfare.migrations.upgrade import build_alembic_config, upgrade_database
from tests.feed_builders import GOAL_RECORD


async def test_upgrade_from_0001_repeats_no_sent_alert(device, import_matches, settings):
    await asyncio.to_thread(command.downgrade, build_alembic_config(settings), "0001")
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()

    await asyncio.to_thread(upgrade_database, settings)

    assert await device.receive_types() == []
