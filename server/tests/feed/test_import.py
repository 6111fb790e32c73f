from datetime import timedelta

import pytest
from sqlalchemy import select

from fanfare.core.services import FeedError
from fanfare.models.tournament import Tournament
from tests.builders import NOW, create_prediction
from tests.feed_builders import (
    OTHER_FIXTURE,
    TEAMS,
    build_finished_record,
    build_goal,
    build_live_record,
    build_scheduled_record,
)
from tests.queries import load_match


async def get_cursor(session):
    return await session.scalar(select(Tournament.cursor))


async def test_unchanged_feed_keeps_cursor(import_matches, session):
    record = build_live_record(1, 1, goals=[build_goal("JPN", 48), build_goal("ESP", 11)])
    await import_matches(record)
    cursor = await get_cursor(session)

    await import_matches(record)

    assert await get_cursor(session) == cursor


async def test_unchanged_feed_updates_snapshot_time(import_matches, session, clock):
    await import_matches(build_scheduled_record())
    clock.advance_time(timedelta(minutes=1))

    await import_matches(build_scheduled_record())

    assert await session.scalar(select(Tournament.feed_updated_at)) == NOW + timedelta(minutes=1)


async def test_edited_goal_replaces_cursor(import_matches, session):
    await import_matches(build_live_record(0, 1, goals=[build_goal("ESP", 11)]))
    cursor = await get_cursor(session)

    await import_matches(build_live_record(0, 1, goals=[build_goal("ESP", 11, scorer="Morata")]))

    assert await get_cursor(session) != cursor


async def test_orders_stoppage_goals_before_second_half(import_matches, session):
    goals = [
        build_goal("JPN", 47),
        build_goal("ESP", 45, stoppageMinute=4),
        build_goal("JPN", 45, stoppageMinute=2),
    ]

    await import_matches(build_live_record(2, 1, goals=goals))

    match = await load_match(session)
    assert [(goal.minute, goal.stoppage_minute) for goal in match.goals] == [
        (45, 2),
        (45, 4),
        (47, None),
    ]


async def test_removes_withdrawn_goal(import_matches, session):
    await import_matches(build_live_record(0, 1, goals=[build_goal("ESP", 11)]))

    await import_matches(build_live_record(0, 0))

    assert (await load_match(session)).goals == []


async def test_keeps_match_missing_from_feed(import_matches, session):
    await import_matches(build_scheduled_record())

    await import_matches(build_scheduled_record(**OTHER_FIXTURE))

    assert (await load_match(session)).status == "scheduled"


async def test_keeps_stored_sides_when_feed_swaps_them(import_matches, session):
    await import_matches(build_scheduled_record(homeTeam="JPN", awayTeam="ESP"))

    await import_matches(build_finished_record(1, 2, homeTeam="ESP", awayTeam="JPN"))

    match = await load_match(session)
    assert (match.home_team_id, match.home_score, match.away_score) == ("JPN", 2, 1)


async def test_swaps_shootout_score_with_sides(import_matches, session):
    await import_matches(build_scheduled_record(homeTeam="JPN", awayTeam="ESP"))
    swapped_record = build_finished_record(1, 1, homeTeam="ESP", awayTeam="JPN")

    await import_matches(swapped_record | {"homeShootoutScore": 2, "awayShootoutScore": 4})

    match = await load_match(session)
    assert (match.home_shootout_score, match.away_shootout_score) == (4, 2)


async def test_replaces_team_of_match_without_predictions(import_matches, session):
    await import_matches(build_scheduled_record())

    await import_matches(build_scheduled_record(awayTeam="GER"))

    assert (await load_match(session)).away_team_id == "GER"


async def test_accepts_replacement_listed_before_cancelled_match(import_matches):
    await import_matches(build_scheduled_record())

    problems = await import_matches(
        build_scheduled_record(providerId="43b"), build_scheduled_record(status="cancelled")
    )

    assert problems == []


async def test_rescheduled_match_keeps_predictions(import_matches, session, player, player_client):
    await import_matches(build_scheduled_record())
    await create_prediction(session, player, await load_match(session), (2, 1))
    predictions = (await player_client.get("/predictions")).json()

    await import_matches(build_scheduled_record(status="postponed"))
    await import_matches(build_scheduled_record(kickoffUtc="2022-12-05T19:00:00Z"))

    assert (await player_client.get("/predictions")).json() == predictions


async def test_rescheduled_match_reopens(import_matches, session, player_client):
    await import_matches(
        build_scheduled_record(status="postponed", kickoffUtc="2022-11-30T19:00:00Z")
    )
    await import_matches(build_scheduled_record(kickoffUtc="2022-12-05T22:00:00+03:00"))
    match = await load_match(session)

    response = await player_client.put(
        f"/predictions/{match.id}", json={"homeGoals": 0, "awayGoals": 0}
    )

    assert response.status_code == 200


async def test_refuses_feed_of_another_tournament(import_matches):
    await import_matches()

    with pytest.raises(FeedError, match="'euro-2024' but the database holds 'world-cup-2022'"):
        await import_matches(
            tournament={"id": "euro-2024", "name": "Euro", "tieBreak": "headToHead"}
        )


async def test_refuses_feed_with_duplicate_team(import_matches):
    with pytest.raises(FeedError, match="shortCode='JPN' occurs 2 times"):
        await import_matches(teams=TEAMS + TEAMS[:1])
