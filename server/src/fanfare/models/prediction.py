from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base
from fanfare.models.match import Match
from fanfare.models.user import User


class Prediction(Base):
    """Its points follow from the match's scored result, so scoring rewrites no prediction."""

    __tablename__ = "predictions"
    # With the goals in the index, scoring reads one range of it instead of every table page.
    __table_args__ = (
        Index(None, "match_id", "user_id", postgresql_include=["home_goals", "away_goals"]),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    match_id: Mapped[UUID] = mapped_column(ForeignKey(Match.id), primary_key=True)
    # Only returned to clients, so it has no index.
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    # When the player made the edit, which is before `updated_at` for an edit made offline.
    edited_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    home_goals: Mapped[int] = mapped_column(SmallInteger)
    away_goals: Mapped[int] = mapped_column(SmallInteger)
