from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, case, or_
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from fanfare.models.base import Base, UuidPrimaryKey
from fanfare.models.tournament import Team


class Stage(StrEnum):
    GROUP = "group"
    ROUND_OF_32 = "r32"
    ROUND_OF_16 = "r16"
    QUARTER_FINAL = "qf"
    SEMI_FINAL = "sf"
    THIRD_PLACE = "third"
    FINAL = "final"


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    HALFTIME = "halftime"
    FINISHED = "finished"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


UNSTARTED_STATUSES = (MatchStatus.SCHEDULED, MatchStatus.POSTPONED)
LIVE_STATUSES = (MatchStatus.LIVE, MatchStatus.HALFTIME)
STARTED_STATUSES = (*LIVE_STATUSES, MatchStatus.FINISHED)


class Match(Base):
    __tablename__ = "matches"

    id: Mapped[UuidPrimaryKey]
    provider_id: Mapped[str] = mapped_column(unique=True)
    stage: Mapped[Stage]
    group_code: Mapped[str | None]
    home_team_id: Mapped[str | None] = mapped_column(ForeignKey(Team.id))
    away_team_id: Mapped[str | None] = mapped_column(ForeignKey(Team.id))
    kickoff_utc: Mapped[datetime]
    venue: Mapped[str]
    status: Mapped[MatchStatus] = mapped_column()
    home_score: Mapped[int | None] = mapped_column()
    away_score: Mapped[int | None] = mapped_column()
    minute: Mapped[int | None]
    stoppage_minute: Mapped[int | None]
    has_extra_time: Mapped[bool] = mapped_column(default=False)
    home_shootout_score: Mapped[int | None]
    away_shootout_score: Mapped[int | None]
    next_match_provider_id: Mapped[str | None]
    # Stays true after a cancellation, because the match's predictions have been revealed.
    has_started: Mapped[bool] = mapped_column(default=False)
    # The result that the players' points and totals include. Only scoring writes it.
    scored_home_score: Mapped[int | None] = mapped_column()
    scored_away_score: Mapped[int | None] = mapped_column()
    updated_at: Mapped[datetime]

    needs_scoring: Mapped[bool] = column_property(
        or_(
            case((status == MatchStatus.FINISHED, home_score)).is_distinct_from(scored_home_score),
            case((status == MatchStatus.FINISHED, away_score)).is_distinct_from(scored_away_score),
        )
    )
    goals: Mapped[list["Goal"]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by="Goal.sequence_number"
    )


class Goal(Base):
    __tablename__ = "goals"
    __table_args__ = (UniqueConstraint("match_id", "provider_id"),)

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id, ondelete="CASCADE"))
    provider_id: Mapped[str]
    # Chronological index within the match. Feed order decides within one minute.
    sequence_number: Mapped[int]
    # The team credited with the goal, also for an own goal.
    team_id: Mapped[str] = mapped_column(ForeignKey(Team.id))
    minute: Mapped[int]
    stoppage_minute: Mapped[int | None]
    scorer: Mapped[str | None]
    own_goal: Mapped[bool] = mapped_column(default=False)
    is_penalty: Mapped[bool] = mapped_column(default=False)
