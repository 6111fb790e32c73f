import asyncio
from datetime import UTC, datetime
from pathlib import Path

from fanfare.core.files import read_limited_file
from fanfare.core.services import FeedSnapshot


class FeedFile:
    def __init__(self, path: Path) -> None:
        self._path = path

    async def read_snapshot(self) -> FeedSnapshot:
        return await asyncio.to_thread(self._read_file)

    def _read_file(self) -> FeedSnapshot:
        content = read_limited_file(self._path)
        return FeedSnapshot(content, datetime.fromtimestamp(self._path.stat().st_mtime, UTC))
