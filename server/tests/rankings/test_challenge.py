import pytest

from tests.builders import (
    NOW,
    create_match,
    create_party,
    create_prediction,
    create_totals,
    create_user,
)
from tests.responses import select_fields


async def test_new_player_has_no_rank_before_first_result(player_client):
    response = await player_client.get("/me/challenge")

    assert response.json() == {
        "points": 0,
        "exactHits": 0,
        "resultHits": 0,
        "predictedCount": 0,
        "matchCount": 0,
        "globalRank": None,
        "playerCount": 1,
        "parties": [],
        "invitations": [],
    }


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"status": "scheduled"}, 1),
        ({"status": "scheduled", "kickoff_utc": NOW}, 1),
        ({"status": "postponed"}, 1),
        ({"status": "live"}, 1),
        ({"status": "halftime"}, 1),
        ({"status": "finished"}, 1),
        ({"status": "postponed", "kickoff_utc": NOW}, 0),
        ({"status": "cancelled"}, 0),
        ({"away_team_id": None}, 0),
    ],
)
async def test_predicted_count_and_match_count_include_same_matches(
    player_client, player, session, overrides, expected_count
):
    await create_prediction(session, player, await create_match(session, **overrides), (1, 0))

    challenge = (await player_client.get("/me/challenge")).json()

    assert challenge["predictedCount"] == challenge["matchCount"] == expected_count


async def test_does_not_count_prediction_of_other_player(player_client, session, add_opponent):
    await create_prediction(session, await add_opponent("Ana"), await create_match(session), (1, 0))

    challenge = (await player_client.get("/me/challenge")).json()

    assert (challenge["predictedCount"], challenge["matchCount"]) == (0, 1)


async def test_ranks_player_without_points_last(player_client, add_opponent, publish_ranking):
    await add_opponent("Ana", result_hits=1)
    await add_opponent("Bram", result_hits=1)
    await publish_ranking()

    challenge = (await player_client.get("/me/challenge")).json()

    assert (challenge["globalRank"], challenge["playerCount"]) == (3, 3)


async def test_sign_up_increments_player_count(player_client, client):
    await client.post("/auth/code/request", json={"email": "ana@example.com"})

    await client.post("/auth/code/verify", json={"email": "ana@example.com", "code": "123456"})

    assert (await player_client.get("/me/challenge")).json()["playerCount"] == 2


async def test_account_deletion_decrements_player_count(player_client, session, create_client):
    other_client = await create_client(await create_user(session))

    await other_client.delete("/account")

    assert (await player_client.get("/me/challenge")).json()["playerCount"] == 1


async def test_names_leader_of_party(
    player_client, player, party, session, add_opponent, publish_ranking
):
    await create_totals(session, player, result_hits=2)
    await add_opponent("Lucía", result_hits=5)
    await add_opponent("Daan", result_hits=1)
    await publish_ranking()

    response = await player_client.get("/me/challenge")

    assert response.json()["parties"] == [
        {
            "id": str(party.id),
            "name": "Third Floor",
            "isOwner": True,
            "rank": 2,
            "memberCount": 3,
            "bestOpponentName": "Lucía",
            "bestOpponentPoints": 5,
        }
    ]


async def test_names_runner_up_to_leader(player_client, player, session, add_opponent):
    await create_totals(session, player, result_hits=9)
    await add_opponent("Lucía", result_hits=5)

    response = await player_client.get("/me/challenge")

    assert response.json()["parties"][0]["bestOpponentName"] == "Lucía"


async def test_ranks_each_party_separately(
    player_client, player, session, add_opponent, publish_ranking
):
    await add_opponent("Lucía", result_hits=5)
    await create_party(session, player, name="Solo")
    await publish_ranking()

    response = await player_client.get("/me/challenge")

    assert select_fields(response.json()["parties"], "name", "rank", "bestOpponentName") == [
        ("Solo", 1, None),
        ("Third Floor", 2, "Lucía"),
    ]
