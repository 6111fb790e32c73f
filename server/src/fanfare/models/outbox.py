from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base
from fanfare.models.party import Invitation


class QueuedMail(Base):
    """An invitation e-mail that the mail server has not accepted yet."""

    __tablename__ = "outbox"

    invitation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Invitation.id, ondelete="CASCADE"), primary_key=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
