import json
from datetime import UTC, datetime, timedelta

import pytest

from dev.replay import build_feed
from dev.replay_feed import ReplayFeed, advance_replay, compute_initial_shift


def get_matches(tournament_time):
    feed = build_feed(datetime.fromisoformat(tournament_time), timedelta(0))
    return {match["providerId"]: match for match in feed["matches"]}


@pytest.mark.parametrize("minute", [0, 1, 2, 17, 31, 32, 59])
def test_starts_in_second_half_of_two_matches(minute):
    now = datetime(2027, 1, 9, 17, minute, 59, tzinfo=UTC)

    matches = build_feed(now, compute_initial_shift(now))["matches"]

    assert [
        (match["providerId"], match["minute"] > 45)
        for match in matches
        if match["status"] == "live"
    ] == [
        ("E-CRC-GER", True),
        ("E-ESP-JPN", True),
    ]


@pytest.mark.parametrize(
    ("time", "expected_state"),
    [
        ("18:59", ("scheduled", None, None)),
        ("19:09", ("live", 0, 0)),
        ("19:10", ("live", 0, 1)),
        ("19:50", ("halftime", 0, 1)),
        ("20:07", ("live", 2, 1)),
        ("20:49", ("finished", 2, 1)),
    ],
)
def test_reveals_score_in_real_time(time, expected_state):
    match = get_matches(f"2022-12-01T{time}Z")["E-ESP-JPN"]

    assert (match["status"], match["homeScore"], match["awayScore"]) == expected_state


@pytest.mark.parametrize(
    ("date", "expected_teams"),
    [("2022-12-13", (None, None)), ("2022-12-14", ("ARG", None)), ("2022-12-15", ("ARG", "FRA"))],
)
def test_reveals_finalists_after_their_semi_finals(date, expected_teams):
    final = get_matches(f"{date}T12:00Z")["final"]

    assert (final["homeTeam"], final["awayTeam"]) == expected_teams


def test_ends_with_64_matches_and_172_goals():
    matches = get_matches("2023-01-01T00:00Z").values()

    assert (len(matches), sum(len(match["goals"]) for match in matches)) == (64, 172)


async def test_snapshots_17_hours_apart_import_without_problems(import_matches, clock):
    problems = []
    for advanced_hours in range(0, 450, 17):
        problems += await import_matches(
            **build_feed(clock.now(), timedelta(hours=-advanced_hours))
        )

    assert problems == []


async def read_kickoffs(score_feed):
    matches = json.loads((await score_feed.read_snapshot()).content)["matches"]
    return [datetime.fromisoformat(match["kickoffUtc"]) for match in matches]


async def test_advancing_by_45_minutes_moves_every_kickoff_earlier(dev_session_factory, clock):
    score_feed = ReplayFeed(dev_session_factory, clock)
    initial_kickoffs = await read_kickoffs(score_feed)

    async with dev_session_factory.begin() as session:
        await advance_replay(session, timedelta(minutes=45))

    kickoff_pairs = zip(initial_kickoffs, await read_kickoffs(score_feed), strict=True)
    assert {initial - current for initial, current in kickoff_pairs} == {timedelta(minutes=45)}
