from sqlalchemy import select
from sqlalchemy.orm import selectinload

from fanfare.models.match import Match


async def load_match(session, provider_id="43"):
    return await session.scalar(
        select(Match)
        .where(Match.provider_id == provider_id)
        .options(selectinload(Match.goals))
        .execution_options(populate_existing=True)
    )
