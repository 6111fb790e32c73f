"""Keeps alert events true after a correction, for the devices that have not been sent them yet."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.alerts import messages
from fanfare.alerts.schemas import Alert
from fanfare.models.alert import AlertEvent, AlertType
from fanfare.models.match import STARTED_STATUSES, Match, MatchStatus


async def revise_current_events(session: AsyncSession, match: Match, now: datetime) -> None:
    """Rewrite each unexpired event from the updated `match`, or expire it if it no longer holds."""
    events = await session.scalars(
        select(AlertEvent).where(AlertEvent.match_id == match.id, AlertEvent.expires_at > now)
    )
    for event in events:
        if event.type == AlertType.GOAL_DISALLOWED:
            if is_goal_restored(match, event):
                event.expires_at = now
        elif alert := rebuild_alert(match, event):
            event.message = alert.model_dump_json()
        else:
            event.expires_at = now


def is_goal_restored(match: Match, event: AlertEvent) -> bool:
    return any(
        event.key == messages.build_goal_key(event.type, match, goal) for goal in match.goals
    )


def rebuild_alert(match: Match, event: AlertEvent) -> Alert | None:
    alerts = []
    if match.status == MatchStatus.SCHEDULED:
        alerts.append(messages.build_kickoff_alert(match))
    if match.status in STARTED_STATUSES:
        alerts += [messages.build_goal_alert(match, goal, event.created_at) for goal in match.goals]
    if match.status == MatchStatus.FINISHED:
        alerts.append(messages.build_full_time_alert(match, event.created_at))
    return next((alert for alert in alerts if alert.key == event.key), None)
