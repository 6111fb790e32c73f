"""Links each knockout match to the match in which its winner plays."""

from fanfare.feed.openfootball.fields import parse_winner_placeholder
from fanfare.feed.openfootball.schemas import SourceMatch
from fanfare.feed.schemas import FeedMatch
from fanfare.models.match import Stage

NEXT_STAGES = {
    Stage.ROUND_OF_32: Stage.ROUND_OF_16,
    Stage.ROUND_OF_16: Stage.QUARTER_FINAL,
    Stage.QUARTER_FINAL: Stage.SEMI_FINAL,
    Stage.SEMI_FINAL: Stage.FINAL,
}

ConvertedMatch = tuple[SourceMatch, FeedMatch]


def link_bracket(matches: list[ConvertedMatch]) -> None:
    next_ids_by_number = {
        number: record.provider_id
        for source, record in matches
        for number in map(parse_winner_placeholder, (source.team1, source.team2))
        if number is not None
    }
    records = [record for _, record in matches]
    for source, record in matches:
        if source.num in next_ids_by_number:
            record.next_match_provider_id = next_ids_by_number[source.num]
        elif record.stage in NEXT_STAGES and (winner_id := get_winner_id(record)):
            record.next_match_provider_id = find_match_id(
                records, NEXT_STAGES[record.stage], winner_id
            )


def get_winner_id(record: FeedMatch) -> str | None:
    home_sort_key = (record.home_score or 0, record.home_shootout_score or 0)
    away_sort_key = (record.away_score or 0, record.away_shootout_score or 0)
    if home_sort_key == away_sort_key:
        return None
    return record.home_team_id if home_sort_key > away_sort_key else record.away_team_id


def find_match_id(records: list[FeedMatch], stage: Stage, team_id: str) -> str | None:
    for record in records:
        if record.stage == stage and team_id in (record.home_team_id, record.away_team_id):
            return record.provider_id
    return None
