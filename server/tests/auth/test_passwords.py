import asyncio
from datetime import timedelta

import pytest

from fanfare.auth.password_hashing import hash_password, verify_password
from tests.builders import create_user
from tests.responses import count_statuses, get_error

PASSWORD = "correct horse"


async def set_password(client, password=PASSWORD):
    return await client.put("/me/password", json={"password": password})


async def sign_in(client, password=PASSWORD, email="robin@example.com"):
    return await client.post("/auth/password", json={"email": email, "password": password})


async def test_signs_in_with_password_set_earlier(client, player_client, player):
    await set_password(player_client)

    response = await sign_in(client)

    assert response.json()["userId"] == str(player.id)


@pytest.mark.parametrize(
    "email", ["robin@example.com", "no-password@example.com", "no-account@example.com"]
)
async def test_failure_does_not_reveal_account(client, player_client, session, email):
    await set_password(player_client)
    await create_user(session, email="no-password@example.com")

    response = await sign_in(client, "wrong password", email)

    assert response.status_code == 401
    assert response.json() == {
        "code": "wrong_credentials",
        "message": "Wrong e-mail address or password",
    }


async def test_allows_exactly_ten_concurrent_wrong_passwords(client):
    responses = await asyncio.gather(*(sign_in(client, "wrong password") for _ in range(15)))

    assert count_statuses(responses) == {401: 10, 429: 5}


async def test_correct_password_uses_no_quota(client, player_client):
    await set_password(player_client)

    responses = [await sign_in(client) for _ in range(11)]

    assert count_statuses(responses) == {200: 11}


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)]
)
async def test_limits_password_length_in_code_points(player_client, length, expected_status):
    response = await set_password(player_client, "🏆" * length)

    assert response.status_code == expected_status


async def test_setting_password_requires_recent_sign_in(player_client, clock):
    clock.advance_time(timedelta(minutes=10, seconds=1))

    response = await set_password(player_client)

    assert get_error(response) == (403, "recent_sign_in_required")


async def test_setting_password_fails_after_sign_out(player_client):
    await player_client.post("/auth/sign-out")

    response = await set_password(player_client)

    assert response.status_code == 401


async def test_setting_password_signs_out_only_other_devices(player_client, player, create_client):
    other_device_client = await create_client(player)

    await set_password(player_client)

    assert (await other_device_client.get("/me")).status_code == 401
    assert (await player_client.get("/me")).status_code == 200


async def test_hash_records_scrypt_parameters():
    password_hash = await hash_password(PASSWORD)

    assert password_hash.startswith("scrypt$16384$8$5$")


async def test_normalizes_unicode_in_password():
    password_hash = await hash_password("contrase\u00f1a")

    is_verified = await verify_password("contrasen\u0303a", password_hash)

    assert is_verified


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 429), (900, 401)])
async def test_wrong_password_limit_lasts_15_minutes(
    client, clock, elapsed_seconds, expected_status
):
    await asyncio.gather(*(sign_in(client, "wrong password") for _ in range(10)))
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    response = await sign_in(client, "wrong password")

    assert response.status_code == expected_status
