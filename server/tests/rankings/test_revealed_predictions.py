import asyncio

import pytest
from sqlalchemy import delete

from fanfare.models.prediction import Prediction
from tests.builders import (
    NOW,
    create_match,
    create_party,
    create_prediction,
    create_started_match,
    create_user,
)
from tests.responses import count_statuses, get_error, select_fields


@pytest.fixture
async def live_match(session):
    return await create_started_match(session, "live", (2, 1))


async def get_outcome_counts(client, match):
    return (await client.get(f"/matches/{match.id}/predictions")).json()["outcomeCounts"]


@pytest.mark.parametrize("status", ["scheduled", "postponed", "cancelled"])
async def test_hides_predictions_of_unstarted_match_past_kickoff(player_client, session, status):
    match = await create_match(session, status=status, kickoff_utc=NOW)

    response = await player_client.get(f"/matches/{match.id}/predictions")

    assert get_error(response) == (409, "predictions_hidden")


async def test_counts_outcomes_of_all_players(player_client, session, live_match):
    for score in [(1, 0), (3, 2), (4, 0), (1, 1), (0, 1), (0, 2)]:
        await create_prediction(session, await create_user(session), live_match, score)

    outcome_counts = await get_outcome_counts(player_client, live_match)

    assert outcome_counts == {"home": 3, "draw": 1, "away": 2}


async def test_counts_outcomes_once_per_match(player_client, player, session, live_match):
    await create_prediction(session, player, live_match, (1, 0))
    await get_outcome_counts(player_client, live_match)
    await session.execute(delete(Prediction))
    await session.commit()

    outcome_counts = await get_outcome_counts(player_client, live_match)

    assert outcome_counts == {"home": 1, "draw": 0, "away": 0}


async def test_concurrent_first_requests_succeed(player_client, live_match):
    requests = (player_client.get(f"/matches/{live_match.id}/predictions") for _ in range(10))

    responses = await asyncio.gather(*requests)

    assert count_statuses(responses) == {200: 10}


async def test_deleted_account_is_subtracted_from_outcome_counts(
    player_client, session, create_client, live_match
):
    other_player = await create_user(session)
    await create_prediction(session, other_player, live_match, (1, 1))
    await get_outcome_counts(player_client, live_match)

    await (await create_client(other_player)).delete("/account")

    assert await get_outcome_counts(player_client, live_match) == {"home": 0, "draw": 0, "away": 0}


async def test_lists_members_by_points_at_current_score(
    player_client, session, add_opponent, live_match
):
    await create_prediction(session, await add_opponent("Ana"), live_match, (0, 2))
    await create_prediction(session, await add_opponent("Bram"), live_match, (2, 1))

    [party] = (await player_client.get(f"/matches/{live_match.id}/predictions")).json()["parties"]

    assert select_fields(
        party["members"], "displayName", "homeGoals", "awayGoals", "livePoints"
    ) == [
        ("Bram", 2, 1, 3),
        ("Ana", 0, 2, 0),
        ("Robin", None, None, None),
    ]


async def test_lists_only_parties_of_caller(player_client, player, session, party, live_match):
    await create_party(session, player, name="Family")
    await create_party(session, await create_user(session), name="Book Club")

    response = await player_client.get(f"/matches/{live_match.id}/predictions")

    assert [row["name"] for row in response.json()["parties"]] == ["Family", "Third Floor"]


async def test_member_history_has_finished_matches_only(
    player_client, session, party, add_opponent, live_match
):
    member = await add_opponent("Ana")
    finished_match = await create_started_match(session, "finished", (1, 0))
    for match in (finished_match, live_match, await create_match(session)):
        await create_prediction(session, member, match, (1, 0))

    response = await player_client.get(f"/parties/{party.id}/members/{member.id}/predictions")

    assert [row["matchId"] for row in response.json()["predictions"]] == [str(finished_match.id)]


async def test_member_history_refuses_player_outside_party(player_client, session, party):
    non_member = await create_user(session)

    response = await player_client.get(f"/parties/{party.id}/members/{non_member.id}/predictions")

    assert get_error(response) == (404, "member_not_found")
