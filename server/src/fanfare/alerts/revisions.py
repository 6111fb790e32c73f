"""Keeps alert events true after a correction, for the devices that have not been sent them yet."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.alerts import messages
from fanfare.alerts.schemas import Alert
from fanfare.models.alert import AlertEvent, AlertType
from fanfare.models.match import Match, MatchStatus


async def revise_events(session: AsyncSession, match: Match, now: datetime) -> None:
    """Rewrite each event from the updated `match`, and expire it for as long as it is untrue."""
    result = await session.scalars(
        select(AlertEvent)
        .where(AlertEvent.match_id == match.id)
        .order_by(AlertEvent.created_at, AlertEvent.id)
    )
    events = result.all()
    for index, event in enumerate(events):
        if alert := rebuild_alert(match, event, events[index + 1 :]):
            event.message = alert.model_dump_json()
            event.expires_at = alert.expires_at
        else:
            event.expires_at = min(event.expires_at, now)


def rebuild_alert(
    match: Match, event: AlertEvent, later_events: Sequence[AlertEvent]
) -> Alert | None:
    """Return the event's alert with its original expiry, or None if `match` contradicts it."""
    if event.type == AlertType.KICKOFF:
        alert = messages.build_kickoff_alert(match)
        return alert if match.status == MatchStatus.SCHEDULED and alert.key == event.key else None
    if event.type == AlertType.FULL_TIME:
        alert = messages.build_full_time_alert(match, event.created_at)
        return alert if match.status == MatchStatus.FINISHED else None
    if match.status == MatchStatus.CANCELLED:
        return None

    goals_by_key = {messages.build_goal_key(event.type, match, goal): goal for goal in match.goals}
    goal = goals_by_key.get(event.key)
    if event.type == AlertType.GOAL:
        return messages.build_goal_alert(match, goal, event.created_at) if goal else None
    return None if goal else rebuild_disallowed_goal_alert(match, event, later_events)


def rebuild_disallowed_goal_alert(
    match: Match, event: AlertEvent, later_events: Sequence[AlertEvent]
) -> Alert:
    """Follows the match's score unless that includes a goal added later."""
    # The goal's row is deleted, so only the stored message still describes it.
    alert = Alert.model_validate_json(event.message, by_alias=True)
    goal_keys = {messages.build_goal_key(AlertType.GOAL, match, goal) for goal in match.goals}
    if not any(later_event.key in goal_keys for later_event in later_events):
        alert.home_score, alert.away_score = match.home_score, match.away_score
    return alert
