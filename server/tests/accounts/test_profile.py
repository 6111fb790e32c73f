import pytest

from tests.builders import create_team
from tests.responses import get_error


async def test_returns_default_profile(player_client, player):
    response = await player_client.get("/me")

    assert response.json() == {
        "id": str(player.id),
        "displayName": "Robin",
        "email": "robin@example.com",
        "favouriteTeamId": None,
        "language": "auto",
        "alertScope": "favourite",
        "alertKickoff": True,
        "alertGoal": True,
        "alertFullTime": True,
        "hasPassword": False,
        "createdAt": "2022-12-01T12:00:00Z",
    }


async def test_changes_only_given_fields(player_client):
    profile = (await player_client.get("/me")).json()

    await player_client.patch("/me", json={"language": "nl", "alertGoal": False})

    assert (await player_client.get("/me")).json() == profile | {
        "language": "nl",
        "alertGoal": False,
    }


async def test_clears_favourite_team_with_null(player_client, session):
    await create_team(session, "JPN")
    await player_client.patch("/me", json={"favouriteTeamId": "JPN"})

    response = await player_client.patch("/me", json={"favouriteTeamId": None})

    assert response.json()["favouriteTeamId"] is None


async def test_rejects_unknown_favourite_team(player_client):
    response = await player_client.patch("/me", json={"favouriteTeamId": "XXX"})

    assert get_error(response) == (422, "unknown_team")


@pytest.mark.parametrize(("name", "expected_name"), [("  Jo ", "Jo"), ("🏆" * 24, "🏆" * 24)])
async def test_accepts_display_name(player_client, name, expected_name):
    response = await player_client.patch("/me", json={"displayName": name})

    assert response.json()["displayName"] == expected_name


@pytest.mark.parametrize("name", [" J ", "x" * 25, "Ro\nbin", "Ro\x00bin", None])
async def test_rejects_display_name(player_client, name):
    response = await player_client.patch("/me", json={"displayName": name})

    assert response.status_code == 422


async def test_rejects_change_of_address(player_client):
    response = await player_client.patch("/me", json={"email": "other@example.com"})

    assert response.status_code == 422
