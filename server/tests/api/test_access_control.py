"""Calls every private endpoint in every role."""

import re
from uuid import uuid4

import pytest

from tests.builders import (
    create_invitation,
    create_match,
    create_membership,
    create_party,
    create_prediction,
    create_started_match,
    create_user,
)

ROLES = ("signed_out", "non_member", "member", "owner")
HIDDEN_GOALS = 17
PARTY_NAME_BODY = {"name": "Family"}
JOIN_CODE_BODY = {"joinCode": "ABCDE23456"}

# Request line, JSON body, and the expected status for each of ROLES.
CALLS = [
    ("GET /me", None, (401, 200, 200, 200)),
    ("PATCH /me", {}, (401, 200, 200, 200)),
    ("PUT /me/password", {"password": "correct horse"}, (401, 204, 204, 204)),
    ("POST /auth/sign-out", None, (401, 204, 204, 204)),
    ("DELETE /account", None, (401, 204, 204, 204)),
    ("PUT /device", {"token": str(uuid4()), "platform": "ios"}, (204, 204, 204, 204)),
    ("GET /me/challenge", None, (401, 200, 200, 200)),
    ("GET /leaderboard", None, (401, 200, 200, 200)),
    ("GET /predictions", None, (401, 200, 200, 200)),
    ("PUT /predictions/{matchId}", {"homeGoals": 1, "awayGoals": 0}, (401, 200, 200, 200)),
    ("POST /predictions/batch", {"predictions": []}, (401, 200, 200, 200)),
    ("GET /matches/{matchId}/predictions", None, (401, 409, 409, 409)),
    ("GET /matches/{postponedMatchId}/predictions", None, (401, 409, 409, 409)),
    ("GET /matches/{liveMatchId}/predictions", None, (401, 200, 200, 200)),
    ("POST /parties", PARTY_NAME_BODY, (401, 201, 201, 201)),
    ("POST /parties/join-preview", JOIN_CODE_BODY, (401, 200, 200, 200)),
    ("POST /parties/join", JOIN_CODE_BODY, (401, 200, 200, 200)),
    ("GET /parties/{partyId}", None, (401, 404, 200, 200)),
    ("PATCH /parties/{partyId}", PARTY_NAME_BODY, (401, 404, 403, 200)),
    ("DELETE /parties/{partyId}", None, (401, 404, 403, 204)),
    ("GET /parties/{partyId}/leaderboard", None, (401, 404, 200, 200)),
    ("GET /parties/{partyId}/members/{userId}/predictions", None, (401, 404, 200, 200)),
    ("DELETE /parties/{partyId}/members/{userId}", None, (401, 404, 403, 204)),
    ("POST /parties/{partyId}/join-code", None, (401, 404, 403, 200)),
    ("DELETE /parties/{partyId}/join-code", None, (401, 404, 403, 204)),
    ("GET /parties/{partyId}/invites", None, (401, 404, 403, 200)),
    ("POST /parties/{partyId}/invites", {"emails": ["typed@example.org"]}, (401, 404, 403, 200)),
    ("POST /invites/{invitationId}/accept", None, (401, 404, 404, 404)),
    ("POST /invites/{invitationId}/decline", None, (401, 404, 404, 404)),
    ("POST /invites/{invitationId}/revoke", None, (401, 404, 404, 204)),
]
CASES = [
    pytest.param(role, request_line, body, status, id=f"{role} {request_line}")
    for request_line, body, statuses in CALLS
    for role, status in zip(ROLES, statuses, strict=True)
]


@pytest.fixture
async def call_endpoint(session, client, create_client):
    """Creates a party whose member `opponent` has predictions that are not revealed yet."""
    users = {
        name: await create_user(session, email=f"{name}@example.com")
        for name in ("non_member", "member", "owner", "opponent")
    }
    party = await create_party(session, users["owner"], join_code=JOIN_CODE_BODY["joinCode"])
    await create_membership(session, party, users["member"])
    await create_membership(session, party, users["opponent"])
    hidden_matches = [
        await create_match(session, status=status) for status in ("scheduled", "postponed")
    ]
    for match in hidden_matches:
        await create_prediction(session, users["opponent"], match, (HIDDEN_GOALS, HIDDEN_GOALS))
    ids = {
        "partyId": party.id,
        "userId": users["opponent"].id,
        "invitationId": (await create_invitation(session, party, "typed@example.com")).id,
        "matchId": hidden_matches[0].id,
        "postponedMatchId": hidden_matches[1].id,
        "liveMatchId": (await create_started_match(session, "live", (0, 0))).id,
    }

    async def call_endpoint(role, request_line, body):
        role_client = client if role == "signed_out" else await create_client(users[role])
        method, path = request_line.format(**ids).split()
        return await role_client.request(
            method, path, json=body, headers={"X-Install-Id": str(uuid4())}
        )

    return call_endpoint


def find_leaks(role, response_text):
    visible_addresses = {f"{role}@example.com"}
    if role == "owner":
        visible_addresses |= {"typed@example.com", "typed@example.org"}
    private_values = re.findall(rf'\w+@example\.\w+|Goals":{HIDDEN_GOALS}', response_text)
    return set(private_values) - visible_addresses


@pytest.mark.parametrize(("role", "request_line", "body", "expected_status"), CASES)
async def test_returns_expected_status_for_each_role(
    call_endpoint, role, request_line, body, expected_status
):
    response = await call_endpoint(role, request_line, body)

    assert response.status_code == expected_status


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(("request_line", "body"), [call[:2] for call in CALLS])
async def test_reveals_no_address_or_hidden_prediction(call_endpoint, role, request_line, body):
    response = await call_endpoint(role, request_line, body)

    assert find_leaks(role, response.text) == set()


async def test_table_covers_every_private_endpoint(app):
    private_endpoints = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    }

    assert private_endpoints - {request_line for request_line, _, _ in CALLS} == set()
