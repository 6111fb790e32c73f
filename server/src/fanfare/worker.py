"""The background jobs. Each has its own task, so a slow one delays no other."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fanfare.alerts.devices import delete_inactive_devices
from fanfare.alerts.events import create_kickoff_events, delete_expired_events
from fanfare.auth.codes import delete_expired_codes
from fanfare.auth.sign_ins import delete_expired_sign_ins
from fanfare.core.database import SessionFactory, open_database
from fanfare.core.jobs import PeriodicJob, run_jobs
from fanfare.core.services import FeedError, FeedSnapshot, WorkerServices
from fanfare.core.settings import DatabaseSettings
from fanfare.feed.importer import import_feed
from fanfare.mail.outbox import send_due_mail
from fanfare.rankings.scoring import score_pending_matches
from fanfare.rate_limits.service import delete_expired_quota_usages

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 2
CLEANUP_INTERVAL_SECONDS = 10 * 60
CLEANUP_FUNCTIONS = (
    delete_expired_codes,
    delete_expired_sign_ins,
    delete_expired_quota_usages,
    delete_expired_events,
    delete_inactive_devices,
)


class Worker:
    def __init__(self, session_factory: SessionFactory, services: WorkerServices) -> None:
        self._session_factory = session_factory
        self._services = services
        self._imported_snapshot: FeedSnapshot | None = None
        self._feed_problems: list[str] = []
        self._scoring_job = PeriodicJob(self.score_matches, POLL_INTERVAL_SECONDS)
        self.jobs = [
            PeriodicJob(self.poll_feed, POLL_INTERVAL_SECONDS),
            self._scoring_job,
            PeriodicJob(self.create_kickoff_alerts, POLL_INTERVAL_SECONDS),
            PeriodicJob(self.send_mail, POLL_INTERVAL_SECONDS),
            PeriodicJob(self.delete_expired_rows, CLEANUP_INTERVAL_SECONDS),
        ]

    async def poll_feed(self) -> None:
        try:
            problems = await self._import_new_snapshot()
        except FeedError as error:
            problems = [str(error)]
        for problem in problems:
            if problem not in self._feed_problems:
                logger.warning("Feed: %s", problem)
        self._feed_problems = problems

    async def _import_new_snapshot(self) -> list[str]:
        snapshot = await self._services.score_feed.read_snapshot()
        # A rejected record is tried again, because it may become valid at its kickoff time.
        if snapshot == self._imported_snapshot and not self._feed_problems:
            return []
        async with self._session_factory.begin() as session:
            report = await import_feed(session, self._services.score_feed, self._services.clock)
        self._imported_snapshot = report.snapshot
        self._scoring_job.request_run()
        return report.problems

    async def score_matches(self) -> None:
        async with self._session_factory.begin() as session:
            await score_pending_matches(session)

    async def create_kickoff_alerts(self) -> None:
        async with self._session_factory.begin() as session:
            await create_kickoff_events(session, self._services.clock.now())

    async def send_mail(self) -> None:
        await send_due_mail(self._session_factory, self._services.mail_sender, self._services.clock)

    async def delete_expired_rows(self) -> None:
        for delete_rows in CLEANUP_FUNCTIONS:
            async with self._session_factory.begin() as session:
                await delete_rows(session, self._services.clock.now())


@asynccontextmanager
async def run_worker(settings: DatabaseSettings, services: WorkerServices) -> AsyncIterator[None]:
    async with (
        open_database(settings.database_url) as session_factory,
        run_jobs(Worker(session_factory, services).jobs),
    ):
        logger.info("Worker started")
        yield
