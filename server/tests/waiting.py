import asyncio
import json

from sqlalchemy import text

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(check_condition):
    """Poll the coroutine function `check_condition` until it returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_blocked(session_factory):
    """Return once a connection to the test database waits for a lock."""

    async def count_blocked_connections():
        async with session_factory() as session:
            return await session.scalar(COUNT_BLOCKED_CONNECTIONS)

    await wait_until(count_blocked_connections)


async def receive_json(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))
