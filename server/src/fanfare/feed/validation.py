"""The rules that a match record must meet. Each check raises FeedRecordError."""

from collections.abc import Collection, Iterable
from datetime import datetime

from fanfare.feed.schemas import FeedMatch
from fanfare.models.match import STARTED_STATUSES, UNSTARTED_STATUSES, Match, MatchStatus, Stage


class FeedRecordError(Exception):
    """One match record is invalid. The message names the field and its value."""


def check_record(record: FeedMatch, team_ids: Collection[str], now: datetime) -> None:
    """Apply the rules that do not depend on the stored match."""
    check_teams(record, team_ids)
    check_kickoff(record, now)
    check_score(record)
    check_shootout(record)
    check_goals(record)


def check_teams(record: FeedMatch, team_ids: Collection[str]) -> None:
    for field, team_id in (("homeTeam", record.home_team_id), ("awayTeam", record.away_team_id)):
        if team_id is None and record.status in STARTED_STATUSES:
            raise FeedRecordError(f"status is '{record.status}' but {field} is null")
        if team_id is not None and team_id not in team_ids:
            raise FeedRecordError(f"{field}={team_id!r} is not in teams")
    if record.home_team_id is not None and record.home_team_id == record.away_team_id:
        raise FeedRecordError(f"homeTeam and awayTeam are both {record.home_team_id!r}")


def check_kickoff(record: FeedMatch, now: datetime) -> None:
    if record.status in STARTED_STATUSES and record.kickoff_utc > now:
        kickoff = record.kickoff_utc.isoformat()
        raise FeedRecordError(
            f"status is '{record.status}' but kickoffUtc={kickoff} is in the future"
        )


def check_score(record: FeedMatch) -> None:
    for field, score in (("homeScore", record.home_score), ("awayScore", record.away_score)):
        if score is None and record.status == MatchStatus.FINISHED:
            raise FeedRecordError(f"status is 'finished' but {field} is null")
        if score and record.status in UNSTARTED_STATUSES:
            raise FeedRecordError(f"status is '{record.status}' but {field}={score}")
    if (record.home_score is None) != (record.away_score is None):
        raise FeedRecordError("only one of homeScore and awayScore is set")


def check_shootout(record: FeedMatch) -> None:
    home_score, away_score = record.home_shootout_score, record.away_shootout_score
    if home_score is None and away_score is None:
        return
    if home_score is None or away_score is None:
        raise FeedRecordError("only one of homeShootoutScore and awayShootoutScore is set")
    if record.home_score != record.away_score:
        score = f"homeScore={record.home_score} and awayScore={record.away_score}"
        raise FeedRecordError(f"homeShootoutScore={home_score} but {score} are not level")
    if home_score == away_score and record.status == MatchStatus.FINISHED:
        raise FeedRecordError(f"homeShootoutScore and awayShootoutScore are both {home_score}")


def check_goals(record: FeedMatch) -> None:
    provider_ids = [goal.provider_id for goal in record.goals]
    for index, goal in enumerate(record.goals):
        if provider_ids.count(goal.provider_id) > 1:
            raise FeedRecordError(f"goals.{index}.providerId={goal.provider_id!r} is not unique")
        if goal.team_id not in (record.home_team_id, record.away_team_id):
            raise FeedRecordError(f"goals.{index}.team={goal.team_id!r} does not play in the match")


def check_not_reopened(record: FeedMatch, match: Match) -> None:
    if match.has_started and record.status in UNSTARTED_STATUSES:
        raise FeedRecordError(f"status is '{record.status}' but the match has already started")


def check_fixture_is_unique(record: FeedMatch, matches: Iterable[Match]) -> None:
    fixture = get_fixture(record)
    for match in matches:
        if fixture is not None and get_fixture(match) == fixture:
            raise FeedRecordError(
                f"stage and teams equal those of providerId={match.provider_id!r};"
                " keep that providerId or cancel that match"
            )


def get_fixture(match: Match | FeedMatch) -> tuple[Stage, set[str]] | None:
    """Return what identifies an uncancelled match between two known teams, otherwise None."""
    if match.status == MatchStatus.CANCELLED or not (match.home_team_id and match.away_team_id):
        return None
    return match.stage, {match.home_team_id, match.away_team_id}


def describe_replaced_team(record: FeedMatch, match: Match) -> str | None:
    for field, stored_id, incoming_id in (
        ("homeTeam", match.home_team_id, record.home_team_id),
        ("awayTeam", match.away_team_id, record.away_team_id),
    ):
        if stored_id not in (None, incoming_id):
            return f"{field} changes from {stored_id} to {incoming_id or 'null'}"
    return None
