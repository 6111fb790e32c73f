import pytest

from tests.builders import create_prediction
from tests.feed_builders import (
    OTHER_FIXTURE,
    build_finished_record,
    build_goal,
    build_live_record,
    build_scheduled_record,
)
from tests.queries import load_match


@pytest.mark.parametrize(
    ("overrides", "expected_description"),
    [
        ({"homeScore": -1}, "homeScore=-1: "),
        ({"homeScore": "2"}, "homeScore='2': "),
        ({"homeScore": 10**12}, "homeScore=1000000000000: "),
        ({"homeScroe": 2}, "homeScroe=2: "),
        ({"homeScore": None}, "status is 'finished' but homeScore is null"),
        ({"status": "live", "awayScore": None}, "only one of homeScore and awayScore is set"),
        ({"status": "scheduled"}, "status is 'scheduled' but homeScore=1"),
        ({"status": "over"}, "status='over': "),
        ({"homeTeam": "XXX"}, "homeTeam='XXX' is not in teams"),
        ({"homeTeam": "ESP"}, "homeTeam and awayTeam are both 'ESP'"),
        ({"awayTeam": None}, "status is 'finished' but awayTeam is null"),
        ({"venue": "Al\x00Bayt"}, "venue='Al\\x00Bayt': "),
        ({"kickoffUtc": "2022-12-01T11:00:00"}, "kickoffUtc='2022-12-01T11:00:00': "),
        ({"kickoffUtc": "2022-12-01T12:01:00Z"}, "status is 'finished' but kickoffUtc=2022-12-01"),
        ({"kickoffUtc": 20221130}, "kickoffUtc="),
        ({"homeShootoutScore": 4}, "only one of homeShootoutScore and awayShootoutScore"),
        ({"homeShootoutScore": 4, "awayShootoutScore": 4}, "homeShootoutScore and awayShootout"),
        ({"homeShootoutScore": 4, "awayShootoutScore": 2, "homeScore": 5}, "homeShootoutScore=4"),
        ({"goals": [build_goal("GER", 5)]}, "goals.0.team='GER' does not play in the match"),
        ({"goals": [build_goal("JPN", 5)] * 2}, "goals.0.providerId='JPN-5' is not unique"),
    ],
)
async def test_names_invalid_field_and_value(import_matches, overrides, expected_description):
    [problem] = await import_matches(build_finished_record(1, 1, **overrides))

    assert problem.startswith(f"match providerId='43': {expected_description}")


async def test_reports_record_that_is_not_an_object(import_matches):
    [problem] = await import_matches("Japan 2-1 Spain")

    assert problem.startswith("match providerId=None: value='Japan 2-1 Spain'")


async def test_invalid_record_keeps_previous_state(import_matches, session):
    await import_matches(build_live_record(1, 0))

    await import_matches(build_finished_record(-1, 0))

    match = await load_match(session)
    assert (match.status, match.home_score) == ("live", 1)


async def test_imports_records_beside_invalid_record(import_matches, session):
    await import_matches(build_finished_record(-1, 0), build_finished_record(2, 4, **OTHER_FIXTURE))

    assert (await load_match(session, "44")).away_score == 4


async def test_reports_each_record_with_duplicate_id(import_matches):
    problems = await import_matches(
        build_live_record(1, 0), build_live_record(2, 0, providerId="43 ")
    )

    assert problems == ["match providerId='43': providerId is not unique"] * 2


async def test_stores_neither_record_with_duplicate_id(import_matches, session):
    await import_matches(build_live_record(1, 0), build_live_record(2, 0, providerId="43 "))

    assert await load_match(session) is None


@pytest.mark.parametrize("started_status", ["live", "halftime", "finished"])
@pytest.mark.parametrize("status", ["scheduled", "postponed"])
async def test_rejects_reopening_started_match(import_matches, started_status, status):
    await import_matches(build_live_record(1, 0, status=started_status))

    [problem] = await import_matches(build_scheduled_record(status=status))

    assert problem.endswith(f"status is '{status}' but the match has already started")


async def test_rejects_reopening_started_match_after_cancellation(import_matches):
    await import_matches(build_live_record(1, 0))
    await import_matches(build_scheduled_record(status="cancelled"))

    [problem] = await import_matches(build_scheduled_record())

    assert problem.endswith("the match has already started")


@pytest.mark.parametrize(("away_team", "expected_value"), [("GER", "GER"), (None, "null")])
async def test_rejects_replacing_team_of_match_with_predictions(
    import_matches, session, player, away_team, expected_value
):
    await import_matches(build_scheduled_record())
    await create_prediction(session, player, await load_match(session), (2, 1))

    [problem] = await import_matches(build_scheduled_record(awayTeam=away_team))

    assert problem.endswith(f"from ESP to {expected_value} but the match has predictions")


async def test_rejects_new_provider_id_for_existing_fixture(import_matches):
    await import_matches(build_scheduled_record())

    [problem] = await import_matches(
        build_scheduled_record(providerId="99", homeTeam="ESP", awayTeam="JPN")
    )

    assert "stage and teams equal those of providerId='43'" in problem


async def test_rejects_reinstating_match_that_was_replaced(import_matches):
    await import_matches(
        build_scheduled_record(status="cancelled"), build_scheduled_record(providerId="43b")
    )

    [problem] = await import_matches(build_scheduled_record())

    assert "stage and teams equal those of providerId='43b'" in problem


async def test_rejects_changing_match_into_another_fixture(import_matches):
    await import_matches(build_scheduled_record(), build_scheduled_record(**OTHER_FIXTURE))

    [problem] = await import_matches(build_scheduled_record(providerId="44"))

    assert "stage and teams equal those of providerId='43'" in problem
