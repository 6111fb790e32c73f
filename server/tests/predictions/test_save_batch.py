import asyncio
from uuid import uuid4

from tests.builders import NOW, create_match
from tests.responses import count_statuses


def build_edit(match_id, **overrides):
    return {"matchId": str(match_id), "homeGoals": 2, "awayGoals": 1} | overrides


async def post_batch(client, edits):
    return await client.post("/predictions/batch", json={"predictions": edits})


async def test_saves_open_match_beside_closed_match(player_client, session):
    open_match = await create_match(session)
    closed_match = await create_match(session, kickoff_utc=NOW)

    response = await post_batch(
        player_client, [build_edit(closed_match.id), build_edit(open_match.id)]
    )

    assert [row["matchId"] for row in response.json()["savedPredictions"]] == [str(open_match.id)]


async def test_reports_reason_per_rejected_match(player_client, session):
    closed_match = await create_match(session, kickoff_utc=NOW)
    unknown_id = uuid4()

    response = await post_batch(
        player_client, [build_edit(closed_match.id), build_edit(unknown_id)]
    )

    assert response.json()["rejected"] == [
        {"matchId": str(closed_match.id), "code": "predictions_closed"},
        {"matchId": str(unknown_id), "code": "match_not_found"},
    ]


async def test_keeps_latest_of_several_edits_of_one_match(player_client, session):
    match = await create_match(session)
    edits = [
        build_edit(match.id, homeGoals=5, editedAt="2022-12-01T11:30:00Z"),
        build_edit(match.id, homeGoals=4, editedAt="2022-12-01T11:00:00Z"),
    ]

    response = await post_batch(player_client, edits)

    assert [row["homeGoals"] for row in response.json()["savedPredictions"]] == [5]


async def test_accepts_empty_batch(player_client):
    response = await post_batch(player_client, [])

    assert response.json() == {"savedPredictions": [], "rejected": []}


async def test_rejects_batch_over_200_edits(player_client):
    response = await post_batch(player_client, [build_edit(uuid4()) for _ in range(201)])

    assert response.status_code == 422


async def test_saves_concurrent_batches_in_opposite_order(player_client, session):
    edits = [build_edit((await create_match(session)).id) for _ in range(20)]

    responses = await asyncio.gather(
        *(post_batch(player_client, batch) for batch in [edits, edits[::-1]] * 5)
    )

    assert count_statuses(responses) == {200: 10}
