from uuid import uuid4

import pytest
from sqlalchemy import func, select

from fanfare.models.base import Base
from tests.api_requests import invite_addresses
from tests.builders import (
    create_invitation,
    create_match,
    create_membership,
    create_party,
    create_prediction,
    create_totals,
    create_user,
)


async def count_rows(session, table_name):
    return await session.scalar(select(func.count()).select_from(Base.metadata.tables[table_name]))


@pytest.fixture
async def personal_data(player_client, player, party, session):
    await create_prediction(session, player, await create_match(session), (2, 1))
    await create_totals(session, player, exact_hits=1)
    await create_invitation(session, party, "ana@example.com")
    await player_client.post("/auth/code/request", json={"email": player.email})
    device = {"token": str(uuid4()), "platform": "ios"}
    await player_client.put("/device", json=device, headers={"X-Install-Id": str(uuid4())})


@pytest.mark.usefixtures("personal_data")
@pytest.mark.parametrize(
    "table_name",
    [
        "users",
        "sign_ins",
        "sign_in_codes",
        "devices",
        "predictions",
        "score_totals",
        "parties",
        "memberships",
        "invitations",
    ],
)
async def test_removes_personal_data(player_client, session, table_name):
    initial_row_count = await count_rows(session, table_name)

    await player_client.delete("/account")

    assert (initial_row_count, await count_rows(session, table_name)) == (1, 0)


@pytest.mark.parametrize("table_name", ["invitations", "outbox"])
async def test_removes_invitation_to_deleted_address(
    player_client, player, session, create_client, table_name
):
    owner = await create_user(session)
    party = await create_party(session, owner)
    await invite_addresses(await create_client(owner), party.id, player.email)
    initial_row_count = await count_rows(session, table_name)

    await player_client.delete("/account")

    assert (initial_row_count, await count_rows(session, table_name)) == (1, 0)


async def test_keeps_predictions_of_members_of_owned_party(player_client, party, session):
    member = await create_user(session)
    await create_membership(session, party, member)
    await create_prediction(session, member, await create_match(session), (1, 0))

    await player_client.delete("/account")

    assert await count_rows(session, "predictions") == 1


async def test_invalidates_token(player_client):
    await player_client.delete("/account")

    response = await player_client.get("/predictions")

    assert response.status_code == 401
