"""The alert stream over real WebSocket connections."""

import asyncio
import json
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from websockets.asyncio.client import connect

from fanfare.models.alert import SentAlert
from tests.feed_builders import (
    GOAL,
    GOAL_RECORD,
    build_finished_record,
    build_live_record,
)
from tests.waiting import TIMEOUT_SECONDS, receive_json, wait_until


@pytest.fixture
def open_stream(server_address):
    @asynccontextmanager
    async def open_stream(first_message):
        async with connect(f"ws://{server_address}/alerts/stream") as stream:
            await stream.send(first_message)
            yield stream

    return open_stream


@pytest.fixture
def connect_device(open_stream, device):
    return lambda: open_stream(json.dumps(device.credentials))


async def test_delivers_goal_to_connected_device(connect_device, import_matches):
    async with connect_device() as stream:
        await import_matches(GOAL_RECORD)

        alert = await receive_json(stream)

    assert (alert["type"], alert["homeScore"], alert["awayScore"]) == ("goal", 1, 0)


async def test_poll_after_alert_returns_updated_score(connect_device, import_matches, client):
    await import_matches(build_live_record(0, 0))
    await client.get("/matches")
    async with connect_device() as stream:
        await import_matches(GOAL_RECORD)
        await receive_json(stream)

    response = await client.get("/matches")

    assert response.json()["matches"][0]["homeScore"] == 1


async def test_reconnect_skips_acknowledged_alert(connect_device, import_matches, session, clock):
    await import_matches(GOAL_RECORD)
    async with connect_device() as stream:
        await stream.send(json.dumps({"acknowledgedKey": (await receive_json(stream))["key"]}))
    await wait_until(lambda: session.scalar(select(SentAlert.next_attempt_at.is_(None))))
    clock.advance_time(timedelta(minutes=1))
    await import_matches(build_finished_record(1, 0, goals=[GOAL]))

    async with connect_device() as stream:
        alert = await receive_json(stream)

    assert alert["type"] == "fullTime"


async def test_reconnect_repeats_unacknowledged_alert(connect_device, import_matches, clock):
    await import_matches(GOAL_RECORD)
    async with connect_device() as stream:
        first_alert = await receive_json(stream)

    async with connect_device() as stream:
        clock.advance_time(timedelta(seconds=5))
        second_alert = await receive_json(stream)

    assert second_alert == first_alert


async def get_close_code(open_stream, first_message):
    async with open_stream(first_message) as stream:
        await asyncio.wait_for(stream.wait_closed(), TIMEOUT_SECONDS)
        return stream.close_code


async def test_closes_socket_with_wrong_token(open_stream, device):
    credentials = device.credentials | {"token": str(uuid4())}

    close_code = await get_close_code(open_stream, json.dumps(credentials))

    assert close_code == 1008


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ("not JSON", 1008),
        ("{}", 1008),
        (b"binary", 1008),
        pytest.param("x" * 5000, 1009, id="oversized"),
    ],
)
async def test_closes_socket_after_invalid_message(open_stream, message, expected_code):
    close_code = await get_close_code(open_stream, message)

    assert close_code == expected_code
