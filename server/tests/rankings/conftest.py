from datetime import timedelta

import pytest

from fanfare.rankings.aggregates import rebuild_global_ranking
from tests.builders import (
    NOW,
    create_membership,
    create_started_match,
    create_totals,
    create_user,
)


@pytest.fixture
def add_opponent(session, party):
    """A function that adds a member who signed up `minutes_later` than the owner.

    Members join the party in the opposite order, a day later.
    """

    async def add_opponent(name, *, minutes_later=1, **hits):
        delay = timedelta(minutes=minutes_later)
        joined_at = NOW + timedelta(days=1) - delay
        user = await create_user(session, display_name=name, created_at=NOW + delay)
        await create_membership(session, party, user, joined_at=joined_at)
        await create_totals(session, user, **hits)
        return user

    return add_opponent


@pytest.fixture
def publish_ranking(session):
    """A function that ranks the stored totals as if a first result had produced them."""

    async def publish_ranking():
        await rebuild_global_ranking(session)
        await create_started_match(
            session, "finished", (0, 0), scored_home_score=0, scored_away_score=0
        )

    return publish_ranking
