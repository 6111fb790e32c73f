import asyncio
import re
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from fanfare.adapters.random_codes import RandomCodeGenerator
from fanfare.models.user import SignInCode, User
from tests.responses import count_statuses, get_error

EMAIL = "ana@example.com"


async def request_code(client, email=EMAIL, **fields):
    return await client.post("/auth/code/request", json={"email": email, **fields})


async def verify_code(client, code="123456", email=EMAIL):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


def describe_response(response):
    return response.status_code, dict(response.headers), response.content


async def test_first_verified_code_creates_account(client):
    await request_code(client)

    response = await verify_code(client)

    assert response.json()["isNewAccount"] is True


async def test_generates_display_name_unrelated_to_address(client, session):
    await request_code(client)

    await verify_code(client)

    assert re.fullmatch(r"Fan \d{4}", await session.scalar(select(User.display_name)))


async def test_ignores_case_and_surrounding_space_in_address(client, player):
    await request_code(client, " Robin@Example.com")

    response = await verify_code(client, email="ROBIN@example.COM ")

    assert (response.json()["userId"], response.json()["isNewAccount"]) == (str(player.id), False)


async def test_ignores_spaces_in_code(client):
    await request_code(client)

    response = await verify_code(client, "123 456 ")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email", ["ana", "ana@example", "a b@example.com", "a@example.com\r\nBcc: b"]
)
async def test_rejects_invalid_address(client, email):
    response = await request_code(client, email)

    assert get_error(response) == (422, "invalid_email")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "123456 is your Fanfare code"),
        ("es", "123456 es tu código de Fanfare"),
        ("nl", "123456 is je Fanfare-code"),
    ],
)
async def test_sends_code_in_requested_language(client, mail_sender, language, expected_subject):
    await request_code(client, language=language)

    assert [message.subject for message in mail_sender.messages] == [expected_subject]


async def test_stores_code_hashed(client, session):
    await request_code(client)

    assert b"123456" not in await session.scalar(select(SignInCode.code_hash))


async def test_rejects_wrong_code(client):
    await request_code(client)

    response = await verify_code(client, "654321")

    assert get_error(response) == (401, "wrong_code")


async def test_code_request_does_not_reveal_account(client, player):
    known_address_response = await request_code(client, player.email)
    unknown_address_response = await request_code(client, EMAIL)

    assert describe_response(known_address_response) == describe_response(unknown_address_response)


async def test_wrong_code_does_not_reveal_account(client, player):
    await request_code(client, player.email)
    await request_code(client, EMAIL)

    known_address_response = await verify_code(client, "654321", player.email)
    unknown_address_response = await verify_code(client, "654321", EMAIL)

    assert describe_response(known_address_response) == describe_response(unknown_address_response)


async def test_rejects_code_after_ten_minutes(client, clock):
    await request_code(client)
    clock.advance_time(timedelta(minutes=10))

    response = await verify_code(client)

    assert get_error(response) == (401, "code_expired")


async def test_accepts_code_once_under_concurrent_use(client):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client) for _ in range(5)))

    assert count_statuses(responses) == {200: 1, 401: 4}


async def test_rejects_code_replaced_by_newer_code(client, clock, code_generator):
    await request_code(client)
    clock.advance_time(timedelta(seconds=30))
    code_generator.code = "999999"
    await request_code(client)

    response = await verify_code(client, "123456")

    assert get_error(response) == (401, "wrong_code")


async def test_allows_exactly_five_concurrent_attempts(client):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, "000000") for _ in range(40)))

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"wrong_code": 5, "code_expired": 35}


async def test_rejects_correct_code_after_five_wrong_attempts(client):
    await request_code(client)
    for _ in range(5):
        await verify_code(client, "000000")

    response = await verify_code(client)

    assert get_error(response) == (401, "code_expired")


async def test_limits_address_to_one_code_per_30_seconds(client, clock):
    await request_code(client)
    clock.advance_time(timedelta(seconds=6))

    response = await request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "24")


async def test_limits_address_to_five_codes_per_hour(client, clock):
    for _ in range(5):
        await request_code(client)
        clock.advance_time(timedelta(minutes=1))

    response = await request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3300")


async def test_returns_503_when_mail_is_unavailable(client, mail_sender):
    mail_sender.is_available = False

    response = await request_code(client)

    assert get_error(response) == (503, "mail_unavailable")


async def test_failed_delivery_uses_no_quota(client, mail_sender):
    mail_sender.is_available = False
    await request_code(client)
    mail_sender.is_available = True

    response = await request_code(client)

    assert response.status_code == 204


def test_random_codes_have_six_digits():
    codes = [RandomCodeGenerator().generate_code() for _ in range(200)]

    assert all(re.fullmatch(r"\d{6}", code) for code in codes)


async def test_reports_address_that_mail_server_refuses(client, mail_sender):
    mail_sender.refused_recipients.add(EMAIL)

    response = await request_code(client)

    assert get_error(response) == (422, "invalid_email")
