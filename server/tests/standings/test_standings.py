from datetime import timedelta

import pytest

from dev.replay import FINAL_FEED
from tests.feed_builders import (
    TEAMS,
    TOURNAMENT,
    build_finished_record,
    build_live_record,
    build_scheduled_record,
)
from tests.responses import select_fields


async def get_standings(client):
    return (await client.get("/standings")).json()["standings"]


async def test_is_empty_before_first_import(client):
    standings = await get_standings(client)

    assert standings == []


async def test_counts_finished_match(client, import_matches):
    await import_matches(build_finished_record(2, 1))

    assert (await get_standings(client))[0] == {
        "groupCode": "E",
        "teamId": "JPN",
        "played": 1,
        "won": 1,
        "drawn": 0,
        "lost": 0,
        "goalsFor": 2,
        "goalsAgainst": 1,
        "points": 3,
        "position": 1,
        "isQualified": False,
    }


@pytest.mark.parametrize(
    "record",
    [build_scheduled_record(), build_live_record(1, 0), build_finished_record(1, 0, stage="final")],
)
async def test_ignores_unfinished_or_knockout_match(client, import_matches, record):
    await import_matches(record)

    assert [row["played"] for row in await get_standings(client)] == [0, 0, 0, 0]


async def test_marks_team_that_appears_in_knockout_match(client, import_matches):
    await import_matches(build_scheduled_record(stage="r16", groupCode=None, awayTeam=None))

    assert [row["teamId"] for row in await get_standings(client) if row["isQualified"]] == ["JPN"]


@pytest.mark.parametrize(
    ("tie_break", "expected_order"),
    [
        ("goalDifference", ["ESP", "JPN", "GER", "CRC"]),
        ("headToHead", ["JPN", "ESP", "GER", "CRC"]),
    ],
)
async def test_applies_tie_break_of_feed(client, import_matches, tie_break, expected_order):
    await import_matches(
        build_finished_record(2, 1, homeTeam="JPN", awayTeam="ESP"),
        build_finished_record(7, 0, homeTeam="ESP", awayTeam="CRC", providerId="44"),
        tournament=TOURNAMENT | {"tieBreak": tie_break},
    )

    standings = await get_standings(client)

    assert [row["teamId"] for row in standings] == expected_order


async def test_applies_tie_break_ranks_of_feed(client, import_matches):
    ranks = {"JPN": 3, "ESP": 1, "CRC": 4, "GER": 2}
    teams = [team | {"tieBreakRank": ranks[team["shortCode"]]} for team in TEAMS]
    await import_matches(teams=teams)

    standings = await get_standings(client)

    assert [row["teamId"] for row in standings] == ["ESP", "GER", "JPN", "CRC"]


async def test_orders_group_h_of_2022(client, import_matches, clock):
    clock.advance_time(timedelta(days=30))
    await import_matches(**FINAL_FEED)

    group_h = (await get_standings(client))[-4:]

    assert select_fields(group_h, "teamId", "points") == [
        ("POR", 6),
        ("KOR", 4),
        ("URU", 4),
        ("GHA", 3),
    ]
