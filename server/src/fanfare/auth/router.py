from fastapi import APIRouter, Response

from fanfare.api.authentication import CallerDep, TokenIdentityDep
from fanfare.api.dependencies import ServicesDep, SessionDep, SessionFactoryDep, SettingsDep
from fanfare.api.error_responses import declare_errors, render_error
from fanfare.auth import codes, passwords, sign_ins
from fanfare.auth.schemas import (
    CodeRequestInput,
    CodeSignInInput,
    CodeSignInResult,
    NewPasswordInput,
    PasswordSignInInput,
    RefreshInput,
    Tokens,
)
from fanfare.core.errors import UnauthorizedError

router = APIRouter(tags=["auth"])


@router.post("/auth/code/request", status_code=204, responses=declare_errors(429))
async def request_code(
    body: CodeRequestInput,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    services: ServicesDep,
) -> None:
    await codes.send_code(session_factory, services, body, settings.jwt_secret)


@router.post("/auth/code/verify", response_model=CodeSignInResult, responses=declare_errors(401))
async def sign_in_with_code(
    body: CodeSignInInput, session: SessionDep, settings: SettingsDep, services: ServicesDep
) -> CodeSignInResult | Response:
    result = await codes.sign_in_with_code(session, body, settings.jwt_secret, services.clock.now())
    return render_error(result) if isinstance(result, UnauthorizedError) else result


@router.post("/auth/password", responses=declare_errors(401, 429))
async def sign_in_with_password(
    body: PasswordSignInInput,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    services: ServicesDep,
) -> Tokens:
    return await passwords.sign_in_with_password(
        session_factory, body, settings.jwt_secret, services.clock.now()
    )


@router.post("/auth/refresh", responses=declare_errors(401))
async def refresh_tokens(
    body: RefreshInput, session: SessionDep, settings: SettingsDep, services: ServicesDep
) -> Tokens:
    return await sign_ins.refresh_sign_in(
        session, body.refresh_token, settings.jwt_secret, services.clock.now()
    )


@router.post("/auth/sign-out", status_code=204, responses=declare_errors(401))
async def sign_out(caller: CallerDep, session: SessionDep) -> None:
    await sign_ins.delete_sign_in(session, caller.sign_in_id)


@router.put("/me/password", status_code=204, responses=declare_errors(401, 403))
async def set_password(
    body: NewPasswordInput, identity: TokenIdentityDep, session: SessionDep, services: ServicesDep
) -> None:
    await passwords.set_password(session, identity, body.password, services.clock.now())
