from datetime import timedelta

import pytest

from tests.feed_builders import (
    GOAL_RECORD,
    OTHER_FIXTURE,
    build_finished_record,
    build_scheduled_record,
)
from tests.responses import get_error, select_fields


@pytest.mark.parametrize(
    ("alert_settings", "expected_types"),
    [
        ({"alertScope": "all"}, ["goal"]),
        ({"favouriteTeamId": "ESP"}, ["goal"]),
        ({"favouriteTeamId": "JPN"}, ["goal"]),
        ({"favouriteTeamId": "GER"}, []),
        ({"favouriteTeamId": None}, []),
        ({"favouriteTeamId": "ESP", "alertScope": "off"}, []),
    ],
)
async def test_applies_scope(register_device, import_matches, alert_settings, expected_types):
    device = await register_device(**alert_settings)

    await import_matches(GOAL_RECORD)

    assert await device.receive_types() == expected_types


@pytest.mark.parametrize(
    ("disabled_setting", "expected_types"),
    [
        ("alertGoal", ["fullTime", "kickoff"]),
        ("alertFullTime", ["goal", "kickoff"]),
        ("alertKickoff", ["goal", "fullTime"]),
    ],
)
async def test_applies_type_filter(
    register_device, import_matches, disabled_setting, expected_types
):
    device = await register_device(alertScope="all", **{disabled_setting: False})

    await import_matches(
        GOAL_RECORD,
        build_finished_record(2, 4, **OTHER_FIXTURE),
        build_scheduled_record(
            providerId="final", stage="final", kickoffUtc="2022-12-01T12:10:00Z"
        ),
    )

    assert await device.receive_types() == expected_types


async def test_widening_scope_delivers_no_earlier_goal(register_device, import_matches, clock):
    device = await register_device(favouriteTeamId="GER")
    await import_matches(GOAL_RECORD)
    clock.advance_time(timedelta(seconds=1))

    await device.put_settings(alertScope="all")

    assert await device.receive_types() == []


async def test_registering_unchanged_settings_keeps_missed_goal(device, import_matches, clock):
    await import_matches(GOAL_RECORD)
    clock.advance_time(timedelta(minutes=5))

    await device.put_settings(alertScope="all")

    assert await device.receive_types() == ["goal"]


async def test_profile_change_reaches_all_devices_of_user(
    register_device, player_client, import_matches
):
    devices = [
        await register_device(player_client),
        await register_device(player_client),
        await register_device(),
    ]
    await player_client.patch("/me", json={"favouriteTeamId": "ESP"})

    await import_matches(GOAL_RECORD)

    assert [await device.receive_types() for device in devices] == [["goal"], ["goal"], []]


async def test_sign_out_detaches_device(
    register_device, player_client, player, create_client, import_matches
):
    device = await register_device(await create_client(player), alertScope="all")
    await device.client.post("/auth/sign-out")
    await player_client.patch("/me", json={"alertScope": "off"})

    await import_matches(GOAL_RECORD)

    assert await device.receive_types() == ["goal"]


async def test_deleted_device_is_not_found(device):
    await device.call_api("DELETE", "/device")

    response = await device.call_api("GET", "/device/kickoff-alerts")

    assert get_error(response) == (404, "device_not_found")


async def test_rejects_unknown_favourite_team(device):
    response = await device.put_settings(favouriteTeamId="XXX")

    assert get_error(response) == (422, "unknown_team")


@pytest.mark.parametrize(
    ("alert_settings", "expected_alerts"),
    [
        ({"favouriteTeamId": "GER"}, [("CRC", "2022-12-01T18:45:00Z")]),
        ({"favouriteTeamId": "GER", "alertKickoff": False}, []),
        ({"favouriteTeamId": "JPN"}, []),
    ],
)
async def test_lists_future_kickoff_alerts_in_scope(
    register_device, import_matches, alert_settings, expected_alerts
):
    device = await register_device(**alert_settings)
    await import_matches(
        build_scheduled_record(kickoffUtc="2022-12-01T12:15:00Z"),
        build_scheduled_record(**OTHER_FIXTURE),
    )

    response = await device.call_api("GET", "/device/kickoff-alerts")

    assert select_fields(response.json()["alerts"], "homeTeamId", "dueAt") == expected_alerts
