from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from fanfare.models.alert import AlertEvent, Device
from fanfare.models.rate_limit import QuotaUsage
from fanfare.models.user import SignIn, SignInCode
from tests.feed_builders import build_scheduled_record


async def test_announces_kickoff_while_feed_is_unchanged(worker, import_matches, clock, session):
    await import_matches(build_scheduled_record(kickoffUtc="2022-12-01T13:00:00Z"))
    clock.advance_time(timedelta(minutes=45))

    await worker.announce_kickoffs()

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
