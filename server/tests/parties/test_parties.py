import pytest

from tests.builders import create_invitation, create_match, create_membership, create_prediction
from tests.responses import get_error


async def test_creates_party_with_owner_as_only_member(player_client, player):
    response = await player_client.post("/parties", json={"name": "  Family "})

    assert response.json() == {
        "id": response.json()["id"],
        "name": "Family",
        "ownerId": str(player.id),
        "createdAt": "2022-12-01T12:00:00Z",
        "memberCount": 1,
        "memberLimit": 50,
        "joinCode": None,
    }


@pytest.mark.parametrize("name", [" ab ", "x" * 41, "Family\nBcc: a@example.com"])
async def test_rejects_party_name(player_client, name):
    response = await player_client.post("/parties", json={"name": name})

    assert response.status_code == 422


async def test_renames_party(player_client, party):
    response = await player_client.patch(f"/parties/{party.id}", json={"name": "Fourth Floor"})

    assert response.json()["name"] == "Fourth Floor"


async def test_deleting_party_removes_it_for_members(
    player_client, guest_client, guest, party, session
):
    await create_membership(session, party, guest)

    await player_client.delete(f"/parties/{party.id}")

    assert (await guest_client.get("/me/challenge")).json()["parties"] == []


async def test_deleting_party_removes_its_invitations(
    player_client, guest_client, guest, party, session
):
    await create_invitation(session, party, guest.email)

    await player_client.delete(f"/parties/{party.id}")

    assert (await guest_client.get("/me/challenge")).json()["invitations"] == []


async def test_deleting_party_keeps_predictions(player_client, player, party, session):
    await create_prediction(session, player, await create_match(session), (2, 1))

    await player_client.delete(f"/parties/{party.id}")

    assert len((await player_client.get("/predictions")).json()["predictions"]) == 1


async def test_member_can_leave(guest_client, guest, party, session):
    await create_membership(session, party, guest)

    await guest_client.delete(f"/parties/{party.id}/members/{guest.id}")

    assert (await guest_client.get(f"/parties/{party.id}")).status_code == 404


async def test_owner_can_remove_member(player_client, guest_client, guest, party, session):
    await create_membership(session, party, guest)

    await player_client.delete(f"/parties/{party.id}/members/{guest.id}")

    assert (await guest_client.get(f"/parties/{party.id}")).status_code == 404


async def test_owner_cannot_leave(player_client, player, party):
    response = await player_client.delete(f"/parties/{party.id}/members/{player.id}")

    assert get_error(response) == (422, "owner_cannot_leave")
