from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fanfare.models.base import Base, UuidPrimaryKey


class QuotaUsage(Base):
    """One use of a rate-limited action. It counts until `expires_at`."""

    __tablename__ = "quota_usages"

    id: Mapped[UuidPrimaryKey]
    # SHA-256 of the limit's name and its subject, so the table holds no address.
    key: Mapped[bytes] = mapped_column(index=True)
    expires_at: Mapped[datetime]
