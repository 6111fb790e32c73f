import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from fanfare.adapters.feed_file import FeedFile
from fanfare.core.jobs import run_jobs
from fanfare.core.services import WorkerServices
from fanfare.models.alert import AlertEvent, Device
from fanfare.models.rate_limit import QuotaUsage
from fanfare.models.user import SignIn, SignInCode
from fanfare.worker import Worker
from tests.api_requests import invite_addresses
from tests.feed_builders import GOAL_RECORD, build_feed, build_scheduled_record
from tests.queries import load_match
from tests.waiting import TIMEOUT_SECONDS, wait_until


class BlockingMailSender:
    """A sender whose SMTP server never responds."""

    def __init__(self):
        self.send_started = asyncio.Event()

    async def send_mail(self, message):
        self.send_started.set()
        await asyncio.Event().wait()


async def test_blocked_mail_delivery_delays_no_import(
    player_client, party, session, session_factory, clock, feed_path
):
    mail_sender = BlockingMailSender()
    worker = Worker(session_factory, WorkerServices(clock, mail_sender, FeedFile(feed_path)))
    await invite_addresses(player_client, party.id, "ana@example.com")

    async with run_jobs(worker.jobs):
        await asyncio.wait_for(mail_sender.send_started.wait(), TIMEOUT_SECONDS)
        feed_path.write_text(json.dumps(build_feed(GOAL_RECORD)))
        for job in worker.jobs:
            job.request_run()
        match = await wait_until(lambda: load_match(session))

    assert match.home_score == 1


async def test_announces_kickoff_while_feed_is_unchanged(worker, import_matches, clock, session):
    await import_matches(build_scheduled_record(kickoffUtc="2022-12-01T13:00:00Z"))
    clock.advance_time(timedelta(minutes=45))

    await worker.create_kickoff_alerts()

    assert list(await session.scalars(select(AlertEvent.type))) == ["kickoff"]


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=10)),
        (QuotaUsage, timedelta(hours=1)),
        (SignIn, timedelta(days=90)),
        (Device, timedelta(days=90)),
    ],
)
@pytest.mark.parametrize(("remaining_seconds", "expected_row_count"), [(1, 1), (0, 0)])
async def test_deletes_row_when_it_expires(
    worker, player_client, clock, session, model, lifetime, remaining_seconds, expected_row_count
):
    await player_client.post("/auth/code/request", json={"email": "ana@example.com"})
    device = {"token": str(uuid4()), "platform": "ios"}
    await player_client.put("/device", json=device, headers={"X-Install-Id": str(uuid4())})
    clock.advance_time(lifetime - timedelta(seconds=remaining_seconds))

    await worker.delete_expired_rows()

    assert await session.scalar(select(func.count()).select_from(model)) == expected_row_count
