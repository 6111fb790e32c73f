"""Resolves a request's bearer token to the identity of its caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from fanfare.api.dependencies import ServicesDep, SessionDep, SettingsDep
from fanfare.core.errors import ErrorCode, SignInEndedError, UnauthorizedError
from fanfare.core.tokens import Identity, decode_token
from fanfare.models.user import SignIn

SELECT_SIGN_IN_ID = select(SignIn.id).where(SignIn.id == bindparam("sign_in_id"))

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_identity(
    bearer: BearerDep, settings: SettingsDep, services: ServicesDep
) -> Identity:
    """Verify the token without the database. The route must check that its sign-in exists."""
    if bearer is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Missing bearer token")
    return decode_token(bearer.credentials, "access", settings.jwt_secret, services.clock.now())


async def get_caller(
    bearer: BearerDep, session: SessionDep, settings: SettingsDep, services: ServicesDep
) -> Identity:
    identity = await get_token_identity(bearer, settings, services)
    if await session.scalar(SELECT_SIGN_IN_ID, {"sign_in_id": identity.sign_in_id}) is None:
        raise SignInEndedError
    return identity


async def get_optional_caller(
    bearer: BearerDep, session: SessionDep, settings: SettingsDep, services: ServicesDep
) -> Identity | None:
    """Return None without a bearer token. An invalid token is still a 401."""
    return None if bearer is None else await get_caller(bearer, session, settings, services)


TokenIdentityDep = Annotated[Identity, Depends(get_token_identity)]
CallerDep = Annotated[Identity, Depends(get_caller)]
OptionalCallerDep = Annotated[Identity | None, Depends(get_optional_caller)]
