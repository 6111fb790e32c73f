"""A player's overview: totals, global rank, parties and invitations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fanfare.models.match import Match
from fanfare.models.party import Membership, Party
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import PlayerCounter
from fanfare.models.user import User
from fanfare.parties.invitations.answering import list_received_invitations
from fanfare.predictions.rules import IS_MATCH_COUNTED
from fanfare.predictions.statements import PLAYER_ID
from fanfare.rankings.expressions import build_global_rank, build_shared_rank, select_totals
from fanfare.rankings.schemas import Challenge, ChallengeParty


def build_summary_query() -> Executable:
    totals = select_totals(PLAYER_ID)
    match_count = select(func.count()).select_from(Match).where(IS_MATCH_COUNTED)
    predicted_count = match_count.join(Prediction).where(Prediction.user_id == PLAYER_ID)
    return select(
        totals,
        match_count.label("match_count"),
        predicted_count.label("predicted_count"),
        build_global_rank(totals).label("global_rank"),
        select(PlayerCounter.player_count).label("player_count"),
    )


def build_parties_query() -> Executable:
    totals = select_totals(Membership.user_id)
    # Sorts the player last, so the first row is the best of the other members.
    opponents_first = (
        Membership.user_id == PLAYER_ID,
        totals.c.points.desc(),
        totals.c.exact_hits.desc(),
        Membership.joined_at,
    )
    members = (
        select(
            Membership.user_id,
            build_shared_rank(totals.c.points, totals.c.exact_hits).label("rank"),
            func.count().over().label("member_count"),
            func.first_value(Membership.user_id).over(order_by=opponents_first).label("best_id"),
            func.first_value(totals.c.points).over(order_by=opponents_first).label("best_points"),
        )
        .join_from(Membership, totals, true())
        .where(Membership.party_id == Party.id)
        .lateral()
    )
    own_membership = aliased(Membership)
    best_name = select(User.display_name).where(User.id == members.c.best_id).scalar_subquery()
    has_opponent = members.c.member_count > 1
    return (
        select(
            Party.id,
            Party.name,
            (Party.owner_id == PLAYER_ID).label("is_owner"),
            members.c.rank,
            members.c.member_count,
            case((has_opponent, best_name)).label("best_opponent_name"),
            case((has_opponent, members.c.best_points)).label("best_opponent_points"),
        )
        .join_from(own_membership, Party)
        .join(members, members.c.user_id == PLAYER_ID)
        .where(own_membership.user_id == PLAYER_ID)
        .order_by(own_membership.joined_at, Party.name)
    )


SELECT_SUMMARY = build_summary_query()
SELECT_PARTIES = build_parties_query()


async def get_challenge(session: AsyncSession, user_id: UUID, now: datetime) -> Challenge:
    summary = await session.execute(SELECT_SUMMARY, {"player_id": user_id, "now": now})
    parties = await session.execute(SELECT_PARTIES, {"player_id": user_id})
    return Challenge(
        **summary.mappings().one(),
        parties=ChallengeParty.validate_rows(parties),
        invitations=await list_received_invitations(session, user_id),
    )
