"""No input produces a 500 or a response that the OpenAPI file does not declare."""

import asyncio
import json
import sys
from pathlib import Path
from uuid import uuid4

import pytest

from tests.builders import create_invitation, create_match, create_tournament

INVALID_VALUES = [
    "ab\x00cdefgh",
    "ab\ud800cdefgh",
    "a\x00@example.com",
    "\udfff@example.com",
    10**40,
    -1,
    1e400,
    "",
    [],
    {},
    None,
]
BODIES = {
    "POST /auth/code/request": {"email": "ana@example.com", "language": "en"},
    "POST /auth/code/verify": {"email": "ana@example.com", "code": "123456"},
    "POST /auth/password": {"email": "ana@example.com", "password": "correct horse"},
    "POST /auth/refresh": {"refreshToken": "a.b.c"},
    "PUT /me/password": {"password": "correct horse"},
    "PATCH /me": {"displayName": "Robin", "favouriteTeamId": "JPN", "alertGoal": True},
    "PUT /predictions/{matchId}": {"homeGoals": 1, "awayGoals": 0, "editedAt": None},
    "POST /predictions/batch": {"predictions": []},
    "POST /parties": {"name": "Family"},
    "POST /parties/join": {"joinCode": "ABCDE23456"},
    "POST /parties/{partyId}/invites": {"emails": ["ana@example.com"]},
    "PUT /device": {"token": str(uuid4()), "platform": "ios", "favouriteTeamId": None},
}


@pytest.fixture
async def path_parameters(session, player, party):
    await create_tournament(session)
    return {
        "matchId": (await create_match(session)).id,
        "partyId": party.id,
        "userId": player.id,
        "invitationId": (await create_invitation(session, party, "eva@example.com")).id,
    }


@pytest.mark.parametrize("request_line", BODIES)
async def test_invalid_value_causes_no_server_error(player_client, path_parameters, request_line):
    await player_client.post("/auth/code/request", json={"email": "ana@example.com"})
    method, path = request_line.format(**path_parameters).split()
    headers = {"Content-Type": "application/json", "X-Install-Id": str(uuid4())}
    values = [*INVALID_VALUES, *([f"{uuid4().hex}@example.com", value] for value in INVALID_VALUES)]
    bodies = [
        BODIES[request_line] | {key: value} for key in BODIES[request_line] for value in values
    ]

    responses = [
        await player_client.request(method, path, content=json.dumps(body), headers=headers)
        for body in bodies
    ]

    assert max(response.status_code for response in responses) < 500


@pytest.mark.usefixtures("path_parameters")
async def test_schemathesis_finds_no_failure(server_address, player_client, tmp_path):
    process = await asyncio.create_subprocess_exec(
        # The script's own interpreter path can be relative to the server directory.
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        Path(__file__).parents[2] / "openapi.json",
        f"--url=http://{server_address}",
        f"--header=Authorization: {player_client.headers['Authorization']}",
        "--checks=not_a_server_error,status_code_conformance,response_schema_conformance",
        # These two would end the sign-in that the other operations need.
        "--exclude-operation-id-regex=^(sign_out|delete_account)$",
        "--phases=fuzzing",
        "--max-examples=15",
        "--seed=2022",
        "--suppress-health-check=all",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )

    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
