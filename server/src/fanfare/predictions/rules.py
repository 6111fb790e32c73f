"""The rules of the prediction game, as SQL expressions over `matches` and `predictions`."""

from sqlalchemy import DateTime, and_, bindparam, case, func, or_

from fanfare.models.match import LIVE_STATUSES, UNSTARTED_STATUSES, Match
from fanfare.models.prediction import Prediction

EXACT_HIT_POINTS = 3
RESULT_HIT_POINTS = 1

# A statement that contains NOW takes the server time as its `now` parameter.
NOW = bindparam("now", type_=DateTime(timezone=True))

# `or_` instead of `in_`, which SQLAlchemy renders again for every execution.
IS_MATCH_LIVE = or_(*(Match.status == status for status in LIVE_STATUSES))

IS_MATCH_OPEN = and_(
    or_(*(Match.status == status for status in UNSTARTED_STATUSES)),
    Match.home_team_id.is_not(None),
    Match.away_team_id.is_not(None),
    Match.kickoff_utc > NOW,
)

IS_EXACT_SCORE = and_(
    Prediction.home_goals == Match.home_score, Prediction.away_goals == Match.away_score
)

# 1 for a home win, 0 for a draw, -1 for an away win.
PREDICTED_OUTCOME = func.sign(Prediction.home_goals - Prediction.away_goals)
MATCH_OUTCOME = func.sign(Match.home_score - Match.away_score)

# What a prediction earns at the match's current score, which excludes a shoot-out.
POINTS = case(
    (IS_EXACT_SCORE, EXACT_HIT_POINTS),
    (PREDICTED_OUTCOME == MATCH_OUTCOME, RESULT_HIT_POINTS),
    else_=0,
)

# POINTS during play, otherwise NULL.
LIVE_POINTS = case((IS_MATCH_LIVE, POINTS))
