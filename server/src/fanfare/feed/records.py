"""Copies a valid match record into its stored match."""

from fanfare.feed.schemas import FeedGoal, FeedMatch
from fanfare.models.match import STARTED_STATUSES, Goal, Match

SIDE_ATTRIBUTES = ("team_id", "score", "shootout_score")


def align_sides(record: FeedMatch, match: Match) -> FeedMatch:
    """Swap the record's sides when the feed did, because predictions refer to the stored sides."""
    is_swapped = (match.home_team_id is not None and match.home_team_id == record.away_team_id) or (
        match.away_team_id is not None and match.away_team_id == record.home_team_id
    )
    if not is_swapped:
        return record
    swapped_values = {}
    for attribute in SIDE_ATTRIBUTES:
        swapped_values[f"home_{attribute}"] = getattr(record, f"away_{attribute}")
        swapped_values[f"away_{attribute}"] = getattr(record, f"home_{attribute}")
    return record.model_copy(update=swapped_values)


def sort_goals(goals: list[FeedGoal]) -> list[FeedGoal]:
    return sorted(goals, key=lambda goal: (goal.minute, goal.stoppage_minute or 0))


def is_record_stored(record: FeedMatch, match: Match) -> bool:
    stored_record = FeedMatch.model_validate(
        match, from_attributes=True, by_alias=False, by_name=True
    )
    return stored_record.model_dump() == record.model_dump()


def apply_record(record: FeedMatch, match: Match) -> None:
    if record.status in STARTED_STATUSES:
        match.has_started = True
    match.assign_values(record.model_dump(exclude={"goals"}))

    stored_goals = {goal.provider_id: goal for goal in match.goals}
    goals = []
    for index, goal_record in enumerate(record.goals):
        goal = stored_goals.get(goal_record.provider_id) or Goal()
        goal.assign_values(goal_record.model_dump() | {"sequence_number": index})
        goals.append(goal)
    match.goals = goals
