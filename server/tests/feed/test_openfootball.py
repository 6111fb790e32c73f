import json
from zoneinfo import ZoneInfo

import pytest

from fanfare.core.services import FeedError
from fanfare.feed.openfootball.converter import convert_tournament
from fanfare.feed.openfootball.fields import parse_stage, parse_team
from tests.responses import select_fields

QATAR = ZoneInfo("Asia/Qatar")


def build_source(**overrides):
    defaults = {
        "round": "Matchday 12",
        "date": "2022-11-30",
        "time": "22:00",
        "team1": "Japan",
        "team2": "Spain",
        "group": "Group E",
        "ground": "Al Rayyan",
    }
    return defaults | overrides


def convert_sources(*sources, time_zone=QATAR, encoding="utf-8"):
    text = json.dumps({"name": "World Cup 2022", "matches": sources}, indent=1).replace(
        "\n", "\r\n"
    )
    return convert_tournament(text.encode(encoding), "goalDifference", time_zone)


def convert_match(**overrides):
    return convert_sources(build_source(**overrides))["matches"][0]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_converts_fixture(encoding):
    feed = convert_sources(build_source(), encoding=encoding)

    assert feed == {
        "tournament": {
            "id": "world-cup-2022",
            "name": "World Cup 2022",
            "tieBreak": "goalDifference",
        },
        "teams": [
            {"shortCode": "ESP", "name": "Spain", "groupCode": "E"},
            {"shortCode": "JPN", "name": "Japan", "groupCode": "E"},
        ],
        "matches": [
            {
                "providerId": "E-ESP-JPN",
                "stage": "group",
                "groupCode": "E",
                "homeTeam": "JPN",
                "awayTeam": "ESP",
                "kickoffUtc": "2022-11-30T19:00:00Z",
                "venue": "Al Rayyan",
                "status": "scheduled",
            }
        ],
    }


async def test_output_imports_without_problems(import_matches):
    feed = convert_sources(build_source(score=[1, 0], goals1=[{"name": "Doan", "minute": "48"}]))

    problems = await import_matches(**feed)

    assert problems == []


def test_offset_in_time_overrides_time_zone():
    assert convert_match(time="20:00 UTC-6")["kickoffUtc"] == "2022-12-01T02:00:00Z"


@pytest.mark.parametrize(
    ("score", "expected_fields"),
    [
        ([0, 2], {"status": "finished", "homeScore": 0, "awayScore": 2}),
        ({"ft": [2, 1], "ht": [9, 9]}, {"homeScore": 2, "awayScore": 1}),
        ({"ft": [1, 1], "et": [2, 1]}, {"homeScore": 2, "awayScore": 1, "hasExtraTime": True}),
        (
            {"et": [3, 3], "p": [4, 2]},
            {"homeScore": 3, "homeShootoutScore": 4, "awayShootoutScore": 2},
        ),
        ({"ht": [1, 0]}, {"status": "scheduled"}),
    ],
)
def test_converts_score(score, expected_fields):
    assert expected_fields.items() <= convert_match(score=score).items()


@pytest.mark.parametrize(
    ("goal", "expected_fields"),
    [
        ({"minute": "90+4"}, {"minute": 90, "stoppageMinute": 4}),
        ({"minute": 45, "offset": 2}, {"minute": 45, "stoppageMinute": 2}),
        ({"minute": "16", "penalty": True}, {"minute": 16, "isPenalty": True}),
        (
            {"minute": 5, "owngoal": True, "name": "Pedri"},
            {"minute": 5, "ownGoal": True, "scorer": "Pedri"},
        ),
    ],
)
def test_converts_goal(goal, expected_fields):
    match = convert_match(score=[1, 0], goals1=[goal])

    assert match["goals"] == [{"providerId": "JPN-1", "team": "JPN", **expected_fields}]


def test_minute_above_90_does_not_imply_extra_time():
    assert "hasExtraTime" not in convert_match(score=[1, 0], goals1=[{"minute": 94}])


