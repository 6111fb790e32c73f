import asyncio
from datetime import timedelta

import pytest

from fanfare.alerts.stream import stream_alerts
from tests.feed_builders import GOAL_RECORD, build_goal, build_live_record
from tests.waiting import TIMEOUT_SECONDS


class BlockedSocket:
    """A socket whose peer has stopped reading and writing."""

    async def receive_text(self):
        await asyncio.Event().wait()

    async def send_text(self, text):
        await asyncio.Event().wait()


async def test_does_not_repeat_acknowledged_alert(device, import_matches, clock):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()

    clock.advance_time(timedelta(minutes=5))

    assert await device.receive_types() == []


async def test_retries_unacknowledged_alert_with_backoff_then_drops_it(
    device, import_matches, clock
):
    await import_matches(GOAL_RECORD)

    attempt_seconds = []
    for elapsed_seconds in range(0, 300, 5):
        if await device.receive_alerts(should_acknowledge=False):
            attempt_seconds.append(elapsed_seconds)
        clock.advance_time(timedelta(seconds=5))

    assert attempt_seconds == [0, 5, 15, 35, 75]


async def test_concurrent_processes_claim_alert_once(device, import_matches):
    await import_matches(GOAL_RECORD)

    claims = await asyncio.gather(
        *(device.receive_alerts(should_acknowledge=False) for _ in range(5))
    )

    assert sorted(len(alerts) for alerts in claims) == [0, 0, 0, 0, 1]


async def test_disconnects_device_that_stops_reading(app, device, import_matches):
    await import_matches(GOAL_RECORD)
    dispatcher = app.state.alert_dispatcher

    with pytest.RaisesGroup(TimeoutError):
        await stream_alerts(
            BlockedSocket(), dispatcher, await device.get_id(), send_timeout_seconds=0.01
        )


async def test_device_that_stops_reading_delays_no_other(
    app, device, register_device, import_matches
):
    dispatcher = app.state.alert_dispatcher
    blocked_device_id = await (await register_device(alertScope="all")).get_id()
    blocked_stream = asyncio.create_task(
        stream_alerts(BlockedSocket(), dispatcher, blocked_device_id, send_timeout_seconds=3600)
    )

    with dispatcher.subscribe_device(await device.get_id()) as queue:
        await import_matches(
            build_live_record(2, 0, goals=[build_goal("JPN", 1), build_goal("JPN", 2)])
        )
        alerts = [await asyncio.wait_for(queue.get(), TIMEOUT_SECONDS) for _ in range(2)]
    blocked_stream.cancel()

    assert [alert.key.rpartition(":")[2] for alert in alerts] == ["JPN-1", "JPN-2"]
