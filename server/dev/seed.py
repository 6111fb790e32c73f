"""Sample players, parties and predictions."""

import json
import random
from datetime import datetime, timedelta
from itertools import product
from pathlib import Path

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.replay import RESULTS
from fanfare.auth.password_hashing import hash_password
from fanfare.models.match import Match
from fanfare.models.party import Invitation, Membership, Party
from fanfare.models.prediction import Prediction
from fanfare.models.user import User
from fanfare.predictions.rules import ARE_TEAMS_KNOWN
from fanfare.rankings.aggregates import change_player_count

LOGINS_PATH = Path(__file__).parents[2] / "dev" / "logins.json"
FIRST_NAMES = (
    "Kofi Mei Tomás Sanne Yusuf Inés Joris Amara Pablo Femke Hugo Aiko Mateo Lotte Omar Carmen "
    "Bram Zoë Diego Priya Sven Elena Luuk Maya Iker"
)
NAME_SUFFIXES = ["", *(f" {initial}." for initial in "BCDGHKLMPRS")]
SIGN_UP_AGE = timedelta(days=14)
# Later matches are left open, so that the sample logins have something to predict.
PREDICTION_HORIZON = timedelta(hours=20)
PARTICIPATION_RATE = 0.94
GOAL_ERRORS = (-2, -1, -1, 0, 0, 0, 1, 1)
MAX_PREDICTED_GOALS = 3


async def seed_sample_data(session: AsyncSession, now: datetime) -> None:
    """The matches must be imported before, and scored afterwards."""
    users = await create_users(session, now - SIGN_UP_AGE)
    await create_predictions(session, users, now)

    robin, lucia, _daan, noor, *others = users
    office_party = await create_party(session, "Third Floor", users[:14])
    await create_party(session, "Family", [lucia, robin, *others[10:14]])
    sunday_party = await create_party(session, "Sunday Five-a-side", [noor, *others[14:22]])
    for party, email, age_days in (
        (sunday_party, robin.email, 0),
        (office_party, "eva@example.com", 1),
        (office_party, "pablo@example.net", 3),
    ):
        created_at = now - timedelta(days=age_days)
        session.add(
            Invitation(
                party_id=party.id, email=email, invited_by=party.owner_id, created_at=created_at
            )
        )


async def create_users(session: AsyncSession, first_created_at: datetime) -> list[User]:
    users = [
        User(
            email=login["email"],
            display_name=login["displayName"],
            favourite_team_id=login["favouriteTeamId"],
            password_hash=await hash_password(login["password"]),
        )
        for login in json.loads(LOGINS_PATH.read_bytes())
    ]
    for index, (suffix, first_name) in enumerate(product(NAME_SUFFIXES, FIRST_NAMES.split())):
        users.append(
            User(
                email=f"player{index}@example.com",
                display_name=first_name + suffix,
                password_hash=None,
            )
        )
    for index, user in enumerate(users):
        user.created_at = first_created_at + timedelta(minutes=index)
    session.add_all(users)
    await session.flush()
    await change_player_count(session, len(users))
    return users


async def create_predictions(session: AsyncSession, users: list[User], now: datetime) -> None:
    generator = random.Random(2022)

    def predict_goals(actual_goals: int | None) -> int:
        return min(max((actual_goals or 0) + generator.choice(GOAL_ERRORS), 0), MAX_PREDICTED_GOALS)

    results = {result.provider_id: result for result in RESULTS}
    matches = await session.scalars(
        select(Match)
        .where(ARE_TEAMS_KNOWN, Match.kickoff_utc < now + PREDICTION_HORIZON)
        .order_by(Match.kickoff_utc, Match.provider_id)
    )
    rows = [
        {
            "user_id": user.id,
            "match_id": match.id,
            "home_goals": predict_goals(results[match.provider_id].home_score),
            "away_goals": predict_goals(results[match.provider_id].away_score),
            "edited_at": user.created_at,
            "updated_at": user.created_at,
        }
        for match, user in product(matches, users)
        if user.has_password or generator.random() < PARTICIPATION_RATE
    ]
    if rows:
        await session.execute(insert(Prediction), rows)
    # A running worker may have scored the matches before they had predictions.
    await session.execute(update(Match).values(scored_home_score=None, scored_away_score=None))


async def create_party(session: AsyncSession, name: str, members: list[User]) -> Party:
    """The first of `members` is the owner."""
    party = Party(name=name, owner_id=members[0].id, created_at=members[0].created_at)
    session.add(party)
    await session.flush()
    session.add_all(
        Membership(party_id=party.id, user_id=member.id, joined_at=member.created_at)
        for member in members
    )
    return party
