"""The only queries that return another player's prediction."""

from uuid import UUID

from sqlalchemy import JSON, Executable, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fanfare.core.errors import ConflictError, ErrorCode
from fanfare.matches.service import MatchNotFoundError
from fanfare.models.match import STARTED_STATUSES, Match
from fanfare.models.party import Membership, Party
from fanfare.models.prediction import Prediction
from fanfare.models.user import User
from fanfare.parties.access import get_joined_party, get_membership
from fanfare.predictions.rules import FINAL_POINTS, LIVE_POINTS
from fanfare.predictions.schemas import Prediction as PredictionSchema
from fanfare.predictions.schemas import PredictionList
from fanfare.predictions.statements import PLAYER_ID, SELECT_FINISHED_PREDICTIONS
from fanfare.rankings.outcome_counts import get_outcome_counts
from fanfare.rankings.schemas import (
    MatchPredictions,
    OutcomeCounts,
    PartyPredictions,
)


def build_party_predictions_query() -> Executable:
    own_membership = aliased(Membership)
    prediction = (
        select(
            Prediction.home_goals,
            Prediction.away_goals,
            FINAL_POINTS.label("points"),
            LIVE_POINTS.label("live_points"),
        )
        .join_from(Prediction, Match)
        .where(Prediction.user_id == Membership.user_id, Match.id == bindparam("match_id"))
        # The limit makes PostgreSQL look up each member instead of scanning the match's rows.
        .limit(1)
        .lateral()
    )
    display_name = select(User.display_name).where(User.id == Membership.user_id)
    members = (
        select(Membership.user_id, display_name.label("display_name"), prediction)
        .outerjoin_from(Membership, prediction, true())
        .where(Membership.party_id == Party.id)
        .order_by(
            func.coalesce(prediction.c.live_points, prediction.c.points).desc().nulls_last(),
            Membership.joined_at,
        )
        .correlate(Party)
        .subquery()
    )
    member_list = select(func.json_agg(members.table_valued(), type_=JSON))
    return (
        select(Party.id, Party.name, member_list.label("members"))
        .join_from(own_membership, Party)
        .where(own_membership.user_id == PLAYER_ID)
        .order_by(own_membership.joined_at, Party.name)
    )


SELECT_PARTY_PREDICTIONS = build_party_predictions_query()


async def get_match_predictions(
    session: AsyncSession, match_id: UUID, user_id: UUID
) -> MatchPredictions:
    status = await session.scalar(select(Match.status).where(Match.id == match_id))
    if status is None:
        raise MatchNotFoundError(match_id)
    if status not in STARTED_STATUSES:
        message = f"Predictions are hidden while the match's status is '{status}'"
        raise ConflictError(ErrorCode.PREDICTIONS_HIDDEN, message)
    return MatchPredictions(
        parties=await list_party_predictions(session, match_id, user_id),
        outcome_counts=OutcomeCounts.model_validate(await get_outcome_counts(session, match_id)),
    )


async def list_party_predictions(
    session: AsyncSession, match_id: UUID, user_id: UUID
) -> list[PartyPredictions]:
    result = await session.execute(
        SELECT_PARTY_PREDICTIONS, {"match_id": match_id, "player_id": user_id}
    )
    return PartyPredictions.validate_rows(result)


async def list_member_predictions(
    session: AsyncSession, party_id: UUID, user_id: UUID, member_id: UUID
) -> PredictionList:
    await get_joined_party(session, party_id, user_id)
    await get_membership(session, party_id, member_id)
    rows = await session.execute(SELECT_FINISHED_PREDICTIONS, {"player_id": member_id})
    return PredictionList(predictions=PredictionSchema.validate_rows(rows))
