import json
import subprocess
from contextlib import ExitStack, suppress

import httpx
import pytest

from dev.processes import FANFARE_COMMAND, build_environment, find_free_port, run_process
from tests.builders import create_prediction
from tests.feed_builders import build_feed, build_finished_record, build_scheduled_record
from tests.queries import load_match
from tests.waiting import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "commands.log"


@pytest.fixture
def wait_for_log(log_path):
    """A function that returns once the commands have logged `text` `min_count` times."""

    async def wait_for_log(text, min_count=1):
        async def is_logged():
            return log_path.read_text().count(text) >= min_count

        await wait_until(is_logged)

    return wait_for_log


@pytest.fixture
def write_feed(feed_path):
    return lambda *records: feed_path.write_text(json.dumps(build_feed(*records)))


@pytest.fixture
async def unscored_exact_prediction(import_matches, session, player, write_feed):
    await import_matches(build_scheduled_record())
    await create_prediction(session, player, await load_match(session), (2, 1))
    write_feed(build_finished_record(2, 1))


@pytest.fixture
def environment(database_url, session_factory, feed_path):
    return build_environment(database_url, feed_path)


@pytest.fixture
def run_command(environment):
    return lambda *arguments: subprocess.run(
        [FANFARE_COMMAND, *arguments],
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@pytest.fixture
def start_command(environment, log_path):
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(
            run_process([FANFARE_COMMAND, *arguments], environment, log_path)
        )


@pytest.fixture
async def api_client(start_command):
    """A client of a running `fanfare serve`."""
    port = find_free_port()
    start_command("serve", "--port", str(port))
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:

        async def is_healthy():
            with suppress(httpx.ConnectError):
                return (await client.get("/health")).is_success

        await wait_until(is_healthy)
        yield client
