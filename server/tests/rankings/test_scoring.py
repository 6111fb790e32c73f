import asyncio

import pytest
from sqlalchemy import text, update

from fanfare.models.match import Match
from tests.builders import create_prediction
from tests.feed_builders import (
    build_finished_record,
    build_live_record,
    build_scheduled_record,
)
from tests.queries import load_match
from tests.waiting import wait_until_blocked


@pytest.fixture
async def predict_score(import_matches, session, player):
    await import_matches(build_scheduled_record())
    match = await load_match(session)
    return lambda *score: create_prediction(session, player, match, score)


async def get_points(client):
    return (await client.get("/predictions")).json()["predictions"][0]["points"]


async def get_totals(client):
    challenge = (await client.get("/me/challenge")).json()
    return {key: challenge[key] for key in ("points", "exactHits", "resultHits")}


async def store_unscored_result(session, home_score, away_score):
    await session.execute(
        update(Match).values(status="finished", home_score=home_score, away_score=away_score)
    )
    await session.commit()


@pytest.mark.parametrize(
    ("predicted_score", "expected_totals"),
    [
        ((2, 1), {"points": 3, "exactHits": 1, "resultHits": 0}),
        ((1, 0), {"points": 1, "exactHits": 0, "resultHits": 1}),
        ((1, 1), {"points": 0, "exactHits": 0, "resultHits": 0}),
        ((1, 2), {"points": 0, "exactHits": 0, "resultHits": 0}),
    ],
)
async def test_adds_result_to_totals(
    predict_score, import_matches, player_client, predicted_score, expected_totals
):
    await predict_score(*predicted_score)

    await import_matches(build_finished_record(2, 1))

    assert await get_totals(player_client) == expected_totals


@pytest.mark.parametrize(
    ("predicted_score", "expected_points"), [((3, 3), 3), ((2, 2), 1), ((2, 1), 0), ((7, 5), 0)]
)
async def test_scores_match_decided_by_shootout_as_draw(
    predict_score, import_matches, player_client, predicted_score, expected_points
):
    await predict_score(*predicted_score)

    await import_matches(
        build_finished_record(3, 3, hasExtraTime=True, homeShootoutScore=4, awayShootoutScore=2)
    )

    assert await get_points(player_client) == expected_points


@pytest.mark.parametrize(
    "record", [build_scheduled_record(), build_live_record(0, 0)], ids=["scheduled", "live"]
)
async def test_awards_no_points_before_full_time(
    predict_score, import_matches, player_client, record
):
    await predict_score(0, 0)

    await import_matches(record)

    assert await get_points(player_client) is None


async def test_defers_points_until_finished_match_has_score(
    predict_score, import_matches, player_client
):
    await predict_score(2, 0)

    points_after_each_import = []
    for record in (build_finished_record(None, None), build_finished_record(2, 0)):
        await import_matches(record)
        points_after_each_import.append(await get_points(player_client))

    assert points_after_each_import == [None, 3]


async def test_correction_replaces_points(predict_score, import_matches, player_client):
    await predict_score(2, 1)
    await import_matches(build_finished_record(2, 1))

    await import_matches(build_finished_record(3, 1))

    assert await get_totals(player_client) == {"points": 1, "exactHits": 0, "resultHits": 1}


async def test_leaving_finished_clears_points(predict_score, import_matches, player_client):
    await predict_score(2, 1)
    await import_matches(build_finished_record(2, 1))

    await import_matches(build_live_record(2, 1))

    assert await get_points(player_client) is None


async def test_cancelled_match_earns_zero(predict_score, import_matches, player_client):
    await predict_score(2, 1)
    await import_matches(build_finished_record(2, 1))

    await import_matches(build_finished_record(2, 1, status="cancelled"))

    assert await get_points(player_client) == 0


async def test_concurrent_workers_add_points_once(predict_score, worker, session, player_client):
    await predict_score(2, 1)
    await store_unscored_result(session, 2, 1)

    await asyncio.gather(*(worker.score_matches() for _ in range(4)))

    assert (await get_totals(player_client))["points"] == 3


async def test_scores_correction_imported_during_scoring(
    predict_score, worker, session, session_factory, player_client
):
    await predict_score(2, 1)
    await store_unscored_result(session, 2, 1)
    async with session_factory.begin() as blocking_session:
        await blocking_session.execute(text("LOCK score_totals"))
        first_run = asyncio.create_task(worker.score_matches())
        await wait_until_blocked(session_factory)
        await store_unscored_result(session, 3, 1)
    await first_run

    await worker.score_matches()

    assert await get_totals(player_client) == {"points": 1, "exactHits": 0, "resultHits": 1}
