from datetime import timedelta

from tests.builders import (
    NOW,
    create_goal,
    create_match,
    create_started_match,
    create_team,
    create_tournament,
)


async def test_lists_teams(client, session):
    await create_team(session, "JPN", name="Japan", group_code="E")

    response = await client.get("/teams")

    assert response.json()["teams"] == [
        {"id": "JPN", "name": "Japan", "shortCode": "JPN", "groupCode": "E", "flagAsset": "jpn.png"}
    ]


async def test_lists_no_matches_before_first_import(client):
    response = await client.get("/matches")

    assert response.json()["matches"] == []


async def test_lists_matches_in_kickoff_order(client, session):
    await create_tournament(session)
    await create_match(session, provider_id="a", kickoff_utc=NOW + timedelta(days=2))
    await create_match(session, provider_id="b", kickoff_utc=NOW + timedelta(days=1))

    response = await client.get("/matches")

    assert [match["providerId"] for match in response.json()["matches"]] == ["b", "a"]


async def test_lists_goals_in_sequence(client, session):
    await create_tournament(session)
    match = await create_started_match(session, "live", (2, 0))
    await create_goal(session, match, sequence_number=1, scorer="Ao Tanaka")
    await create_goal(session, match, sequence_number=0, scorer="Ritsu Doan")

    response = await client.get("/matches")

    goals = response.json()["matches"][0]["goals"]
    assert [goal["scorer"] for goal in goals] == ["Ritsu Doan", "Ao Tanaka"]


async def test_omits_matches_for_current_cursor(client, session):
    await create_tournament(session, cursor="current", feed_updated_at=NOW - timedelta(minutes=6))
    await create_match(session)

    response = await client.get("/matches", params={"since": "current"})

    assert response.json() == {
        "matches": None,
        "cursor": "current",
        "tournamentName": "World Cup 2022",
        "feedUpdatedAt": "2022-12-01T11:54:00Z",
        "isScoringPending": False,
        "serverTime": "2022-12-01T12:00:00Z",
    }


async def test_lists_all_matches_for_any_other_cursor(client, session):
    await create_tournament(session, cursor="current")
    await create_match(session)

    response = await client.get("/matches", params={"since": "outdated"})

    assert len(response.json()["matches"]) == 1


async def test_reports_result_that_is_not_scored_yet(client, session):
    await create_tournament(session)
    await create_started_match(session, "finished", (2, 1))

    response = await client.get("/matches")

    assert response.json()["isScoringPending"] is True


async def test_compresses_match_list(client, session):
    await create_tournament(session)
    for _ in range(16):
        await create_match(session)

    response = await client.get("/matches")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_serves_cached_list_within_one_second(client, session, clock):
    await create_tournament(session)
    await client.get("/matches")
    await create_match(session)
    clock.advance_time(timedelta(milliseconds=999))

    response = await client.get("/matches")

    assert response.json()["matches"] == []


async def test_reloads_list_after_one_second(client, session, clock):
    await create_tournament(session)
    await client.get("/matches")
    await create_match(session)
    clock.advance_time(timedelta(seconds=1))

    response = await client.get("/matches")

    assert len(response.json()["matches"]) == 1
