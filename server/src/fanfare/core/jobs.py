import asyncio
import contextlib
import logging
from collections.abc import AsyncIterator, Awaitable, Callable

logger = logging.getLogger(__name__)


class PeriodicJob:
    """Calls `run_once` once per interval. A failed run is logged and the next one is its retry."""

    def __init__(self, run_once: Callable[[], Awaitable[None]], interval_seconds: float) -> None:
        self._run_once = run_once
        self._interval_seconds = interval_seconds
        self._run_requested = asyncio.Event()
        self._last_error_type: type[Exception] | None = None

    def request_run(self) -> None:
        """Skip the current wait. Requests made during a run cause one more run."""
        self._run_requested.set()

    async def run_forever(self) -> None:
        while True:
            next_run_time = asyncio.get_running_loop().time() + self._interval_seconds
            self._run_requested.clear()
            await self._run_and_log()
            with contextlib.suppress(TimeoutError):
                async with asyncio.timeout_at(next_run_time):
                    await self._run_requested.wait()

    async def _run_and_log(self) -> None:
        try:
            await self._run_once()
        except Exception as error:
            # An outage produces one traceback, not one per run.
            if type(error) is not self._last_error_type:
                logger.exception("Job %s failed and will be retried", self._run_once.__name__)
            self._last_error_type = type(error)
        else:
            if self._last_error_type is not None:
                logger.info("Job %s recovered", self._run_once.__name__)
            self._last_error_type = None


@contextlib.asynccontextmanager
async def run_jobs(jobs: list[PeriodicJob]) -> AsyncIterator[None]:
    """Run `jobs` concurrently and cancel them on exit."""
    tasks = [asyncio.create_task(job.run_forever()) for job in jobs]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
