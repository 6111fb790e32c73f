"""Runs the dispatcher and wakes it when PostgreSQL announces an alert event."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from fanfare.alerts.dispatcher import AlertDispatcher
from fanfare.alerts.events import NOTIFICATION_CHANNEL
from fanfare.core.database import CONNECT_TIMEOUT_SECONDS, DATABASE_ERRORS
from fanfare.core.jobs import PeriodicJob, run_jobs

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1


@asynccontextmanager
async def run_alert_delivery(dispatcher: AlertDispatcher, database_url: str) -> AsyncIterator[None]:
    async def handle_notification(*_arguments: object) -> None:
        await dispatcher.handle_new_event()

    async def listen_for_events() -> None:
        """Returns when the connection is lost. The next run reconnects."""
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            await connection.add_listener(NOTIFICATION_CHANNEL, handle_notification)
            while True:
                await asyncio.sleep(PING_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        except (*DATABASE_ERRORS, asyncpg.InterfaceError) as error:
            logger.warning("Lost the connection that listens for alerts: %s", type(error).__name__)
        finally:
            connection.terminate()

    async with run_jobs([dispatcher.job, PeriodicJob(listen_for_events, RECONNECT_DELAY_SECONDS)]):
        yield
