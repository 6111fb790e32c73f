import asyncio
from pathlib import Path

from fanfare.core.files import read_file_snapshot
from fanfare.core.services import FeedSnapshot


class FeedFile:
    def __init__(self, path: Path) -> None:
        self._path = path

    async def read_snapshot(self) -> FeedSnapshot:
        return await asyncio.to_thread(read_file_snapshot, self._path)
