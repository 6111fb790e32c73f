"""Runs production commands as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.server import DEV_JWT_SECRET

FANFARE_COMMAND = str(Path(sys.executable).with_name("fanfare"))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(database_url: str, feed_path: Path) -> dict[str, str]:
    """Return complete production settings. Nothing listens on the SMTP port yet."""
    return os.environ | {
        "DATABASE_URL": database_url,
        "FEED_PATH": str(feed_path),
        "JWT_SECRET": DEV_JWT_SECRET,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Fanfare <fanfare@example.com>",
    }


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Append the output of `command` to `log_path`, and kill the process on exit."""
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            yield process
        finally:
            process.kill()
