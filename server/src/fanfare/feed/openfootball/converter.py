"""Converts an openfootball tournament file to a feed."""

import logging
from collections import Counter
from datetime import tzinfo

from pydantic import ValidationError

from fanfare.core.files import describe_validation_error, parse_json_document
from fanfare.core.services import FeedError
from fanfare.feed.openfootball import fields
from fanfare.feed.openfootball.bracket import ConvertedMatch, link_bracket
from fanfare.feed.openfootball.schemas import SourceGoal, SourceMatch, SourceScore, SourceTournament
from fanfare.feed.records import sort_goals
from fanfare.feed.schemas import FeedGoal, FeedMatch
from fanfare.models.match import MatchStatus, Stage
from fanfare.models.tournament import TieBreak

logger = logging.getLogger(__name__)

JsonObject = dict[str, object]


def convert_tournament(content: bytes, tie_break: TieBreak, time_zone: tzinfo | None) -> JsonObject:
    """`time_zone` applies to the times that have no offset."""
    source = parse_json_document(content, SourceTournament)
    matches = convert_matches(source.matches, time_zone)
    link_bracket(matches)
    records = sorted(
        (record for _, record in matches),
        key=lambda record: (record.kickoff_utc, record.provider_id),
    )
    tournament_id = fields.normalize_words(source.name).replace(" ", "-")
    return {
        "tournament": {"id": tournament_id, "name": source.name.strip(), "tieBreak": tie_break},
        "teams": list_teams(records),
        "matches": [
            record.model_dump(mode="json", by_alias=True, exclude_defaults=True)
            for record in records
        ],
    }


def convert_matches(sources: list[SourceMatch], time_zone: tzinfo | None) -> list[ConvertedMatch]:
    matches = []
    stage_counts: Counter[Stage] = Counter()
    for index, source in enumerate(sources):
        location = f"matches.{index} ({source.team1!r} v {source.team2!r})"
        try:
            stage = fields.parse_stage(source.round)
            stage_counts[stage] += 1
            record = convert_match(source, stage, source.num or stage_counts[stage], time_zone)
        except ValidationError as error:
            raise FeedError(f"{location}: {describe_validation_error(error)}") from error
        except ValueError as error:
            raise FeedError(f"{location}: {error}") from error
        if stage == Stage.GROUP and None in (record.home_team_id, record.away_team_id):
            logger.warning("%s is left out: a group match's id needs both teams", location)
        else:
            matches.append((source, record))
    return matches


def convert_match(
    source: SourceMatch, stage: Stage, match_number: int, time_zone: tzinfo | None
) -> FeedMatch:
    home_team, away_team = fields.parse_team(source.team1), fields.parse_team(source.team2)
    group_code = fields.parse_group(source.group or source.round) if stage == Stage.GROUP else None
    # No id depends on the kickoff, which changes between versions of a file.
    if group_code:
        provider_id = "-".join([group_code, *sorted(filter(None, (home_team, away_team)))])
    elif stage in (Stage.THIRD_PLACE, Stage.FINAL):
        provider_id = stage.value
    else:
        provider_id = f"{stage}-{match_number}"
    goals = convert_goals(source.goals1, home_team) + convert_goals(source.goals2, away_team)
    return FeedMatch.model_validate(
        {
            "providerId": provider_id,
            "stage": stage,
            "groupCode": group_code,
            "homeTeam": home_team,
            "awayTeam": away_team,
            "kickoffUtc": fields.parse_kickoff(source.date, source.time, time_zone),
            "venue": source.ground,
            "goals": sort_goals(goals),
            **convert_score(source),
        }
    )


def convert_score(source: SourceMatch) -> JsonObject:
    score = source.score if isinstance(source.score, SourceScore) else SourceScore(ft=source.score)
    final_score = score.extra_time or score.full_time
    if final_score is None:
        return {"status": MatchStatus.SCHEDULED}
    home_shootout_score, away_shootout_score = score.shootout or (None, None)
    return {
        "status": MatchStatus.FINISHED,
        "homeScore": final_score[0],
        "awayScore": final_score[1],
        "hasExtraTime": score.extra_time is not None,
        "homeShootoutScore": home_shootout_score,
        "awayShootoutScore": away_shootout_score,
    }


def convert_goals(sources: list[SourceGoal], team_code: str | None) -> list[FeedGoal]:
    goals = sort_goals([convert_goal(source, team_code) for source in sources])
    for ordinal, goal in enumerate(goals, start=1):
        goal.provider_id = f"{team_code}-{ordinal}"
    return goals


def convert_goal(source: SourceGoal, team_code: str | None) -> FeedGoal:
    minute, stoppage_minute = fields.parse_minute(source.minute)
    return FeedGoal.model_validate(
        {
            "providerId": team_code,
            "team": team_code,
            "minute": minute,
            "stoppageMinute": stoppage_minute or source.offset,
            "scorer": source.name,
            "ownGoal": source.owngoal,
            "isPenalty": source.penalty,
        }
    )


def list_teams(records: list[FeedMatch]) -> list[JsonObject]:
    group_codes: dict[str, str | None] = {}
    for record in records:
        for team_code in filter(None, (record.home_team_id, record.away_team_id)):
            group_codes[team_code] = group_codes.get(team_code) or record.group_code
    return [
        {"shortCode": code, "name": fields.NAMES_BY_TEAM_CODE[code][0], "groupCode": group_code}
        for code, group_code in sorted(group_codes.items())
    ]
