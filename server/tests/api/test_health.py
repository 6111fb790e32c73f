import asyncio

from httpx import ASGITransport, AsyncClient

from fanfare.app import create_app
from tests.responses import get_error


async def get_health(settings, services, database_url):
    app = create_app(settings.model_copy(update={"database_url": database_url}), services)
    async with app.router.lifespan_context(app):
        return await AsyncClient(transport=ASGITransport(app)).get("http://test/health")


async def send_database_startup_error(reader, writer):
    fields = b"SFATAL\0C57P03\0Mthe database system is starting up\0\0"
    await reader.read(1024)
    writer.write(b"E" + (len(fields) + 4).to_bytes(4) + fields)
    writer.close()


async def test_succeeds_when_database_is_reachable(client):
    response = await client.get("/health")

    assert response.status_code == 200


async def test_fails_when_database_is_unreachable(settings, services, tmp_path):
    response = await get_health(settings, services, f"postgresql:///fanfare?host={tmp_path}")

    assert get_error(response) == (503, "database_unavailable")


async def test_fails_while_database_is_starting(settings, services, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/fanfare?sslmode=disable"

    async with await asyncio.start_server(
        send_database_startup_error, "127.0.0.1", unused_tcp_port
    ):
        response = await get_health(settings, services, database_url)

    assert get_error(response) == (503, "database_unavailable")
