"""Dependencies for routers. All are `async`, because FastAPI runs other functions in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.database import SessionFactory
from fanfare.core.services import ApiServices
from fanfare.core.settings import ApiSettings


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


async def get_services(connection: HTTPConnection) -> ApiServices:
    services: ApiServices = connection.app.state.services
    return services


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's only transaction: committed on return, rolled back on an exception."""
    async with connection.app.state.session_factory.begin() as session:
        yield session


SettingsDep = Annotated[ApiSettings, Depends(get_settings)]
ServicesDep = Annotated[ApiServices, Depends(get_services)]
# For a request that must not hold a pooled connection while it waits for SMTP, scrypt or a socket.
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
# The function scope commits before the response is sent, so a failed commit is not a 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
