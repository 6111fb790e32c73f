"""The state of the 2022 World Cup at any moment of the tournament."""

import json
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from typing import NamedTuple

from fanfare.feed.schemas import FeedMatch
from fanfare.models.match import MatchStatus, Stage

FINAL_FEED = json.loads(Path(__file__).with_name("world_cup_2022.json").read_bytes())
RESULTS = [FeedMatch.model_validate(value) for value in FINAL_FEED["matches"]]

MIN_STOPPAGE_MINUTES = 2
SHOOTOUT_MINUTES = 10
FIXTURE_FIELDS = {
    "provider_id",
    "stage",
    "group_code",
    "home_team_id",
    "away_team_id",
    "kickoff_utc",
    "venue",
    "next_match_provider_id",
}


class Period(NamedTuple):
    break_minutes_before: int
    first_minute: int
    last_minute: int


REGULAR_PERIODS = [Period(0, 1, 45), Period(15, 46, 90)]
EXTRA_PERIODS = [Period(5, 91, 105), Period(1, 106, 120)]


class MatchClock(NamedTuple):
    status: MatchStatus
    minute: int
    stoppage_minute: int


def generate_timeline(result: FeedMatch) -> Iterator[MatchClock]:
    """Yield the match clock for each real minute from kickoff to the final whistle."""
    clock = MatchClock(MatchStatus.LIVE, 0, 0)
    for period in REGULAR_PERIODS + (EXTRA_PERIODS if result.has_extra_time else []):
        yield from [clock._replace(status=MatchStatus.HALFTIME)] * period.break_minutes_before
        for minute in range(period.first_minute, period.last_minute + 1):
            yield MatchClock(MatchStatus.LIVE, minute, 0)
        goal_minutes = [
            goal.stoppage_minute or 0 for goal in result.goals if goal.minute == period.last_minute
        ]
        for stoppage_minute in range(1, max([MIN_STOPPAGE_MINUTES, *goal_minutes]) + 1):
            clock = MatchClock(MatchStatus.LIVE, period.last_minute, stoppage_minute)
            yield clock
    if result.home_shootout_score is not None:
        yield from [clock] * SHOOTOUT_MINUTES


TIMELINES = {result.provider_id: list(generate_timeline(result)) for result in RESULTS}


def build_feed(now: datetime, kickoff_shift: timedelta) -> dict[str, object]:
    """Return the feed at `now` for a tournament that is played `kickoff_shift` later."""
    records = [build_record(result, now - kickoff_shift) for result in RESULTS]
    for record in records:
        record.kickoff_utc += kickoff_shift
    matches = [record.model_dump(mode="json", by_alias=True) for record in records]
    return {**FINAL_FEED, "matches": matches}


def build_record(result: FeedMatch, tournament_time: datetime) -> FeedMatch:
    if is_finished(result, tournament_time):
        return result.model_copy()
    fixture = result.model_dump(include=FIXTURE_FIELDS, by_alias=True)
    record = FeedMatch.model_validate(fixture | {"status": MatchStatus.SCHEDULED})
    if tournament_time >= result.kickoff_utc:
        elapsed_minutes = (tournament_time - result.kickoff_utc) // timedelta(minutes=1)
        apply_match_clock(record, result, TIMELINES[result.provider_id][elapsed_minutes])
    if not is_team_known(result, result.home_team_id, tournament_time):
        record.home_team_id = None
    if not is_team_known(result, result.away_team_id, tournament_time):
        record.away_team_id = None
    return record


def apply_match_clock(record: FeedMatch, result: FeedMatch, clock: MatchClock) -> None:
    record.status = clock.status
    record.minute = clock.minute
    record.stoppage_minute = clock.stoppage_minute or None
    record.has_extra_time = clock.minute >= EXTRA_PERIODS[0].first_minute
    record.goals = [
        goal
        for goal in result.goals
        if (goal.minute, goal.stoppage_minute or 0) <= (clock.minute, clock.stoppage_minute)
    ]
    record.home_score = sum(goal.team_id == result.home_team_id for goal in record.goals)
    record.away_score = len(record.goals) - record.home_score


def is_finished(result: FeedMatch, tournament_time: datetime) -> bool:
    duration = timedelta(minutes=len(TIMELINES[result.provider_id]))
    return tournament_time >= result.kickoff_utc + duration


def is_team_known(result: FeedMatch, team_id: str | None, tournament_time: datetime) -> bool:
    """A knockout team is known once its previous match, or its whole group, has finished."""
    if result.stage == Stage.GROUP:
        return True
    previous_match = [
        other
        for other in RESULTS
        if other.kickoff_utc < result.kickoff_utc
        and team_id in (other.home_team_id, other.away_team_id)
    ][-1]
    if previous_match.stage != Stage.GROUP:
        return is_finished(previous_match, tournament_time)
    group_matches = [other for other in RESULTS if other.group_code == previous_match.group_code]
    return all(is_finished(other, tournament_time) for other in group_matches)
