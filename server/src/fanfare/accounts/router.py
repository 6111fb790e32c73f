from fastapi import APIRouter

from fanfare.accounts import service
from fanfare.accounts.schemas import ProfileChanges, UserProfile
from fanfare.api.authentication import CallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep
from fanfare.api.error_responses import declare_errors

router = APIRouter(tags=["accounts"], responses=declare_errors(401))


@router.get("/me")
async def get_profile(caller: CallerDep, session: SessionDep) -> UserProfile:
    return UserProfile.model_validate(await service.get_user(session, caller.user_id))


@router.patch("/me")
async def update_profile(
    body: ProfileChanges, caller: CallerDep, session: SessionDep, services: ServicesDep
) -> UserProfile:
    user = await service.update_profile(session, caller.user_id, body, services.clock.now())
    return UserProfile.model_validate(user)


@router.delete("/account", status_code=204)
async def delete_account(caller: CallerDep, session: SessionDep) -> None:
    await service.delete_account(session, caller.user_id)
