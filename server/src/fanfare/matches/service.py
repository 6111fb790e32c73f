from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fanfare.core.errors import ErrorCode, NotFoundError, UnprocessableError
from fanfare.matches import schemas
from fanfare.models.match import Match
from fanfare.models.tournament import Team, Tournament


class MatchNotFoundError(NotFoundError):
    def __init__(self, match_id: UUID) -> None:
        super().__init__(ErrorCode.MATCH_NOT_FOUND, f"No match with id={match_id}")


@dataclass(frozen=True)
class MatchSnapshot:
    matches: list[schemas.Match]
    cursor: str
    tournament_name: str | None
    feed_updated_at: datetime | None
    is_scoring_pending: bool


EMPTY_SNAPSHOT = MatchSnapshot(
    matches=[], cursor="empty", tournament_name=None, feed_updated_at=None, is_scoring_pending=False
)


async def list_teams(session: AsyncSession) -> list[schemas.Team]:
    teams = await session.scalars(select(Team).order_by(Team.id))
    return [schemas.Team.model_validate(team) for team in teams]


async def check_team_exists(session: AsyncSession, team_id: str | None) -> None:
    if team_id is not None and await session.get(Team, team_id) is None:
        raise UnprocessableError(ErrorCode.UNKNOWN_TEAM, f"No team with id={team_id!r}")


async def load_match_snapshot(session: AsyncSession) -> MatchSnapshot:
    # The cursor is read first: if an import commits in between, clients only fetch once more.
    tournament = await session.scalar(select(Tournament))
    if tournament is None:
        return EMPTY_SNAPSHOT
    result = await session.scalars(
        select(Match)
        .options(joinedload(Match.goals))
        .order_by(Match.kickoff_utc, Match.provider_id)
    )
    matches = result.unique().all()
    return MatchSnapshot(
        matches=[schemas.Match.model_validate(match) for match in matches],
        cursor=tournament.cursor,
        tournament_name=tournament.name,
        feed_updated_at=tournament.feed_updated_at,
        is_scoring_pending=any(match.needs_scoring for match in matches),
    )
