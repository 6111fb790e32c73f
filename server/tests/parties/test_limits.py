import asyncio

from tests.api_requests import invite_addresses
from tests.builders import add_members, create_invitation, create_party, create_user
from tests.responses import count_statuses, get_error


async def test_concurrent_accepts_stop_at_50_members(player_client, party, session, create_client):
    await add_members(session, party, 44)
    requests = []
    for _ in range(20):
        invitee = await create_user(session)
        invitation = await create_invitation(session, party, invitee.email)
        requests.append((await create_client(invitee)).post(f"/invites/{invitation.id}/accept"))

    await asyncio.gather(*requests)

    assert (await player_client.get(f"/parties/{party.id}")).json()["memberCount"] == 50


async def test_concurrent_joins_stop_at_50_members(player, session, create_client):
    await add_members(session, await create_party(session, player, join_code="ABCDE23456"), 44)
    clients = [await create_client(await create_user(session)) for _ in range(20)]

    responses = await asyncio.gather(
        *(client.post("/parties/join", json={"joinCode": "ABCDE23456"}) for client in clients)
    )

    assert count_statuses(responses) == {200: 5, 422: 15}


async def test_concurrent_creates_accepts_and_joins_stop_at_20_parties(
    guest_client, guest, session
):
    requests = []
    for index in range(12):
        join_code_party = await create_party(
            session, await create_user(session), join_code=f"C{index}"
        )
        inviting_party = await create_party(session, await create_user(session))
        invitation = await create_invitation(session, inviting_party, guest.email)
        requests += [
            guest_client.post("/parties", json={"name": "Family"}),
            guest_client.post("/parties/join", json={"joinCode": join_code_party.join_code}),
            guest_client.post(f"/invites/{invitation.id}/accept"),
        ]

    await asyncio.gather(*requests)

    assert len((await guest_client.get("/me/challenge")).json()["parties"]) == 20


async def test_names_reason_for_21st_party(player_client, player, session):
    for _ in range(20):
        await create_party(session, player)

    response = await player_client.post("/parties", json={"name": "Family"})

    assert get_error(response) == (422, "party_limit_reached")


async def test_full_party_leaves_invitation_pending(guest_client, guest, party, session):
    invitation = await create_invitation(session, party, guest.email)
    await add_members(session, party, 49)

    response = await guest_client.post(f"/invites/{invitation.id}/accept")

    await session.refresh(invitation)
    assert (get_error(response), invitation.status) == ((422, "party_full"), "pending")


async def test_full_party_cannot_invite(player_client, party, session):
    await add_members(session, party, 49)

    response = await invite_addresses(player_client, party.id, "eva@example.com")

    assert get_error(response) == (422, "party_full")


async def test_limit_of_200_invitations_a_day_survives_party_deletion(
    player_client, player, party, session
):
    emails = [f"guest{index}@example.com" for index in range(201)]
    other_party = await create_party(session, player)
    await invite_addresses(player_client, other_party.id, *emails[:199])
    await player_client.delete(f"/parties/{other_party.id}")

    response = await invite_addresses(player_client, party.id, *emails[199:])

    assert response.json()["rejected"] == [
        {"email": "guest200@example.com", "code": "invitation_limit_reached"}
    ]


async def test_30_people_sign_up_and_accept_from_one_ip_address(player_client, client, party):
    emails = [f"colleague{index}@example.com" for index in range(30)]
    await invite_addresses(player_client, party.id, *emails)

    async def sign_up_and_accept(email):
        await client.post("/auth/code/request", json={"email": email})
        response = await client.post("/auth/code/verify", json={"email": email, "code": "123456"})
        headers = {"Authorization": f"Bearer {response.json()['accessToken']}"}
        [invitation] = (await client.get("/me/challenge", headers=headers)).json()["invitations"]
        return await client.post(f"/invites/{invitation['id']}/accept", headers=headers)

    responses = await asyncio.gather(*map(sign_up_and_accept, emails))

    assert count_statuses(responses) == {204: 30}
