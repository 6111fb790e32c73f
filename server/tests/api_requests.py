JSON_HEADERS = {"Content-Type": "application/json"}


async def invite_addresses(client, party_id, *emails, **fields):
    return await client.post(f"/parties/{party_id}/invites", json={"emails": emails, **fields})
