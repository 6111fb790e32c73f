import asyncio
from datetime import UTC, datetime, timedelta

from fanfare.core.database import SessionFactory
from fanfare.matches.service import EMPTY_SNAPSHOT, MatchSnapshot, load_match_snapshot

TIME_TO_LIVE = timedelta(seconds=1)
NOT_LOADED = datetime.min.replace(tzinfo=UTC)


class MatchCache:
    """Serves every poll of one API process from one query per second."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._lock = asyncio.Lock()
        self._snapshot = EMPTY_SNAPSHOT
        self._loaded_at = NOT_LOADED

    async def get_snapshot(self, now: datetime) -> MatchSnapshot:
        async with self._lock:
            # The absolute value also expires the snapshot when the system clock is set back.
            if abs(now - self._loaded_at) >= TIME_TO_LIVE:
                async with self._session_factory() as session:
                    self._snapshot = await load_match_snapshot(session)
                self._loaded_at = now
            return self._snapshot

    async def expire_snapshot(self) -> None:
        """Discard the snapshot, including one that is being loaded."""
        async with self._lock:
            self._loaded_at = NOT_LOADED
