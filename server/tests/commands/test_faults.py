"""Faults injected into the production commands, which use the system clock."""

import asyncio
import json
import socket
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, text
from websockets.asyncio.client import connect

from fanfare.models.alert import AlertEvent
from fanfare.models.match import Match
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import ScoreTotal
from tests.api_requests import invite_addresses
from tests.builders import create_match
from tests.feed_builders import (
    GOAL_RECORD,
    OTHER_FIXTURE,
    build_finished_record,
    build_live_record,
)
from tests.queries import load_match
from tests.smtp_server import run_smtp_server
from tests.waiting import TIMEOUT_SECONDS, receive_json, wait_until, wait_until_blocked

EMAIL = "ana@example.com"
DEVICE_CREDENTIALS = {"installId": str(uuid4()), "token": str(uuid4())}
TERMINATE_COMMAND_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'command'"
)


@pytest.fixture
def environment(environment, database_url):
    separator = "&" if "?" in database_url else "?"
    return environment | {"DATABASE_URL": f"{database_url}{separator}application_name=command"}


@pytest.fixture
async def sign_in_secrets(api_client, environment):
    """Signs `api_client` in through real SMTP, and returns the code and both tokens."""
    with run_smtp_server(int(environment["SMTP_PORT"])) as inbox:
        await api_client.post("/auth/code/request", json={"email": EMAIL})
    code = inbox.messages[0]["Subject"][:6]
    tokens = (
        await api_client.post("/auth/code/verify", json={"email": EMAIL, "code": code})
    ).json()
    api_client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return [code, tokens["accessToken"], tokens["refreshToken"]]


async def connect_device(api_client):
    device = {"token": DEVICE_CREDENTIALS["token"], "platform": "ios", "alertScope": "all"}
    await api_client.put(
        "/device", json=device, headers={"X-Install-Id": DEVICE_CREDENTIALS["installId"]}
    )
    stream = await connect(str(api_client.base_url.copy_with(scheme="ws", path="/alerts/stream")))
    await stream.send(json.dumps(DEVICE_CREDENTIALS))
    return stream


@pytest.mark.usefixtures("unscored_exact_prediction")
async def test_next_worker_completes_scoring_of_killed_worker(
    start_command, session, session_factory
):
    async with session_factory.begin() as blocking_session:
        await blocking_session.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await blocking_session.execute(text("LOCK score_histogram"))
        worker_process = start_command("worker")
        await wait_until_blocked(session_factory)
        worker_process.kill()

    start_command("worker")

    assert await wait_until(lambda: session.scalar(select(ScoreTotal.points))) == 3


async def test_concurrent_workers_create_one_alert(
    start_command, write_feed, wait_for_log, session
):
    # Each worker logs the invalid record once, after its own import has committed.
    write_feed(GOAL_RECORD, build_finished_record(None, None, **OTHER_FIXTURE))

    start_command("worker")
    start_command("worker")
    await wait_for_log("homeScore is null", min_count=2)

    assert list(await session.scalars(select(AlertEvent.type))) == ["goal"]


async def test_restarted_worker_repeats_no_alert(start_command, write_feed, session):
    write_feed(GOAL_RECORD)
    worker_process = start_command("worker")
    await wait_until(lambda: load_match(session))
    worker_process.kill()
    write_feed(GOAL_RECORD | {"minute": 70})

    start_command("worker")
    await wait_until(lambda: session.scalar(select(Match.minute)))

    assert list(await session.scalars(select(AlertEvent.type))) == ["goal"]


async def test_alert_arrives_after_database_connections_are_lost(
    api_client, start_command, write_feed, session
):
    write_feed(build_live_record(0, 0))
    start_command("worker")
    await wait_until(lambda: load_match(session))

    async with await connect_device(api_client) as stream:
        write_feed(GOAL_RECORD)
        await stream.send(json.dumps({"acknowledgedKey": (await receive_json(stream))["key"]}))

        await session.execute(TERMINATE_COMMAND_CONNECTIONS)
        write_feed(build_live_record(0, 0))
        alert = await receive_json(stream)

    assert alert["type"] == "goalDisallowed"


@pytest.mark.usefixtures("sign_in_secrets")
async def test_acknowledged_predictions_survive_lost_database_connections(api_client, session):
    kickoff_utc = datetime.now(UTC) + timedelta(days=1)
    match_ids = [(await create_match(session, kickoff_utc=kickoff_utc)).id for _ in range(60)]
    score = {"homeGoals": 2, "awayGoals": 1}
    requests = [
        asyncio.create_task(api_client.put(f"/predictions/{match_id}", json=score))
        for match_id in match_ids
    ]

    await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)
    await session.execute(TERMINATE_COMMAND_CONNECTIONS)
    responses = await asyncio.gather(*requests)

    acknowledged_ids = {response.json()["matchId"] for response in responses if response.is_success}
    stored_ids = set(map(str, await session.scalars(select(Prediction.match_id))))
    assert set() < acknowledged_ids <= stored_ids


async def test_only_first_request_fails_after_database_connections_are_lost(api_client, session):
    await session.execute(TERMINATE_COMMAND_CONNECTIONS)

    responses = [await api_client.get("/health") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_hanging_smtp_server_blocks_no_other_request(api_client, environment):
    with socket.create_server(("127.0.0.1", int(environment["SMTP_PORT"]))) as listener:
        code_requests = asyncio.gather(
            *(
                api_client.post("/auth/code/request", json={"email": f"{index}{EMAIL}"})
                for index in range(15)
            )
        )
        listener.settimeout(TIMEOUT_SECONDS)
        connections = [(await asyncio.to_thread(listener.accept))[0] for _ in range(15)]

        response = await api_client.get("/health")

        for connection in connections:
            connection.close()
    await code_requests

    assert response.status_code == 200


async def test_logs_contain_no_secret_or_address(
    api_client, sign_in_secrets, start_command, wait_for_log, log_path
):
    password = "correct horse"
    party = (await api_client.post("/parties", json={"name": "Family"})).json()
    start_command("worker")

    await api_client.put("/me/password", json={"password": password})
    await invite_addresses(api_client, party["id"], "guest@example.com")
    await api_client.post("/auth/password", json={"email": EMAIL, "password": password * 2})
    await api_client.post("/auth/code/request", json={"email": "other@example.com"})
    await (await connect_device(api_client)).close()
    await wait_for_log("Will retry the e-mail")

    log_text = log_path.read_text()
    private_values = [*sign_in_secrets, *DEVICE_CREDENTIALS.values(), password, "@example.com"]
    assert "Could not send a sign-in code" in log_text
    assert [value for value in private_values if value in log_text] == []
