from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database
from dev.stand_ins import FixedClock, FixedCodeGenerator, InMemoryMailSender
from fanfare.app import create_app
from fanfare.core.database import open_database
from fanfare.core.services import ApiServices
from fanfare.core.settings import ApiSettings
from fanfare.core.tokens import Identity, encode_token
from fanfare.models.base import Base
from tests.builders import NOW, create_sign_in, create_user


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
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(table.delete())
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
