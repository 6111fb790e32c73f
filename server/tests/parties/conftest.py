import pytest

from tests.builders import create_user


@pytest.fixture
async def guest(session):
    return await create_user(session, email="ana@example.com", display_name="Ana")


@pytest.fixture
async def guest_client(create_client, guest):
    return await create_client(guest)
