"""Maintains the stored aggregates behind the global ranking."""

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.models.ranking import GlobalLeader, PlayerCounter, ScoreHistogramBin, ScoreTotal
from fanfare.models.user import User

GLOBAL_LEADER_COUNT = 100


async def rebuild_global_ranking(session: AsyncSession) -> None:
    """The caller holds the SCORING lock."""
    await rebuild_histogram(session)
    await rebuild_leaders(session)


async def rebuild_histogram(session: AsyncSession) -> None:
    bins = select(ScoreTotal.points, ScoreTotal.exact_hits, func.count()).group_by(
        ScoreTotal.points, ScoreTotal.exact_hits
    )
    await session.execute(delete(ScoreHistogramBin))
    await session.execute(
        insert(ScoreHistogramBin).from_select(["points", "exact_hits", "player_count"], bins)
    )


async def rebuild_leaders(session: AsyncSession) -> None:
    # Only the first 100 and those tied with them are joined to `users` to break the ties.
    candidates = (
        select(ScoreTotal)
        .where(ScoreTotal.points > 0)
        .order_by(ScoreTotal.points.desc(), ScoreTotal.exact_hits.desc())
        .fetch(GLOBAL_LEADER_COUNT, with_ties=True)
        .subquery()
    )
    leaders = (
        select(User.id)
        .join(candidates)
        .order_by(
            candidates.c.points.desc(), candidates.c.exact_hits.desc(), User.created_at, User.id
        )
        .limit(GLOBAL_LEADER_COUNT)
    )
    await session.execute(delete(GlobalLeader))
    await session.execute(insert(GlobalLeader).from_select(["user_id"], leaders))


async def change_player_count(session: AsyncSession, difference: int) -> None:
    await session.execute(
        insert(PlayerCounter)
        .values(player_count=difference)
        .on_conflict_do_update(
            index_elements=[PlayerCounter.id],
            set_={"player_count": PlayerCounter.player_count + difference},
        )
    )
