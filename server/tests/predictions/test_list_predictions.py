import pytest

from tests.builders import create_match, create_prediction, create_started_match, create_user


async def test_lists_only_predictions_of_caller(player_client, player, session):
    match = await create_match(session)
    await create_prediction(session, player, match, (2, 1))
    await create_prediction(session, await create_user(session), match, (0, 4))

    response = await player_client.get("/predictions")

    assert [row["userId"] for row in response.json()["predictions"]] == [str(player.id)]


@pytest.mark.parametrize(
    ("status", "score", "predicted_score", "expected_points"),
    [
        ("live", (2, 1), (2, 1), 3),
        ("live", (3, 1), (1, 0), 1),
        ("live", (0, 2), (1, 4), 1),
        ("live", (1, 1), (0, 0), 1),
        ("live", (1, 1), (1, 0), 0),
        ("live", (2, 1), (1, 2), 0),
        ("halftime", (0, 0), (0, 0), 3),
        ("finished", (2, 1), (2, 1), None),
        ("scheduled", (None, None), (0, 0), None),
    ],
)
async def test_reports_live_points_during_play(
    player_client, player, session, status, score, predicted_score, expected_points
):
    match = await create_started_match(session, status, score)
    await create_prediction(session, player, match, predicted_score)

    response = await player_client.get("/predictions")

    assert response.json()["predictions"][0]["livePoints"] == expected_points
