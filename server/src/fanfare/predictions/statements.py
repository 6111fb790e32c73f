"""SQL statements for predictions, built once: building one costs more than executing it."""

from sqlalchemy import ARRAY, DateTime, SmallInteger, Uuid, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql import Executable

from fanfare.models.match import Match, MatchStatus
from fanfare.models.prediction import Prediction
from fanfare.predictions.rules import FINAL_POINTS, IS_MATCH_OPEN, LIVE_POINTS, NOW

PREDICTION_COLUMNS = (
    Prediction.id,
    Prediction.user_id,
    Prediction.match_id,
    Prediction.home_goals,
    Prediction.away_goals,
    Prediction.updated_at,
)
PLAYER_ID = bindparam("player_id", type_=Uuid)
MATCH_IDS = bindparam("match_ids", type_=ARRAY(Uuid))


def build_upsert() -> Executable:
    """Store the edits, given as parallel arrays, and return one row per open match."""
    edits = (
        func.unnest(
            MATCH_IDS,
            bindparam("home_goal_counts", type_=ARRAY(SmallInteger)),
            bindparam("away_goal_counts", type_=ARRAY(SmallInteger)),
            bindparam("edit_times", type_=ARRAY(DateTime(timezone=True))),
        )
        .table_valued("match_id", "home_goals", "away_goals", "edited_at")
        .render_derived()
    )
    open_edits = (
        select(PLAYER_ID.label("user_id"), NOW.label("updated_at"), edits)
        .join_from(edits, Match, Match.id == edits.c.match_id)
        .where(IS_MATCH_OPEN)
        # Concurrent batches lock their rows in the same order, so they cannot deadlock.
        .order_by(edits.c.match_id)
    )
    upsert = insert(Prediction).from_select(open_edits.selected_columns.keys(), open_edits)
    # An older edit rewrites the stored values, so that RETURNING includes the row.
    is_latest_edit = upsert.excluded.edited_at >= Prediction.edited_at
    latest_values = {
        column: case((is_latest_edit, upsert.excluded[column.key]), else_=column)
        for column in (
            Prediction.home_goals,
            Prediction.away_goals,
            Prediction.edited_at,
            Prediction.updated_at,
        )
    }
    return (
        upsert.on_conflict_do_update(
            index_elements=[Prediction.user_id, Prediction.match_id], set_=latest_values
        )
        .returning(*PREDICTION_COLUMNS)
        # Without this option the ORM would read the parameters as a row to insert.
        .execution_options(dml_strategy="raw")
    )


UPSERT_PREDICTIONS = build_upsert()

SELECT_PLAYER_PREDICTIONS = (
    select(*PREDICTION_COLUMNS, FINAL_POINTS.label("points"), LIVE_POINTS.label("live_points"))
    .join_from(Prediction, Match)
    .where(Prediction.user_id == PLAYER_ID)
    .order_by(Match.kickoff_utc, Match.provider_id)
)

SELECT_FINISHED_PREDICTIONS = SELECT_PLAYER_PREDICTIONS.where(Match.status == MatchStatus.FINISHED)

SELECT_EXISTING_MATCH_IDS = select(Match.id).where(Match.id == any_(MATCH_IDS))
