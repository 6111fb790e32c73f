import asyncio
from datetime import UTC, datetime, timedelta

from fanfare.core.database import SessionFactory
from fanfare.core.services import Clock
from fanfare.matches.service import EMPTY_SNAPSHOT, MatchSnapshot, load_match_snapshot

TIME_TO_LIVE = timedelta(seconds=1)
LOAD_TIMEOUT_SECONDS = 8
NOT_LOADED = datetime.min.replace(tzinfo=UTC)


class MatchCache:
    """Serves every poll of one API process from one query per second."""

    def __init__(self, session_factory: SessionFactory, clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._lock = asyncio.Lock()
        self._snapshot = EMPTY_SNAPSHOT
        self._loaded_at = NOT_LOADED

    async def get_snapshot(self) -> MatchSnapshot:
        if self._is_expired():
            async with asyncio.timeout(LOAD_TIMEOUT_SECONDS), self._lock:
                # The request that held the lock before may have loaded it.
                if self._is_expired():
                    async with self._session_factory() as session:
                        self._snapshot = await load_match_snapshot(session)
                    self._loaded_at = self._clock.now()
        return self._snapshot

    def _is_expired(self) -> bool:
        # The absolute value also expires the snapshot when the system clock is set back.
        return abs(self._clock.now() - self._loaded_at) >= TIME_TO_LIVE

    async def expire_snapshot(self) -> None:
        """Discard the snapshot, including one that is being loaded."""
        async with self._lock:
            self._loaded_at = NOT_LOADED
