import re

import pytest

from tests.builders import create_invitation, create_membership, create_party
from tests.responses import get_error

JOIN_CODE = "ABCDE23456"


@pytest.fixture
async def party(session, player):
    return await create_party(session, player, name="Third Floor", join_code=JOIN_CODE)


async def join_party(client, join_code=JOIN_CODE):
    return await client.post("/parties/join", json={"joinCode": join_code})


async def test_generates_ten_unambiguous_characters(player_client, party):
    responses = [await player_client.post(f"/parties/{party.id}/join-code") for _ in range(50)]

    join_codes = [response.json()["joinCode"] for response in responses]
    assert [code for code in join_codes if not re.fullmatch(r"[2-9A-HJKMNP-Z]{10}", code)] == []


@pytest.mark.parametrize(
    "typed_code", ["ABCDE23456", "abcde-23456", " Abcde 234 56\n", "ABCDE–23456"]
)
async def test_joins_with_code_as_typed(guest_client, party, typed_code):
    response = await join_party(guest_client, typed_code)

    assert (response.json()["id"], response.json()["memberCount"]) == (str(party.id), 2)


async def test_preview_describes_party_without_joining(guest_client, party):
    response = await guest_client.post("/parties/join-preview", json={"joinCode": JOIN_CODE})

    assert response.json() == {"name": "Third Floor", "memberCount": 1, "isMember": False}


async def test_joining_twice_adds_one_member(guest_client, party):
    await join_party(guest_client)

    response = await join_party(guest_client)

    assert response.json()["memberCount"] == 2


async def test_joining_closes_pending_invitation(guest_client, guest, party, session):
    await create_invitation(session, party, guest.email)

    await join_party(guest_client)

    assert (await guest_client.get("/me/challenge")).json()["invitations"] == []


async def test_only_owner_reads_code(player_client, guest_client, party):
    await join_party(guest_client)

    responses = [
        await client.get(f"/parties/{party.id}") for client in (player_client, guest_client)
    ]

    assert [response.json()["joinCode"] for response in responses] == [JOIN_CODE, None]


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_replacing_or_disabling_invalidates_code(player_client, guest_client, party, method):
    await player_client.request(method, f"/parties/{party.id}/join-code")

    response = await join_party(guest_client)

    assert get_error(response) == (404, "join_code_not_found")


async def test_removed_member_cannot_rejoin_with_previous_code(
    player_client, guest_client, guest, party
):
    await join_party(guest_client)
    await player_client.delete(f"/parties/{party.id}/members/{guest.id}")

    response = await join_party(guest_client)

    assert get_error(response) == (404, "join_code_not_found")


async def test_leaving_keeps_code(player_client, guest_client, guest, party):
    await join_party(guest_client)

    await guest_client.delete(f"/parties/{party.id}/members/{guest.id}")

    assert (await player_client.get(f"/parties/{party.id}")).json()["joinCode"] == JOIN_CODE


async def test_removing_member_creates_no_code(player_client, player, guest, session):
    party = await create_party(session, player, join_code=None)
    await create_membership(session, party, guest)

    await player_client.delete(f"/parties/{party.id}/members/{guest.id}")

    assert (await player_client.get(f"/parties/{party.id}")).json()["joinCode"] is None
