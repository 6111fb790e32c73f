import pytest

from tests.api_requests import JSON_HEADERS
from tests.responses import get_error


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
