"""Functions that commit one valid row. Keyword arguments override its column values."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fanfare.models.match import Goal, Match
from fanfare.models.party import Invitation, Membership, Party
from fanfare.models.prediction import Prediction
from fanfare.models.ranking import ScoreTotal
from fanfare.models.tournament import Team, Tournament
from fanfare.models.user import SignIn, User
from fanfare.rankings.aggregates import change_player_count

NOW = datetime(2022, 12, 1, 12, 0, tzinfo=UTC)


async def commit_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_tournament(session, **overrides):
    defaults = {
        "id": "world-cup-2022",
        "name": "World Cup 2022",
        "tie_break": "goalDifference",
        "cursor": "initial-cursor",
        "feed_updated_at": NOW,
    }
    return await commit_row(session, Tournament(**defaults | overrides))


async def create_team(session, team_id, **overrides):
    return await commit_row(session, Team(**{"id": team_id, "name": team_id} | overrides))


async def create_match(session, **overrides):
    """Also creates the match's teams when they do not exist."""
    defaults = {
        "provider_id": str(uuid4()),
        "stage": "group",
        "group_code": "E",
        "home_team_id": "JPN",
        "away_team_id": "ESP",
        "kickoff_utc": NOW + timedelta(hours=7),
        "venue": "Khalifa International Stadium",
        "status": "scheduled",
        "updated_at": NOW,
    }
    match = Match(**defaults | overrides)
    for team_id in (match.home_team_id, match.away_team_id):
        if team_id is not None and await session.get(Team, team_id) is None:
            await create_team(session, team_id, group_code=match.group_code)
    return await commit_row(session, match)


async def create_started_match(session, status, score, **overrides):
    defaults = {
        "status": status,
        "kickoff_utc": NOW - timedelta(hours=1),
        "home_score": score[0],
        "away_score": score[1],
    }
    return await create_match(session, **defaults | overrides)


async def create_goal(session, match, **overrides):
    defaults = {
        "match_id": match.id,
        "provider_id": str(uuid4()),
        "sequence_number": 0,
        "team_id": match.home_team_id,
        "minute": 10,
    }
    return await commit_row(session, Goal(**defaults | overrides))


async def create_user(session, **overrides):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Player", "created_at": NOW}
    await change_player_count(session, 1)
    return await commit_row(session, User(**defaults | overrides))


async def create_sign_in(session, user, **overrides):
    defaults = {"user_id": user.id, "created_at": NOW, "expires_at": NOW + timedelta(days=90)}
    return await commit_row(session, SignIn(**defaults | overrides))


async def create_prediction(session, user, match, score, **overrides):
    defaults = {
        "user_id": user.id,
        "match_id": match.id,
        "home_goals": score[0],
        "away_goals": score[1],
        "edited_at": NOW,
        "updated_at": NOW,
    }
    return await commit_row(session, Prediction(**defaults | overrides))


async def create_party(session, owner, **overrides):
    """Also creates the owner's membership."""
    defaults = {"name": "Third Floor", "owner_id": owner.id, "created_at": NOW}
    party = await commit_row(session, Party(**defaults | overrides))
    await create_membership(session, party, owner, joined_at=party.created_at)
    return party


async def create_membership(session, party, user, **overrides):
    defaults = {"party_id": party.id, "user_id": user.id, "joined_at": NOW}
    return await commit_row(session, Membership(**defaults | overrides))


async def create_invitation(session, party, email, **overrides):
    defaults = {
        "party_id": party.id,
        "email": email,
        "invited_by": party.owner_id,
        "created_at": NOW,
    }
    return await commit_row(session, Invitation(**defaults | overrides))


async def add_members(session, party, member_count):
    for _ in range(member_count):
        await create_membership(session, party, await create_user(session))


async def create_totals(session, user, *, exact_hits=0, result_hits=0):
    points = 3 * exact_hits + result_hits
    totals = ScoreTotal(
        user_id=user.id, points=points, exact_hits=exact_hits, result_hits=result_hits
    )
    return await commit_row(session, totals)
