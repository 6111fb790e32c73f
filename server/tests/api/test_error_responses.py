import pytest

from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("DELETE", "/matches", 405, "method_not_allowed"),
        ("GET", "/predictions", 401, "invalid_token"),
    ],
)
async def test_returns_error_code(client, method, path, expected_status, expected_code):
    response = await client.request(method, path)

    assert get_error(response) == (expected_status, expected_code)


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b'{"\\ud800": 1}', b"[" * 5000])
async def test_rejects_malformed_json(player_client, content):
    response = await player_client.post("/predictions/batch", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_accepts_body_of_64_kilobytes(player_client):
    content = b'{"predictions": []}'.ljust(65536)

    response = await player_client.post("/predictions/batch", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_rejects_body_over_64_kilobytes(client):
    response = await client.post("/predictions/batch", content=b" " * 65537)

    assert get_error(response) == (413, "body_too_large")


async def test_rejects_chunked_body_over_64_kilobytes(client):
    async def generate_chunks():
        for _ in range(65):
            yield b" " * 1024

    response = await client.post("/predictions/batch", content=generate_chunks())

    assert get_error(response) == (413, "body_too_large")
