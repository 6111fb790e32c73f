"""Decides which changes to a match become alert events."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.alerts import messages
from fanfare.alerts.revisions import revise_events
from fanfare.alerts.schemas import Alert
from fanfare.core.locks import AdvisoryLock, acquire_shared_lock
from fanfare.models.alert import AlertEvent, AlertType, SentAlert
from fanfare.models.match import LIVE_STATUSES, Goal, Match, MatchStatus
from fanfare.predictions.rules import ARE_TEAMS_KNOWN

logger = logging.getLogger(__name__)

NOTIFICATION_CHANNEL = "alert_events"
FULL_TIME_WINDOW = timedelta(hours=4)
# An expired event's key must keep preventing a repeat for the rest of the match.
EXPIRED_EVENT_RETENTION = timedelta(days=1)


def is_scheduled_after(timestamp: datetime) -> ColumnElement[bool]:
    return (
        (Match.status == MatchStatus.SCHEDULED) & ARE_TEAMS_KNOWN & (Match.kickoff_utc > timestamp)
    )


async def create_kickoff_events(session: AsyncSession, now: datetime) -> None:
    # Keeps an import from moving a kickoff between the query and the insert.
    await acquire_shared_lock(session, AdvisoryLock.MATCHES)
    is_due = Match.kickoff_utc <= now + messages.KICKOFF_LEAD_TIME
    # Two workers insert the events in the same order, so they cannot deadlock.
    due_matches = select(Match).where(is_scheduled_after(now), is_due).order_by(Match.id)
    for match in await session.scalars(due_matches):
        await create_event(session, messages.build_kickoff_alert(match), now)


async def create_match_events(
    session: AsyncSession,
    match: Match,
    previous_status: MatchStatus | None,
    previous_goals: list[Goal],
    now: datetime,
) -> None:
    """Compare the updated `match` with its previous state. A new match has no `previous_status`."""
    is_during_play = previous_status in LIVE_STATUSES or match.status in LIVE_STATUSES
    if is_during_play and match.status != MatchStatus.CANCELLED:
        for goal in previous_goals:
            if goal not in match.goals:
                await create_disallowed_goal_event(session, match, goal, now)
        for goal in match.goals:
            if goal not in previous_goals:
                await create_event(session, messages.build_goal_alert(match, goal, now), now)

    has_just_finished = match.status == MatchStatus.FINISHED and previous_status != match.status
    if has_just_finished and now <= match.kickoff_utc + FULL_TIME_WINDOW:
        alert = messages.build_full_time_alert(match, now)
        await create_event(session, alert, now)
        await restart_event(session, alert, now)

    await revise_events(session, match, now)


async def create_disallowed_goal_event(
    session: AsyncSession, match: Match, goal: Goal, now: datetime
) -> None:
    goal_key = messages.build_goal_key(AlertType.GOAL, match, goal)
    goal_event_id = await session.scalar(select(AlertEvent.id).where(AlertEvent.key == goal_key))
    if goal_event_id is not None:
        alert = messages.build_disallowed_goal_alert(match, goal, now)
        await create_event(session, alert, now, goal_event_id)
        await restart_event(session, alert, now)


async def create_event(
    session: AsyncSession, alert: Alert, now: datetime, goal_event_id: int | None = None
) -> None:
    """Do nothing when an event has the alert's key. API processes are notified on commit."""
    event_id = await session.scalar(
        insert(AlertEvent)
        .values(
            key=alert.key,
            type=alert.type,
            match_id=alert.match_id,
            goal_event_id=goal_event_id,
            message=alert.model_dump_json(),
            created_at=now,
            expires_at=alert.expires_at,
        )
        .on_conflict_do_nothing()
        .returning(AlertEvent.id)
    )
    if event_id is not None:
        await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, "")))
        logger.info("Created alert event %s", alert.key)


async def restart_event(session: AsyncSession, alert: Alert, now: datetime) -> None:
    """Start the lifetime again, in case the same change was made before and then reverted."""
    await session.execute(
        update(AlertEvent)
        .where(AlertEvent.key == alert.key)
        .values(created_at=now, message=alert.model_dump_json())
    )


async def delete_expired_events(session: AsyncSession, now: datetime) -> None:
    await session.execute(
        delete(AlertEvent).where(AlertEvent.expires_at <= now - EXPIRED_EVENT_RETENTION)
    )
    await session.execute(
        delete(SentAlert)
        .where(SentAlert.event_id.not_in(select(AlertEvent.id)))
        .execution_options(synchronize_session=False)
    )
