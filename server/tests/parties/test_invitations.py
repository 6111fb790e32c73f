import pytest

from tests.api_requests import invite_addresses
from tests.builders import create_invitation, create_membership
from tests.responses import get_error, select_fields


async def test_invites_each_distinct_address_once(player_client, party):
    response = await invite_addresses(
        player_client, party.id, "Eva@example.com", " eva@EXAMPLE.com"
    )

    assert select_fields(response.json()["invitations"], "email", "status") == [
        ("eva@example.com", "pending")
    ]
    assert response.json()["rejected"] == []


async def test_reports_reason_per_rejected_address(player_client, party, session):
    await create_invitation(session, party, "eva@example.com")
    emails = ["sam@example", "robin@example.com", "eva@example.com", "new@example.com"]

    response = await invite_addresses(player_client, party.id, *emails)

    assert select_fields(response.json()["rejected"], "email", "code") == [
        ("sam@example", "invalid_email"),
        ("robin@example.com", "already_member"),
        ("eva@example.com", "already_invited"),
    ]


async def test_refuses_request_whose_only_address_is_a_member(player_client, party, guest, session):
    await create_membership(session, party, guest)

    response = await invite_addresses(player_client, party.id, "ANA@example.com")

    assert response.status_code == 422
    assert response.json() == {"code": "already_member", "message": "Already a member"}


async def test_declined_address_can_be_invited_again(player_client, party, session):
    await create_invitation(session, party, "eva@example.com", status="declined")

    response = await invite_addresses(player_client, party.id, "eva@example.com")

    assert response.status_code == 200


async def test_lists_only_pending_invitations(player_client, party, session):
    for status in ("pending", "accepted", "declined", "revoked"):
        await create_invitation(session, party, f"{status}@example.com", status=status)

    response = await player_client.get(f"/parties/{party.id}/invites")

    assert [row["email"] for row in response.json()["invitations"]] == ["pending@example.com"]


async def test_invitation_appears_on_challenge_of_invitee(guest_client, guest, party, session):
    invitation = await create_invitation(session, party, guest.email)

    response = await guest_client.get("/me/challenge")

    assert response.json()["invitations"] == [
        {
            "id": str(invitation.id),
            "partyName": "Third Floor",
            "inviterName": "Robin",
            "memberCount": 1,
        }
    ]


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_accepting_or_declining_closes_invitation(
    guest_client, guest, party, session, action
):
    invitation = await create_invitation(session, party, guest.email)

    await guest_client.post(f"/invites/{invitation.id}/{action}")

    assert (await guest_client.get("/me/challenge")).json()["invitations"] == []


@pytest.mark.parametrize(("action", "expected_party_count"), [("accept", 1), ("decline", 0)])
async def test_only_accepting_adds_membership(
    guest_client, guest, party, session, action, expected_party_count
):
    invitation = await create_invitation(session, party, guest.email)

    await guest_client.post(f"/invites/{invitation.id}/{action}")

    assert len((await guest_client.get("/me/challenge")).json()["parties"]) == expected_party_count


@pytest.mark.parametrize("status", ["accepted", "declined", "revoked"])
async def test_closed_invitation_cannot_be_accepted(guest_client, guest, party, session, status):
    invitation = await create_invitation(session, party, guest.email, status=status)

    response = await guest_client.post(f"/invites/{invitation.id}/accept")

    assert get_error(response) == (404, "invitation_not_found")
