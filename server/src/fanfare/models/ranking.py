"""Stored aggregates that keep reads independent of the number of players."""

from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base
from fanfare.models.match import Match
from fanfare.models.user import User


class ScoreTotal(Base):
    """A player's totals. A player without a row has no points."""

    __tablename__ = "score_totals"
    # Scoring rewrites about half of the rows, and each new version should fit in its page.
    __table_args__ = ({"postgresql_with": {"fillfactor": 50}},)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    points: Mapped[int]
    exact_hits: Mapped[int]
    result_hits: Mapped[int]


class ScoreHistogramBin(Base):
    """How many rows of `score_totals` have these `points` and `exact_hits`."""

    __tablename__ = "score_histogram"

    points: Mapped[int] = mapped_column(primary_key=True)
    exact_hits: Mapped[int] = mapped_column(primary_key=True)
    player_count: Mapped[int]


class GlobalLeader(Base):
    """One of the best players with points. An index on the totals would slow scoring down."""

    __tablename__ = "global_leaders"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)


class PlayerCounter(Base):
    """The number of rows in `users`."""

    __tablename__ = "player_counter"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    player_count: Mapped[int]


class MatchOutcomeCounts(Base):
    """How many players predicted each outcome of a started match."""

    __tablename__ = "match_outcome_counts"

    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id), primary_key=True)
    home: Mapped[int]
    draw: Mapped[int]
    away: Mapped[int]
