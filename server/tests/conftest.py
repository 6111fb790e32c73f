import asyncio
import socket
from datetime import timedelta

import pytest
import uvicorn
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database, delete_all_rows
from dev.stand_ins import FixedClock, FixedCodeGenerator, InMemoryMailSender
from fanfare.adapters.feed_file import FeedFile
from fanfare.api.server_options import UVICORN_OPTIONS
from fanfare.app import create_app
from fanfare.core.database import open_database
from fanfare.core.services import ApiServices, WorkerServices
from fanfare.core.settings import ApiSettings
from fanfare.core.tokens import Identity, encode_token
from fanfare.feed.importer import import_feed
from fanfare.rankings.scoring import score_pending_matches
from fanfare.worker import Worker
from tests.builders import NOW, create_party, create_sign_in, create_user
from tests.feed_builders import StaticFeed, build_feed


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_session_factory(database_url):
    async with open_database(database_url) as session_factory:
        yield session_factory


@pytest.fixture
async def session_factory(shared_session_factory):
    """A session factory for an empty database."""
    async with shared_session_factory.begin() as session:
        await delete_all_rows(session)
    return shared_session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FixedClock(NOW)


@pytest.fixture
def code_generator():
    return FixedCodeGenerator()


@pytest.fixture
def mail_sender():
    return InMemoryMailSender()


@pytest.fixture
def services(clock, code_generator, mail_sender):
    return ApiServices(clock=clock, code_generator=code_generator, mail_sender=mail_sender)


@pytest.fixture
def settings(database_url):
    return ApiSettings(database_url=database_url, jwt_secret="test-secret-" * 4)


@pytest.fixture
async def app(settings, services, session_factory):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def server_address(app):
    """The loopback address at which uvicorn serves `app`."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", **UVICORN_OPTIONS))
    server_task = asyncio.create_task(server.serve([listener]))
    yield f"127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await server_task


@pytest.fixture
def client(app):
    """An HTTP client that is signed out."""
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


@pytest.fixture
def create_client(app, session, settings, clock):
    """A function that returns an HTTP client signed in as `user`, with a long-lived token."""

    async def create_client(user):
        sign_in = await create_sign_in(session, user, created_at=clock.now())
        identity = Identity(user_id=user.id, sign_in_id=sign_in.id)
        expires_at = clock.now() + timedelta(days=365)
        token = encode_token(identity, "access", settings.jwt_secret, expires_at)
        headers = {"Authorization": f"Bearer {token}"}
        return AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)

    return create_client


@pytest.fixture
async def player(session):
    return await create_user(session, email="robin@example.com", display_name="Robin")


@pytest.fixture
async def player_client(create_client, player):
    return await create_client(player)


@pytest.fixture
async def party(session, player):
    return await create_party(session, player, name="Third Floor")


@pytest.fixture
def import_matches(session_factory, clock):
    """A function that imports and scores match records, and returns the reported problems."""

    async def import_matches(*records, **feed_overrides):
        score_feed = StaticFeed(build_feed(*records, **feed_overrides), clock.now())
        async with session_factory.begin() as session:
            report = await import_feed(session, score_feed, clock)
        async with session_factory.begin() as session:
            await score_pending_matches(session)
        return report.problems

    return import_matches


@pytest.fixture
def feed_path(tmp_path):
    return tmp_path / "feed.json"


@pytest.fixture
def worker(session_factory, clock, mail_sender, feed_path):
    return Worker(session_factory, WorkerServices(clock, mail_sender, FeedFile(feed_path)))
