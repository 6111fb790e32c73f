from datetime import timedelta

import pytest


@pytest.fixture
async def tokens(client):
    await client.post("/auth/code/request", json={"email": "ana@example.com"})
    credentials = {"email": "ana@example.com", "code": "123456"}
    return (await client.post("/auth/code/verify", json=credentials)).json()


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(client, clock, tokens, age_seconds, expected_status):
    clock.advance_time(timedelta(seconds=age_seconds))

    response = await client.get("/me", headers=build_headers(tokens["accessToken"]))

    assert response.status_code == expected_status


async def test_refresh_issues_valid_access_token(client, clock, tokens):
    clock.advance_time(timedelta(days=1))
    access_token = (await refresh_tokens(client, tokens["refreshToken"])).json()["accessToken"]

    response = await client.get("/me", headers=build_headers(access_token))

    assert response.status_code == 200


async def test_refresh_can_be_repeated(client, clock, tokens):
    clock.advance_time(timedelta(hours=1))
    await refresh_tokens(client, tokens["refreshToken"])

    response = await refresh_tokens(client, tokens["refreshToken"])

    assert response.status_code == 200


async def test_sign_in_expires_after_90_days(client, clock, tokens):
    clock.advance_time(timedelta(days=90))

    response = await refresh_tokens(client, tokens["refreshToken"])

    assert response.status_code == 401


async def test_refresh_extends_sign_in(client, clock, tokens, worker):
    clock.advance_time(timedelta(days=89))
    refreshed_tokens = (await refresh_tokens(client, tokens["refreshToken"])).json()
    clock.advance_time(timedelta(days=89))
    await worker.delete_expired_rows()

    response = await refresh_tokens(client, refreshed_tokens["refreshToken"])

    assert response.status_code == 200


async def test_refresh_token_is_not_an_access_token(client, tokens):
    response = await client.get("/me", headers=build_headers(tokens["refreshToken"]))

    assert response.status_code == 401


async def test_access_token_is_not_a_refresh_token(client, tokens):
    response = await refresh_tokens(client, tokens["accessToken"])

    assert response.status_code == 401


async def test_rejects_token_with_wrong_signature(client, tokens):
    forged_token = f"{tokens['accessToken'].rpartition('.')[0]}.{'A' * 43}"

    response = await client.get("/me", headers=build_headers(forged_token))

    assert response.status_code == 401


async def test_sign_out_invalidates_access_token(client, tokens):
    await client.post("/auth/sign-out", headers=build_headers(tokens["accessToken"]))

    response = await client.get("/me", headers=build_headers(tokens["accessToken"]))

    assert response.status_code == 401


async def test_sign_out_invalidates_refresh_token(client, tokens):
    await client.post("/auth/sign-out", headers=build_headers(tokens["accessToken"]))

    response = await refresh_tokens(client, tokens["refreshToken"])

    assert response.status_code == 401