def test_numbers_goals_per_team_in_time_order():
    match = convert_match(
        score=[2, 1], goals1=[{"minute": 51}, {"minute": 48}], goals2=[{"minute": 11}]
    )

    assert select_fields(match["goals"], "providerId", "minute") == [
        ("ESP-1", 11),
        ("JPN-1", 48),
        ("JPN-2", 51),
    ]


@pytest.mark.parametrize(
    ("round_name", "expected_stage"),
    [
        ("Round of 32", "r32"),
        ("Round of 16", "r16"),
        ("Quarter-finals", "qf"),
        ("Quarterfinals", "qf"),
        ("Quarter-final", "qf"),
        ("Semifinals", "sf"),
        ("Match for third place", "third"),
        ("Third-place play-off", "third"),
        ("FINAL ", "final"),
    ],
)
def test_recognizes_round(round_name, expected_stage):
    assert parse_stage(round_name) == expected_stage


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        ("USA", "USA"),
        ("Korea Republic", "KOR"),
        ("Côte d’Ivoire", "CIV"),
        ("curacao", "CUW"),
        ("Bosnia & Herzegovina", "BIH"),
    ],
)
def test_resolves_team_spelling(name, expected_code):
    assert parse_team(name) == expected_code


@pytest.mark.parametrize(
    "name", ["1A", "3A/B/C/D/F", "W73", "L101", "Runner-up Group B", "UEFA Path D winner"]
)
def test_treats_placeholder_as_undecided(name):
    assert parse_team(name) is None


@pytest.mark.parametrize(
    ("overrides", "expected_id"),
    [
        ({"team1": "Spain", "team2": "Japan", "date": "2022-12-24", "num": 43}, "E-ESP-JPN"),
        ({"round": "Final", "num": 104}, "final"),
        ({"round": "Match for third place", "num": 103}, "third"),
        ({"round": "Round of 32", "num": 73}, "r32-73"),
        ({"round": "Round of 16"}, "r16-1"),
    ],
)
def test_derives_stable_id(overrides, expected_id):
    assert convert_match(**overrides)["providerId"] == expected_id


def test_omits_group_match_with_undecided_team():
    assert convert_sources(build_source(team2="UEFA Path D winner"))["matches"] == []


def test_links_bracket_by_placeholder():
    feed = convert_sources(
        build_source(round="Semi-final", num=101, team1="W97", team2="W98"),
        build_source(round="Match for third place", date="2022-12-17", team1="L101", team2="L102"),
        build_source(round="Final", date="2022-12-18", team1="W101", team2="W102"),
    )

    assert feed["matches"][0]["nextMatchProviderId"] == "final"


def test_links_bracket_by_next_match_of_winner():
    feed = convert_sources(
        build_source(round="Round of 16", team2="Croatia", score={"et": [1, 1], "p": [1, 3]}),
        build_source(round="Quarter-finals", date="2022-12-09", team1="England", team2="France"),
        build_source(round="Quarter-finals", date="2022-12-10", team1="Croatia", team2="Brazil"),
    )

    assert feed["matches"][0]["nextMatchProviderId"] == "qf-2"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"team1": "Atlantis"}, "unknown team 'Atlantis'"),
        ({"round": "Repechage"}, "unknown round 'Repechage'"),
        ({"time": None}, "matches.0.time=None"),
        ({"time": "7 pm"}, "found '7 pm'"),
        ({"date": "01/02/2022"}, "matches.0.date='01/02/2022'"),
        ({"goals1": [{"minute": "late"}]}, "found 'late'"),
        ({"score": [-1, 0]}, "homeScore=-1"),
    ],
)
def test_names_cause_of_refusal(overrides, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        convert_match(**overrides)


def test_refuses_time_without_offset_or_time_zone():
    with pytest.raises(FeedError, match="'22:00' has no UTC offset; pass --time-zone"):
        convert_sources(build_source(), time_zone=None)
