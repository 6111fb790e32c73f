from datetime import timedelta

import pytest
from sqlalchemy import select

from fanfare.models.alert import SentAlert
from tests.feed_builders import (
    GOAL,
    GOAL_RECORD,
    OTHER_FIXTURE,
    build_finished_record,
    build_goal,
    build_live_record,
    build_scheduled_record,
)
from tests.responses import select_fields

IMMINENT_RECORD = build_scheduled_record(kickoffUtc="2022-12-01T12:15:00Z")


@pytest.mark.parametrize(
    ("overrides", "expected_types"),
    [
        ({}, ["kickoff"]),
        ({"kickoffUtc": "2022-12-01T12:15:01Z"}, []),
        ({"kickoffUtc": "2022-12-01T12:00:00Z"}, []),
        ({"status": "postponed"}, []),
        ({"awayTeam": None}, []),
    ],
)
async def test_announces_kickoff_15_minutes_before(
    device, import_matches, overrides, expected_types
):
    await import_matches(IMMINENT_RECORD | overrides)

    assert await device.receive_types() == expected_types


async def test_announces_rescheduled_kickoff_again(device, import_matches):
    await import_matches(IMMINENT_RECORD)
    await device.receive_alerts()

    await import_matches(IMMINENT_RECORD | {"kickoffUtc": "2022-12-01T12:10:00Z"})

    assert await device.receive_types() == ["kickoff"]


@pytest.mark.parametrize(
    "change", [{"status": "postponed"}, {"kickoffUtc": "2022-12-02T12:00:00Z"}]
)
async def test_withdraws_undelivered_kickoff_of_moved_match(device, import_matches, change):
    await import_matches(IMMINENT_RECORD)

    await import_matches(IMMINENT_RECORD | change)

    assert await device.receive_types() == []


async def test_goal_alert_names_scorer(device, import_matches):
    await import_matches(GOAL_RECORD)

    [alert] = await device.receive_alerts()

    assert select_fields([alert["goal"]], "teamId", "minute", "scorer") == [
        ("JPN", 68, "Ao Tanaka")
    ]


async def test_each_goal_of_one_import_carries_its_own_score(device, import_matches):
    goals = [build_goal("ESP", 11), build_goal("JPN", 48), build_goal("JPN", 51)]

    await import_matches(build_live_record(2, 1, goals=goals))

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == [
        (0, 1),
        (1, 1),
        (2, 1),
    ]


async def test_alerts_equal_goal_ids_of_two_live_matches(device, import_matches):
    other_goal = build_goal("CRC", 68, providerId=GOAL["providerId"])

    await import_matches(GOAL_RECORD, build_live_record(1, 0, goals=[other_goal], **OTHER_FIXTURE))

    assert [alert["homeTeamId"] for alert in await device.receive_alerts()] == ["JPN", "CRC"]


async def test_alerts_goal_added_between_two_halftime_records(device, import_matches):
    await import_matches(build_live_record(0, 0, status="halftime"))
    goal = build_goal("JPN", 45, stoppageMinute=2)

    await import_matches(build_live_record(1, 0, status="halftime", goals=[goal]))

    assert await device.receive_types() == ["goal"]


async def test_editing_goal_sends_nothing(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()

    await import_matches(build_live_record(1, 0, goals=[GOAL | {"minute": 69, "scorer": "Doan"}]))

    assert await device.receive_types() == []


async def test_sends_goal_disallowed_goal_for_restored_score(device, import_matches):
    alerts = []
    for record in (
        GOAL_RECORD,
        build_live_record(0, 0),
        build_live_record(1, 0, goals=[build_goal("JPN", 80)]),
    ):
        await import_matches(record)
        alerts += await device.receive_alerts()

    assert select_fields(alerts, "type", "homeScore") == [
        ("goal", 1),
        ("goalDisallowed", 0),
        ("goal", 1),
    ]


async def test_device_that_missed_goal_gets_no_disallowed_alert(
    device, register_device, import_matches
):
    offline_device = await register_device(alertScope="all")
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()

    await import_matches(build_live_record(0, 0))

    assert await offline_device.receive_types() == []


async def test_sends_last_goal_before_full_time(device, import_matches):
    await import_matches(build_live_record(0, 0))

    await import_matches(build_finished_record(1, 0, goals=[GOAL]))

    assert await device.receive_types() == ["goal", "fullTime"]


async def test_result_of_match_never_imported_as_live_sends_no_goal(device, import_matches):
    await import_matches(build_finished_record(1, 0, goals=[GOAL]))

    assert await device.receive_types() == ["fullTime"]


async def test_full_time_waits_for_score(device, import_matches):
    await import_matches(build_finished_record(None, None))

    await import_matches(build_finished_record(2, 0))

    assert select_fields(await device.receive_alerts(), "type", "homeScore") == [("fullTime", 2)]


async def test_full_time_carries_shootout_score(device, import_matches):
    await import_matches(build_finished_record(3, 3, homeShootoutScore=4, awayShootoutScore=2))

    assert select_fields(
        await device.receive_alerts(), "homeShootoutScore", "awayShootoutScore"
    ) == [(4, 2)]


async def test_sends_no_full_time_over_four_hours_after_kickoff(device, import_matches):
    await import_matches(build_finished_record(2, 0, kickoffUtc="2022-12-01T07:59:59Z"))

    assert await device.receive_types() == []


async def test_correcting_result_sends_nothing(device, import_matches):
    await import_matches(build_finished_record(0, 0))
    await device.receive_alerts()

    await import_matches(build_finished_record(1, 0, goals=[GOAL]))

    assert await device.receive_types() == []


async def test_finishing_twice_sends_one_full_time(device, import_matches):
    await import_matches(build_finished_record(0, 0))
    await device.receive_alerts()

    await import_matches(build_live_record(0, 0))
    await import_matches(build_finished_record(0, 0))

    assert await device.receive_types() == []


@pytest.mark.parametrize(
    ("record", "age_seconds", "expected_types"),
    [
        (IMMINENT_RECORD, 899, ["kickoff"]),
        (IMMINENT_RECORD, 900, []),
        (GOAL_RECORD, 599, ["goal"]),
        (GOAL_RECORD, 600, []),
        (build_finished_record(0, 0), 3599, ["fullTime"]),
        (build_finished_record(0, 0), 3600, []),
    ],
)
async def test_delivers_alert_until_it_expires(
    device, import_matches, clock, record, age_seconds, expected_types
):
    await import_matches(record)

    clock.advance_time(timedelta(seconds=age_seconds))

    assert await device.receive_types() == expected_types


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(24, 1), (25, 0)])
async def test_deletes_rows_a_day_after_expiry(
    device, import_matches, worker, clock, session, age_hours, expected_row_count
):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()
    clock.advance_time(timedelta(hours=age_hours))

    await worker.delete_expired_rows()

    assert len((await session.scalars(select(SentAlert))).all()) == expected_row_count


async def test_abandoning_match_disallows_no_goal(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()

    await import_matches(build_scheduled_record(status="cancelled"))

    assert await device.receive_types() == []
