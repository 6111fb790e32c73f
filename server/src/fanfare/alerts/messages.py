"""Builds the alert for each kind of match event."""

from datetime import datetime, timedelta

from fanfare.alerts.schemas import Alert
from fanfare.matches.schemas import GoalEvent
from fanfare.models.alert import AlertType
from fanfare.models.match import Goal, Match

KICKOFF_LEAD_TIME = timedelta(minutes=15)
GOAL_ALERT_LIFETIME = timedelta(minutes=10)
FULL_TIME_ALERT_LIFETIME = timedelta(hours=1)


def build_kickoff_alert(match: Match) -> Alert:
    key = f"{AlertType.KICKOFF}:{match.id}:{int(match.kickoff_utc.timestamp())}"
    due_at = match.kickoff_utc - KICKOFF_LEAD_TIME
    return build_alert(AlertType.KICKOFF, key, match, due_at, KICKOFF_LEAD_TIME)


def build_full_time_alert(match: Match, now: datetime) -> Alert:
    key = f"{AlertType.FULL_TIME}:{match.id}"
    return build_alert(AlertType.FULL_TIME, key, match, now, FULL_TIME_ALERT_LIFETIME)


def build_goal_alert(match: Match, goal: Goal, now: datetime) -> Alert:
    """Carries the score after `goal`, because one import can contain several goals."""
    key = build_goal_key(AlertType.GOAL, match, goal)
    alert = build_alert(AlertType.GOAL, key, match, now, GOAL_ALERT_LIFETIME, goal)
    scoring_team_ids = [other.team_id for other in match.goals[: goal.sequence_number + 1]]
    alert.home_score = sum(team_id == match.home_team_id for team_id in scoring_team_ids)
    alert.away_score = sum(team_id == match.away_team_id for team_id in scoring_team_ids)
    return alert


def build_disallowed_goal_alert(match: Match, goal: Goal, now: datetime) -> Alert:
    key = build_goal_key(AlertType.GOAL_DISALLOWED, match, goal)
    return build_alert(AlertType.GOAL_DISALLOWED, key, match, now, GOAL_ALERT_LIFETIME, goal)


def build_goal_key(alert_type: AlertType, match: Match, goal: Goal) -> str:
    return f"{alert_type}:{match.id}:{goal.provider_id}"


def build_alert(
    alert_type: AlertType,
    key: str,
    match: Match,
    due_at: datetime,
    lifetime: timedelta,
    goal: Goal | None = None,
) -> Alert:
    return Alert(
        key=key,
        type=alert_type,
        match_id=match.id,
        home_team_id=match.home_team_id,
        away_team_id=match.away_team_id,
        kickoff_utc=match.kickoff_utc,
        home_score=match.home_score,
        away_score=match.away_score,
        home_shootout_score=match.home_shootout_score,
        away_shootout_score=match.away_shootout_score,
        goal=GoalEvent.model_validate(goal) if goal else None,
        due_at=due_at,
        expires_at=due_at + lifetime,
    )
