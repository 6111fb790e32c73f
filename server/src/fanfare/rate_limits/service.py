"""Sliding-window rate limits, stored in the database so that all API processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.errors import ErrorCode, RateLimitError
from fanfare.core.locks import acquire_exclusive_lock
from fanfare.models.rate_limit import QuotaUsage


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


async def consume_quota(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> UUID:
    """Record one use of `limit` by `subject` and return its id, or raise RateLimitError."""
    key = hashlib.sha256(f"{limit.name}:{subject}".encode()).digest()
    await acquire_exclusive_lock(session, int.from_bytes(key[:8], signed=True))

    result = await session.execute(
        select(func.count(), func.min(QuotaUsage.expires_at)).where(
            QuotaUsage.key == key, QuotaUsage.expires_at > now
        )
    )
    usage_count, earliest_expiry = result.one()
    if usage_count >= limit.max_count:
        message = f"Limit of {limit.max_count} {limit.name} reached"
        raise RateLimitError(limit.error_code, message, retry_after=earliest_expiry - now)

    usage_id = uuid4()
    await session.execute(
        insert(QuotaUsage).values(id=usage_id, key=key, expires_at=now + limit.window)
    )
    return usage_id


async def refund_quota(session: AsyncSession, usage_ids: list[UUID]) -> None:
    await session.execute(delete(QuotaUsage).where(QuotaUsage.id.in_(usage_ids)))


async def delete_expired_quota_usages(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(QuotaUsage).where(QuotaUsage.expires_at <= now))
