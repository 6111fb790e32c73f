import json
import signal

import pytest
from sqlalchemy import select

from fanfare.models.ranking import ScoreTotal
from tests.feed_builders import OTHER_FIXTURE, build_finished_record
from tests.queries import load_match
from tests.waiting import TIMEOUT_SECONDS, wait_until


@pytest.mark.parametrize(
    ("command_name", "variable"),
    [
        ("migrate", "DATABASE_URL"),
        ("serve", "JWT_SECRET"),
        ("serve", "SMTP_HOST"),
        ("worker", "MAIL_FROM"),
        ("import-feed", "FEED_PATH"),
    ],
)
def test_names_missing_variable(run_command, environment, command_name, variable):
    del environment[variable]

    result = run_command(command_name)

    assert (result.returncode, result.stderr) == (1, f"{variable}: Field required\n")


def test_reports_unreachable_database_in_one_line(run_command, environment, tmp_path):
    environment["DATABASE_URL"] = f"postgresql:///fanfare?host={tmp_path}"

    result = run_command("migrate")

    assert result.stderr == "DATABASE_URL: [Errno 2] No such file or directory\n"


def test_accepts_sslmode_in_database_url(run_command, environment, database_url):
    environment["DATABASE_URL"] += f"{'&' if '?' in database_url else '?'}sslmode=prefer"

    result = run_command("migrate")

    assert result.returncode == 0


async def test_import_stores_feed_file(run_command, write_feed, session):
    write_feed(build_finished_record(2, 1))

    result = run_command("import-feed")

    assert (result.returncode, (await load_match(session)).home_score) == (0, 2)


@pytest.mark.usefixtures("unscored_exact_prediction")
async def test_import_scores_predictions(run_command, session):
    run_command("import-feed")

    assert await session.scalar(select(ScoreTotal.points)) == 3


def test_import_prints_one_line_per_problem(run_command, write_feed):
    write_feed(build_finished_record(None, 1), build_finished_record(1, None, **OTHER_FIXTURE))

    result = run_command("import-feed")

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        "match providerId='43': status is 'finished' but homeScore is null",
        "match providerId='44': status is 'finished' but awayScore is null",
    ]


def test_converter_prints_feed(run_command, tmp_path):
    match = {
        "round": "Final",
        "date": "2024-07-14",
        "time": "21:00",
        "team1": "Spain",
        "team2": "England",
        "ground": "Berlin",
    }
    source_path = tmp_path / "euro.json"
    source_path.write_text(json.dumps({"name": "Euro 2024", "matches": [match]}))

    result = run_command(
        "convert-openfootball", source_path, "--tie-break=headToHead", "--time-zone=Europe/Berlin"
    )

    assert json.loads(result.stdout)["matches"][0]["kickoffUtc"] == "2024-07-14T19:00:00Z"


async def test_serves_on_loopback_by_default(
    start_command, wait_for_log, log_path, unused_tcp_port
):
    start_command("serve", "--port", str(unused_tcp_port))
    await wait_for_log("Serving on")

    assert f"Serving on 127.0.0.1:{unused_tcp_port}" in log_path.read_text()


async def test_worker_exits_cleanly_on_sigterm(start_command, write_feed, session):
    write_feed(build_finished_record(2, 1))
    worker_process = start_command("worker")
    await wait_until(lambda: load_match(session))

    worker_process.send_signal(signal.SIGTERM)

    assert worker_process.wait(TIMEOUT_SECONDS) == 0
