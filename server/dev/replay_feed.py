"""The ScoreFeed stand-in. Its position in the tournament is stored in the dev database."""

import json
from datetime import UTC, datetime, timedelta

from sqlalchemy import Column, Interval, MetaData, Table, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.replay import build_feed
from fanfare.core.database import SessionFactory
from fanfare.core.services import Clock, FeedSnapshot

# When Japan–Spain and Costa Rica–Germany began their second half.
START_TIME = datetime(2022, 12, 1, 20, 2, tzinfo=UTC)
SHIFT_UNIT = timedelta(minutes=30)

# The schema also marks a database as one that the dev server may change.
DEV_SCHEMA = "fanfare_dev"
REPLAY_TABLE = Table(
    "replay", MetaData(schema=DEV_SCHEMA), Column("kickoff_shift", Interval, nullable=False)
)


class ReplayFeed:
    def __init__(self, session_factory: SessionFactory, clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock

    async def read_snapshot(self) -> FeedSnapshot:
        async with self._session_factory() as session:
            kickoff_shift = (await session.execute(select(REPLAY_TABLE))).scalar_one()
        now = self._clock.now()
        return FeedSnapshot(json.dumps(build_feed(now, kickoff_shift)).encode(), now)


def compute_initial_shift(now: datetime, start_time: datetime = START_TIME) -> timedelta:
    return (now - start_time) // SHIFT_UNIT * SHIFT_UNIT


async def restart_replay(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(REPLAY_TABLE))
    await session.execute(insert(REPLAY_TABLE).values(kickoff_shift=compute_initial_shift(now)))


async def advance_replay(session: AsyncSession, duration: timedelta) -> None:
    await session.execute(
        update(REPLAY_TABLE).values(kickoff_shift=REPLAY_TABLE.c.kickoff_shift - duration)
    )
