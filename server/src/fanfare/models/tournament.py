from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base


class TieBreak(StrEnum):
    GOAL_DIFFERENCE = "goalDifference"
    HEAD_TO_HEAD = "headToHead"


class Tournament(Base):
    """The database's only tournament. The first import creates the row."""

    __tablename__ = "tournament"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    tie_break: Mapped[TieBreak]
    # A random token, replaced by every import that changes a match.
    cursor: Mapped[str]
    feed_updated_at: Mapped[datetime]


class Team(Base):
    __tablename__ = "teams"

    # The feed's `shortCode`.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    group_code: Mapped[str | None]
    tie_break_rank: Mapped[int | None]
