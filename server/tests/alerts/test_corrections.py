"""What a device is sent when it connects after the host has corrected the feed."""

from datetime import timedelta

import pytest

from tests.feed_builders import (
    GOAL,
    GOAL_RECORD,
    build_finished_record,
    build_goal,
    build_live_record,
    build_scheduled_record,
)
from tests.responses import select_fields


async def test_full_time_carries_corrected_result(device, import_matches):
    await import_matches(build_finished_record(2, 1))

    await import_matches(build_finished_record(2, 2))

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == [(2, 2)]


async def test_correction_does_not_extend_expiry(device, import_matches, clock):
    await import_matches(build_finished_record(2, 1))
    clock.advance_time(timedelta(minutes=30))

    await import_matches(build_finished_record(2, 2))

    [alert] = await device.receive_alerts()
    assert alert["expiresAt"] == "2022-12-01T13:00:00Z"


@pytest.mark.parametrize("status", ["live", "cancelled"])
async def test_withdraws_full_time_when_match_leaves_finished(device, import_matches, status):
    await import_matches(build_finished_record(0, 0))

    await import_matches(build_live_record(0, 0, status=status))

    assert await device.receive_types() == []


@pytest.mark.parametrize(("was_sent_first", "expected_scores"), [(False, [(1, 0)]), (True, [])])
async def test_second_finish_alerts_only_device_that_missed_first(
    device, import_matches, was_sent_first, expected_scores
):
    await import_matches(build_finished_record(0, 0))
    if was_sent_first:
        await device.receive_alerts()
    await import_matches(build_live_record(0, 0))

    await import_matches(build_finished_record(1, 0))

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == expected_scores


async def test_goal_carries_corrected_scorer(device, import_matches):
    await import_matches(GOAL_RECORD)

    await import_matches(build_live_record(1, 0, goals=[GOAL | {"scorer": "Ritsu Doan"}]))

    [alert] = await device.receive_alerts()
    assert alert["goal"]["scorer"] == "Ritsu Doan"


async def test_goal_score_excludes_withdrawn_earlier_goal(device, import_matches):
    await import_matches(build_live_record(1, 1, goals=[build_goal("ESP", 65), GOAL]))

    await import_matches(GOAL_RECORD)

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == [(1, 0)]


@pytest.mark.parametrize(("age_minutes", "expected_types"), [(9, ["goal"]), (10, [])])
async def test_restored_goal_keeps_original_expiry(
    device, import_matches, clock, age_minutes, expected_types
):
    await import_matches(GOAL_RECORD)
    await import_matches(build_live_record(0, 0))
    clock.advance_time(timedelta(minutes=age_minutes))

    await import_matches(GOAL_RECORD)

    assert await device.receive_types() == expected_types


async def test_disallowed_alert_carries_corrected_score(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()
    await import_matches(build_live_record(1, 0))

    await import_matches(build_live_record(0, 0))

    assert select_fields(await device.receive_alerts(), "type", "homeScore") == [
        ("goalDisallowed", 0)
    ]


async def test_withdraws_disallowed_alert_of_restored_goal(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()
    await import_matches(build_live_record(0, 0))

    await import_matches(GOAL_RECORD)

    assert await device.receive_types() == []


async def test_renews_kickoff_when_postponement_is_reverted(device, import_matches):
    record = build_scheduled_record(kickoffUtc="2022-12-01T12:15:00Z")
    await import_matches(record)
    await import_matches(record | {"status": "postponed"})

    await import_matches(record)

    assert await device.receive_types() == ["kickoff"]


async def test_disallowed_alert_excludes_later_goal(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()
    await import_matches(build_live_record(0, 0))

    await import_matches(build_live_record(1, 0, goals=[build_goal("JPN", 72)]))

    assert select_fields(await device.receive_alerts(), "type", "homeScore") == [
        ("goalDisallowed", 0),
        ("goal", 1),
    ]


async def test_second_withdrawal_restarts_disallowed_alert(device, import_matches, clock):
    for record in (GOAL_RECORD, build_live_record(0, 0), GOAL_RECORD):
        await import_matches(record)
    await device.receive_alerts()
    clock.advance_time(timedelta(minutes=11))

    await import_matches(build_live_record(0, 0))

    assert await device.receive_types() == ["goalDisallowed"]


async def test_second_finish_restarts_full_time_alert(device, import_matches, clock):
    await import_matches(build_finished_record(0, 0))
    await import_matches(build_live_record(0, 0))
    clock.advance_time(timedelta(minutes=61))

    await import_matches(build_finished_record(0, 0))

    assert await device.receive_types() == ["fullTime"]


async def test_disallowed_alert_of_earlier_goal_carries_corrected_score(device, import_matches):
    await import_matches(build_live_record(2, 0, goals=[build_goal("JPN", 65), GOAL]))
    await device.receive_alerts()
    await import_matches(build_live_record(2, 0, goals=[GOAL]))

    await import_matches(GOAL_RECORD)

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == [(1, 0)]


async def test_disallowed_alert_excludes_withdrawn_later_goal(device, import_matches):
    await import_matches(GOAL_RECORD)
    await device.receive_alerts()
    await import_matches(build_live_record(1, 0, goals=[build_goal("JPN", 69)]))

    await import_matches(build_live_record(0, 0))

    assert select_fields(await device.receive_alerts(), "homeScore", "awayScore") == [(0, 0)]
