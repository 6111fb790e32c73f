"""Stored totals and ranks equal a plain recomputation after any sequence of changes."""

from datetime import timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.databases import delete_all_rows
from fanfare.accounts.service import delete_account
from fanfare.rankings.leaderboards import get_global_leaderboard
from tests.builders import NOW, create_prediction, create_user
from tests.feed_builders import build_live_record, build_scheduled_record
from tests.queries import load_match

PLAYER_COUNT = 5
FIXTURES = [
    {"providerId": "0", "homeTeam": "JPN", "awayTeam": "ESP"},
    {"providerId": "1", "homeTeam": "CRC", "awayTeam": "GER"},
    {"providerId": "2", "homeTeam": "GER", "awayTeam": "JPN"},
]

scores = st.tuples(st.integers(0, 2), st.integers(0, 2))
match_indexes = st.integers(0, len(FIXTURES) - 1)
prediction_sets = st.lists(
    st.dictionaries(match_indexes, scores), min_size=PLAYER_COUNT, max_size=PLAYER_COUNT
)
match_steps = st.tuples(
    st.sampled_from(["finished", "finished", "live", "cancelled"]), match_indexes, scores
)
deletion_steps = st.tuples(st.just("deleted"), st.integers(1, PLAYER_COUNT - 1), st.none())


def get_outcome(score):
    return (score[0] > score[1]) - (score[0] < score[1])


def compute_totals(predictions, results):
    pairs = [
        (predictions[index], result) for index, result in results.items() if index in predictions
    ]
    exact_hits = sum(predicted == result for predicted, result in pairs)
    result_hits = (
        sum(get_outcome(predicted) == get_outcome(result) for predicted, result in pairs)
        - exact_hits
    )
    return 3 * exact_hits + result_hits, exact_hits, result_hits


def compute_rows(predictions_by_user, results):
    """Return (user id, rank, points, exact hits, result hits), best first."""
    totals = {
        user_id: compute_totals(values, results) for user_id, values in predictions_by_user.items()
    }
    return [
        (user_id, 1 + sum(other > total for other in totals.values()) if results else None, *total)
        for user_id, total in sorted(totals.items(), key=lambda item: item[1], reverse=True)
    ]


def convert_row(row):
    return row.user_id, row.rank, row.points, row.exact_hits, row.result_hits


async def create_players(session, prediction_sets):
    predictions_by_user = {}
    for player_index, predictions in enumerate(prediction_sets):
        user = await create_user(session, created_at=NOW + timedelta(seconds=player_index))
        for match_index, score in predictions.items():
            await create_prediction(
                session, user, await load_match(session, str(match_index)), score
            )
        predictions_by_user[user.id] = predictions
    return predictions_by_user


@settings(max_examples=60, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    prediction_sets=prediction_sets,
    steps=st.lists(match_steps | deletion_steps, min_size=1, max_size=10),
)
async def test_stored_ranking_equals_recomputation(
    session_factory, import_matches, prediction_sets, steps
):
    async with session_factory.begin() as session:
        await delete_all_rows(session)
    await import_matches(*(build_scheduled_record(**fixture) for fixture in FIXTURES))
    async with session_factory() as session:
        predictions_by_user = await create_players(session, prediction_sets)
    user_ids = list(predictions_by_user)
    results = {}

    for action, index, score in steps:
        if action != "deleted":
            await import_matches(build_live_record(*score, status=action, **FIXTURES[index]))
            results[index] = score
            if action != "finished":
                del results[index]
        elif predictions_by_user.pop(user_ids[index], None) is not None:
            async with session_factory.begin() as session:
                await delete_account(session, user_ids[index])

    expected_rows = compute_rows(predictions_by_user, results)
    async with session_factory() as session:
        leaderboards = [await get_global_leaderboard(session, row[0]) for row in expected_rows]
    assert [convert_row(row) for row in leaderboards[0].rows] == expected_rows
    assert [convert_row(leaderboard.own_row) for leaderboard in leaderboards] == expected_rows
