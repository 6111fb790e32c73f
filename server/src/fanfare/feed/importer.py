"""Imports one snapshot of the feed."""

import logging
import secrets
from collections import Counter
from dataclasses import dataclass
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fanfare.alerts.events import create_kickoff_events, create_match_events
from fanfare.core.files import describe_validation_error, format_value, parse_json_document
from fanfare.core.locks import AdvisoryLock, acquire_exclusive_lock
from fanfare.core.services import Clock, FeedError, FeedSnapshot, ScoreFeed
from fanfare.feed import validation
from fanfare.feed.records import align_sides, apply_record, is_record_stored, sort_goals
from fanfare.feed.schemas import FeedDocument, FeedMatch, FeedTeam, FeedTournament
from fanfare.feed.validation import FeedRecordError
from fanfare.models.match import Match
from fanfare.models.prediction import Prediction
from fanfare.models.tournament import Team, Tournament

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ImportReport:
    snapshot: FeedSnapshot
    # One line per rejected match record.
    problems: list[str]


async def import_feed(session: AsyncSession, score_feed: ScoreFeed, clock: Clock) -> ImportReport:
    """Store the valid records with their alert events. Raise FeedError for an unusable feed."""
    # Reading under the lock keeps a slower worker from importing an older snapshot afterwards.
    await acquire_exclusive_lock(session, AdvisoryLock.MATCHES)
    snapshot = await score_feed.read_snapshot()
    document = parse_json_document(snapshot.content, FeedDocument)
    now = clock.now()

    tournament = await store_tournament(session, document.tournament, min(snapshot.updated_at, now))
    team_ids = await store_teams(session, document.teams)
    stored_matches = await session.scalars(select(Match).options(selectinload(Match.goals)))
    matches = {match.provider_id: match for match in stored_matches}

    records, problems = parse_records(document.matches)
    changed_count = 0
    # Stored matches go first, so that one snapshot can cancel a match and add its replacement.
    for record in sorted(records, key=lambda record: record.provider_id not in matches):
        try:
            validation.check_record(record, team_ids, now)
            changed_count += await store_record(session, record, matches, now)
        except FeedRecordError as error:
            problems.append(format_problem(record.provider_id, str(error)))

    if changed_count:
        tournament.cursor = generate_cursor()
        logger.info("Imported changes to %d matches", changed_count)
    await create_kickoff_events(session, now)
    return ImportReport(snapshot, problems)


async def store_tournament(
    session: AsyncSession, record: FeedTournament, feed_updated_at: datetime
) -> Tournament:
    tournament = await session.scalar(select(Tournament))
    if tournament is None:
        tournament = Tournament(cursor=generate_cursor())
        session.add(tournament)
    elif tournament.id != record.id:
        raise FeedError(f"tournament.id={record.id!r} but the database holds {tournament.id!r}")
    tournament.assign_values(record.model_dump() | {"feed_updated_at": feed_updated_at})
    return tournament


async def store_teams(session: AsyncSession, records: list[FeedTeam]) -> set[str]:
    """Return the ids of all stored teams."""
    for short_code, count in Counter(record.short_code for record in records).items():
        if count > 1:
            raise FeedError(f"teams: shortCode={short_code!r} occurs {count} times")
    teams = {team.id: team for team in await session.scalars(select(Team))}
    for record in records:
        team = teams.setdefault(record.short_code, Team(id=record.short_code))
        team.assign_values(record.model_dump(exclude={"short_code"}))
        session.add(team)
    await session.flush()
    return set(teams)


def parse_records(values: list[object]) -> tuple[list[FeedMatch], list[str]]:
    """Return the well-formed records and one problem for each of the other `values`."""
    provider_ids = [read_provider_id(value) for value in values]
    records, problems = [], []
    for provider_id, value in zip(provider_ids, values, strict=True):
        try:
            record = FeedMatch.model_validate(value)
        except ValidationError as error:
            problems.append(format_problem(provider_id, describe_validation_error(error)))
            continue
        if provider_ids.count(provider_id) > 1:
            problems.append(format_problem(provider_id, "providerId is not unique"))
        else:
            records.append(record.model_copy(update={"goals": sort_goals(record.goals)}))
    return records, problems


async def store_record(
    session: AsyncSession, record: FeedMatch, matches: dict[str, Match], now: datetime
) -> bool:
    """Create or update the record's entry in `matches`. Return whether anything changed."""
    match = matches.get(record.provider_id)
    if match is None:
        validation.check_fixture_is_unique(record, matches.values())
        match = matches[record.provider_id] = Match(goals=[])
    else:
        record = align_sides(record, match)
        if is_record_stored(record, match):
            return False
        await check_update(session, record, match, matches)

    previous_status, previous_goals = match.status, list(match.goals)
    apply_record(record, match)
    match.updated_at = now
    session.add(match)
    await session.flush()
    await create_match_events(session, match, previous_status, previous_goals, now)
    return True


async def check_update(
    session: AsyncSession, record: FeedMatch, match: Match, matches: dict[str, Match]
) -> None:
    validation.check_not_reopened(record, match)
    if validation.get_fixture(record) != validation.get_fixture(match):
        validation.check_fixture_is_unique(record, matches.values())
    replacement = validation.describe_replaced_team(record, match)
    if replacement and await session.scalar(
        select(exists().where(Prediction.match_id == match.id))
    ):
        raise FeedRecordError(f"{replacement} but the match has predictions")


def read_provider_id(value: object) -> object:
    provider_id = value.get("providerId") if isinstance(value, dict) else None
    return provider_id.strip() if isinstance(provider_id, str) else provider_id


def format_problem(provider_id: object, description: str) -> str:
    return f"match providerId={format_value(provider_id)}: {description}"


def generate_cursor() -> str:
    return secrets.token_hex(8)
