"""Hands due alerts to the sockets that are connected to this API process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fanfare.alerts.claims import ClaimedAlert, claim_due_alerts, store_acknowledgements
from fanfare.core.database import SessionFactory
from fanfare.core.jobs import PeriodicJob
from fanfare.core.services import Clock
from fanfare.matches.cache import MatchCache

# Stores acknowledgements, makes retries, and covers a missed NOTIFY.
DISPATCH_INTERVAL_SECONDS = 1


class AlertDispatcher:
    def __init__(
        self, session_factory: SessionFactory, clock: Clock, match_cache: MatchCache
    ) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._match_cache = match_cache
        self._queues: dict[UUID, asyncio.Queue[ClaimedAlert]] = {}
        self._acknowledged_alerts: set[ClaimedAlert] = set()
        self.job = PeriodicJob(self.dispatch_alerts, DISPATCH_INTERVAL_SECONDS)

    @contextmanager
    def subscribe_device(self, device_id: UUID) -> Iterator[asyncio.Queue[ClaimedAlert]]:
        """Yield the queue of the device's alerts. A later subscription takes them over."""
        queue = self._queues[device_id] = asyncio.Queue()
        self.job.request_run()
        try:
            yield queue
        finally:
            if self._queues.get(device_id) is queue:
                del self._queues[device_id]

    def acknowledge_alert(self, alert: ClaimedAlert) -> None:
        self._acknowledged_alerts.add(alert)

    async def handle_new_event(self) -> None:
        # A device alerted by another process may send its next poll to this one.
        await self._match_cache.expire_snapshot()
        self.job.request_run()

    async def dispatch_alerts(self) -> None:
        acknowledged_alerts = self._acknowledged_alerts.copy()
        if not self._queues and not acknowledged_alerts:
            return
        async with self._session_factory.begin() as session:
            await store_acknowledgements(session, acknowledged_alerts)
            alerts = await claim_due_alerts(session, list(self._queues), self._clock.now())
        self._acknowledged_alerts -= acknowledged_alerts

        if alerts:
            await self._match_cache.expire_snapshot()
        for alert in alerts:
            # A device that disconnected during the claim gets the alert on its next attempt.
            if queue := self._queues.get(alert.device_id):
                queue.put_nowait(alert)
