"""Feed documents. Keyword arguments override their JSON keys."""

import json

from fanfare.core.services import FeedSnapshot

TOURNAMENT = {"id": "world-cup-2022", "name": "World Cup 2022", "tieBreak": "goalDifference"}
TEAMS = [
    {"shortCode": "JPN", "name": "Japan", "groupCode": "E"},
    {"shortCode": "ESP", "name": "Spain", "groupCode": "E"},
    {"shortCode": "CRC", "name": "Costa Rica", "groupCode": "E"},
    {"shortCode": "GER", "name": "Germany", "groupCode": "E"},
]
OTHER_FIXTURE = {"providerId": "44", "homeTeam": "CRC", "awayTeam": "GER"}


class StaticFeed:
    def __init__(self, document, updated_at):
        self._snapshot = FeedSnapshot(json.dumps(document).encode(), updated_at)

    async def read_snapshot(self):
        return self._snapshot


def build_feed(*records, **overrides):
    return {"tournament": TOURNAMENT, "teams": TEAMS, "matches": records} | overrides


def build_scheduled_record(**overrides):
    defaults = {
        "providerId": "43",
        "stage": "group",
        "groupCode": "E",
        "homeTeam": "JPN",
        "awayTeam": "ESP",
        "kickoffUtc": "2022-12-01T19:00:00Z",
        "venue": "Khalifa International Stadium",
        "status": "scheduled",
    }
    return defaults | overrides


def build_live_record(home_score, away_score, **overrides):
    score = {"homeScore": home_score, "awayScore": away_score}
    return (
        build_scheduled_record(status="live", kickoffUtc="2022-12-01T11:00:00Z") | score | overrides
    )


def build_finished_record(home_score, away_score, **overrides):
    return build_live_record(home_score, away_score, status="finished") | overrides


def build_goal(team, minute, **overrides):
    return {"providerId": f"{team}-{minute}", "team": team, "minute": minute} | overrides


GOAL = build_goal("JPN", 68, scorer="Ao Tanaka")
GOAL_RECORD = build_live_record(1, 0, goals=[GOAL])
