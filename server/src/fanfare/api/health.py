from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from fanfare.api.dependencies import SessionDep
from fanfare.core.schemas import OutputSchema

router = APIRouter(tags=["health"])


class Health(OutputSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Succeeds when the database answers."""
    await session.execute(select(1))
    return Health(status="ok")
