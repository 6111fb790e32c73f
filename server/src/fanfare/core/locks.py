"""PostgreSQL advisory locks. Each is released when its transaction ends."""

from enum import IntEnum

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession


class AdvisoryLock(IntEnum):
    # Exclusive for the feed import. Shared by prediction writes, kickoff events and scoring.
    MATCHES = 1
    # Exclusive for scoring and account deletion. Never requested while MATCHES is held.
    SCORING = 2
    # Exclusive while the stored outcome counts of a match are written.
    OUTCOME_COUNTS = 3


LOCK_KEY = bindparam("key", type_=BigInteger)
SELECT_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))
SELECT_EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(LOCK_KEY))


async def acquire_shared_lock(session: AsyncSession, key: int) -> None:
    await session.execute(SELECT_SHARED_LOCK, {"key": key})


async def acquire_exclusive_lock(session: AsyncSession, key: int) -> None:
    await session.execute(SELECT_EXCLUSIVE_LOCK, {"key": key})
