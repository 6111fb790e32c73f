import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text, update

from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock
from fanfare.models.match import Match
from tests.builders import NOW, create_match
from tests.responses import count_statuses
from tests.waiting import TIMEOUT_SECONDS, wait_until_blocked


async def put_prediction(client, match):
    return await client.put(f"/predictions/{match.id}", json={"homeGoals": 2, "awayGoals": 1})


@pytest.mark.parametrize("status", ["scheduled", "postponed"])
async def test_accepts_prediction_just_before_kickoff(player_client, session, status):
    match = await create_match(session, status=status, kickoff_utc=NOW + timedelta(microseconds=1))

    response = await put_prediction(player_client, match)

    assert response.status_code == 200


async def test_rejects_prediction_at_kickoff(player_client, session):
    match = await create_match(session, kickoff_utc=NOW)

    response = await put_prediction(player_client, match)

    assert response.status_code == 409
    assert response.json() == {"code": "predictions_closed", "message": "Predictions closed"}


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": "live"},
        {"status": "halftime"},
        {"status": "finished"},
        {"status": "cancelled"},
        {"home_team_id": None},
        {"away_team_id": None},
    ],
    ids=str,
)
async def test_rejects_prediction_for_closed_match(player_client, session, overrides):
    match = await create_match(session, **overrides)

    response = await put_prediction(player_client, match)

    assert response.status_code == 409


async def test_rejects_predictions_blocked_until_kickoff(
    player_client, session, session_factory, clock
):
    match = await create_match(session, kickoff_utc=NOW + timedelta(seconds=1))

    async with session_factory.begin() as import_session:
        await acquire_exclusive_lock(import_session, AdvisoryLock.MATCHES)
        requests = asyncio.gather(*(put_prediction(player_client, match) for _ in range(20)))
        await wait_until_blocked(session_factory)
        clock.advance_time(timedelta(seconds=1))

    assert count_statuses(await requests) == {409: 20}


async def test_rejects_prediction_during_import_that_starts_match(
    player_client, session, session_factory
):
    match = await create_match(session)

    async with session_factory.begin() as import_session:
        await acquire_exclusive_lock(import_session, AdvisoryLock.MATCHES)
        await import_session.execute(update(Match).values(status="live", kickoff_utc=NOW))
        request = asyncio.create_task(put_prediction(player_client, match))
        await wait_until_blocked(session_factory)

    assert (await request).status_code == 409


async def test_suspended_import_blocks_prediction_only_until_idle_timeout(
    player_client, session, session_factory
):
    match = await create_match(session)
    import_session = session_factory()
    await acquire_exclusive_lock(import_session, AdvisoryLock.MATCHES)
    await import_session.execute(text("SET LOCAL idle_in_transaction_session_timeout = '200ms'"))

    response = await asyncio.wait_for(put_prediction(player_client, match), TIMEOUT_SECONDS)
    await import_session.invalidate()

    assert response.status_code == 200
