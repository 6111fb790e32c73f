from datetime import timedelta
from uuid import uuid4

import pytest

from tests.builders import NOW, create_match, create_prediction

SCORE_2_1 = {"homeGoals": 2, "awayGoals": 1}


async def test_returns_stored_prediction(player_client, player, session):
    match = await create_match(session)

    response = await player_client.put(f"/predictions/{match.id}", json=SCORE_2_1)

    assert response.json() == {
        "id": response.json()["id"],
        "userId": str(player.id),
        "matchId": str(match.id),
        "homeGoals": 2,
        "awayGoals": 1,
        "points": None,
        "livePoints": None,
        "updatedAt": "2022-12-01T12:00:00Z",
    }


async def test_replaces_earlier_prediction(player_client, player, session):
    match = await create_match(session)
    prediction = await create_prediction(session, player, match, (0, 0))

    await player_client.put(f"/predictions/{match.id}", json=SCORE_2_1)

    await session.refresh(prediction)
    assert (prediction.home_goals, prediction.away_goals) == (2, 1)


async def test_keeps_prediction_edited_later_than_request(player_client, player, session):
    match = await create_match(session)
    await create_prediction(session, player, match, (0, 3), edited_at=NOW)

    response = await player_client.put(
        f"/predictions/{match.id}", json=SCORE_2_1 | {"editedAt": "2022-12-01T11:59:59Z"}
    )

    assert (response.json()["homeGoals"], response.json()["awayGoals"]) == (0, 3)


async def test_caps_edit_time_at_server_time(player_client, session, clock):
    match = await create_match(session)
    future_edit = {"homeGoals": 0, "awayGoals": 3, "editedAt": "2030-01-01T00:00:00Z"}
    await player_client.put(f"/predictions/{match.id}", json=future_edit)
    clock.advance_time(timedelta(seconds=1))

    response = await player_client.put(f"/predictions/{match.id}", json=SCORE_2_1)

    assert (response.json()["homeGoals"], response.json()["awayGoals"]) == (2, 1)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("homeGoals", -1),
        ("homeGoals", 21),
        ("homeGoals", 10**30),
        ("homeGoals", 1.5),
        ("homeGoals", True),
        ("awayGoals", None),
        ("editedAt", "2022-12-01T12:00:00"),
        ("editedAt", "0001-01-01T00:00:00+14:00"),
        ("points", 3),
    ],
)
async def test_names_invalid_field(player_client, session, field, value):
    match = await create_match(session)

    response = await player_client.put(f"/predictions/{match.id}", json=SCORE_2_1 | {field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}: ")


@pytest.mark.parametrize("match_id", [uuid4(), "malformed"], ids=["unknown", "malformed"])
async def test_rejects_match_id_that_does_not_exist(player_client, match_id):
    response = await player_client.put(f"/predictions/{match_id}", json=SCORE_2_1)

    assert response.status_code == 404
