from tests.api_requests import JSON_HEADERS
from tests.responses import get_error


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
