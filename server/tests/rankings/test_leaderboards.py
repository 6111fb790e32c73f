import pytest

from tests.builders import create_prediction, create_started_match, create_totals, create_user
from tests.responses import select_fields


@pytest.fixture
def get_party_rows(player_client, party):
    async def get_party_rows(*field_names):
        response = await player_client.get(f"/parties/{party.id}/leaderboard")
        return select_fields(response.json()["rows"], "displayName", *field_names)

    return get_party_rows


async def test_has_no_rank_before_first_result(get_party_rows):
    rows = await get_party_rows("rank", "liveRank")

    assert rows == [("Robin", None, None)]


async def test_exact_hits_decide_between_equal_points(
    get_party_rows, add_opponent, publish_ranking
):
    await add_opponent("Ana", result_hits=3)
    await add_opponent("Bram", exact_hits=1, minutes_later=2)
    await publish_ranking()

    rows = await get_party_rows("rank")

    assert rows == [("Bram", 1), ("Ana", 2), ("Robin", 3)]


async def test_tied_members_share_rank_in_joining_order(
    get_party_rows, add_opponent, publish_ranking
):
    await add_opponent("Eva", result_hits=2)
    # They join in reverse name order, which is also reverse sign-up order.
    for minutes_later, name in enumerate(["Ana", "Bram", "Cleo", "Daan"], start=2):
        await add_opponent(name, result_hits=1, minutes_later=minutes_later)
    await publish_ranking()

    rows = await get_party_rows("rank")

    assert rows == [("Eva", 1), ("Daan", 2), ("Cleo", 2), ("Bram", 2), ("Ana", 2), ("Robin", 6)]


async def test_omits_players_outside_party(get_party_rows, session, publish_ranking):
    await create_totals(session, await create_user(session), exact_hits=9)
    await publish_ranking()

    rows = await get_party_rows("rank")

    assert rows == [("Robin", 1)]


async def test_live_rank_adds_all_matches_in_play(
    get_party_rows, add_opponent, publish_ranking, session, player
):
    await add_opponent("Ana", result_hits=4)
    await publish_ranking()
    await create_prediction(
        session, player, await create_started_match(session, "live", (2, 1)), (2, 1)
    )
    await create_prediction(
        session, player, await create_started_match(session, "halftime", (0, 0)), (1, 1)
    )

    rows = await get_party_rows("points", "rank", "livePoints", "liveRank")

    assert rows == [
        ("Ana", 4, 1, 0, 2),
        ("Robin", 0, 2, 4, 1),
    ]


@pytest.mark.parametrize("status", ["scheduled", "postponed"])
async def test_unstarted_match_adds_no_live_points(get_party_rows, session, player, status):
    await create_prediction(
        session, player, await create_started_match(session, status, (0, 0)), (0, 0)
    )

    rows = await get_party_rows("livePoints")

    assert rows == [("Robin", 0)]


async def test_global_ranking_includes_player_who_signed_up_after_scoring(
    player_client, add_opponent, publish_ranking
):
    await add_opponent("Ana", result_hits=1)
    await publish_ranking()
    await add_opponent("Bram", minutes_later=2)

    rows = (await player_client.get("/leaderboard")).json()["rows"]

    assert select_fields(rows, "displayName", "rank") == [("Ana", 1), ("Robin", 2), ("Bram", 2)]


@pytest.fixture
async def large_ranking(add_opponent, publish_ranking):
    """101 players tied on one point, and a later one with two."""
    for index in range(1, 102):
        await add_opponent(f"Tied {index}", minutes_later=index, result_hits=1)
    await add_opponent("Leader", minutes_later=200, result_hits=2)
    await publish_ranking()


@pytest.mark.usefixtures("large_ranking")
async def test_global_ranking_lists_top_100(player_client):
    response = await player_client.get("/leaderboard")

    names = [row["displayName"] for row in response.json()["rows"]]
    assert names == ["Leader", *(f"Tied {index}" for index in range(1, 100))]


@pytest.mark.usefixtures("large_ranking")
async def test_global_ranking_has_own_row_outside_top_100(player_client):
    response = await player_client.get("/leaderboard")

    assert select_fields([response.json()["ownRow"]], "displayName", "rank") == [("Robin", 103)]
