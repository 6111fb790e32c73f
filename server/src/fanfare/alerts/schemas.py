from datetime import datetime
from uuid import UUID

from pydantic import Field

from fanfare.core.schemas import InputSchema, OutputSchema, TeamCode
from fanfare.matches.schemas import GoalEvent
from fanfare.models.alert import AlertType, DevicePlatform
from fanfare.models.user import DEFAULT_ALERT_SCOPE, AlertScope


class AlertSettingsInput(InputSchema):
    favourite_team_id: TeamCode | None = None
    alert_scope: AlertScope = DEFAULT_ALERT_SCOPE
    alert_kickoff: bool = True
    alert_goal: bool = True
    alert_full_time: bool = True


class DeviceInput(AlertSettingsInput):
    token: UUID
    platform: DevicePlatform


class StreamCredentials(InputSchema):
    install_id: UUID
    token: UUID


class Acknowledgement(InputSchema):
    acknowledged_key: str


class Alert(OutputSchema):
    key: str
    type: AlertType
    match_id: UUID
    home_team_id: str | None
    away_team_id: str | None
    kickoff_utc: datetime
    home_score: int | None
    away_score: int | None
    home_shootout_score: int | None
    away_shootout_score: int | None
    goal: GoalEvent | None = Field(default=None, description="The goal scored or disallowed.")
    due_at: datetime
    expires_at: datetime


class AlertList(OutputSchema):
    alerts: list[Alert]
