"""The rules of the prediction game, as SQL expressions over `matches` and `predictions`."""

from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    or_,
)

from fanfare.models.match import LIVE_STATUSES, UNSTARTED_STATUSES, Match, MatchStatus
from fanfare.models.prediction import Prediction

EXACT_HIT_POINTS = 3
RESULT_HIT_POINTS = 1

# A statement that contains NOW takes the server time as its `now` parameter.
NOW = bindparam("now", type_=DateTime(timezone=True))

# `or_` instead of `in_`, which SQLAlchemy renders again for every execution.
IS_MATCH_LIVE = or_(*(Match.status == status for status in LIVE_STATUSES))

ARE_TEAMS_KNOWN = and_(Match.home_team_id.is_not(None), Match.away_team_id.is_not(None))

IS_MATCH_OPEN = and_(
    or_(*(Match.status == status for status in UNSTARTED_STATUSES)),
    ARE_TEAMS_KNOWN,
    Match.kickoff_utc > NOW,
)

# Open, in play or finished: the matches that count in "46 of 52 predicted".
IS_MATCH_COUNTED = or_(
    IS_MATCH_OPEN,
    and_(Match.status == MatchStatus.SCHEDULED, ARE_TEAMS_KNOWN),
    IS_MATCH_LIVE,
    Match.status == MatchStatus.FINISHED,
)

# 1 for a home win, 0 for a draw, -1 for an away win.
PREDICTED_OUTCOME = func.sign(Prediction.home_goals - Prediction.away_goals)


def build_points(
    home_score: SQLColumnExpression[int | None], away_score: SQLColumnExpression[int | None]
) -> ColumnElement[int]:
    """What a prediction earns at this score, which includes extra time but no shoot-out."""
    is_exact_hit = and_(Prediction.home_goals == home_score, Prediction.away_goals == away_score)
    is_result_hit = func.sign(home_score - away_score) == PREDICTED_OUTCOME
    return case((is_exact_hit, EXACT_HIT_POINTS), (is_result_hit, RESULT_HIT_POINTS), else_=0)


# The points at the current score during play, otherwise NULL.
LIVE_POINTS = case((IS_MATCH_LIVE, build_points(Match.home_score, Match.away_score)))

# The points at the scored result, zero for a cancelled match, otherwise NULL.
FINAL_POINTS = case(
    (
        Match.scored_home_score.is_not(None),
        build_points(Match.scored_home_score, Match.scored_away_score),
    ),
    (Match.status == MatchStatus.CANCELLED, 0),
)
