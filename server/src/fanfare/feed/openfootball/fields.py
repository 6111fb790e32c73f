"""Parses the free-text fields of an openfootball match. Each parser raises ValueError."""

import json
import re
import unicodedata
from datetime import date, datetime, time, timedelta, timezone, tzinfo
from importlib.resources import files

from fanfare.models.match import Stage

# Each team's display name, followed by its other spellings.
NAMES_BY_TEAM_CODE: dict[str, list[str]] = json.loads(
    files("fanfare.feed.openfootball").joinpath("team_names.json").read_bytes()
)

# These patterns match the output of `normalize_words`.
STAGE_PATTERNS = {
    Stage.GROUP: r"matchday \d+|group [a-z]",
    Stage.ROUND_OF_32: r"round of 32",
    Stage.ROUND_OF_16: r"round of 16",
    Stage.QUARTER_FINAL: r"quarter ?finals?",
    Stage.SEMI_FINAL: r"semi ?finals?",
    Stage.THIRD_PLACE: r"(match for )?(third|3rd) place( match| play ?off)?",
    Stage.FINAL: r"final",
}
WINNER_PLACEHOLDER = r"(?:w|winner match )(\d+)"
PLACEHOLDER_PATTERNS = (
    WINNER_PLACEHOLDER,
    r"(l|loser match )\d+",
    r"[1-4][a-z]( [a-z])*",
    r"[a-z][1-4]",
    r"(winner|runner up|3rd) group [a-z]( [a-z])*",
    r"\w+ path \w winner",
)

TIME_PATTERN = r"(\d{1,2}):(\d\d)(?:\s*UTC([+-]\d{1,2}))?"
MINUTE_PATTERN = r"(\d+)(?:\s*\+\s*(\d+))?"


def normalize_words(text: str) -> str:
    """Return the words of `text` in lower case, without accents or punctuation."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(character for character in characters if not unicodedata.combining(character))
    return " ".join(re.findall(r"\w+", letters))


TEAM_CODES_BY_NAME = {
    normalize_words(name): code for code, names in NAMES_BY_TEAM_CODE.items() for name in names
}


def parse_team(name: str) -> str | None:
    """Return the team's code, or None for a placeholder such as "1A" or "W73"."""
    words = normalize_words(name)
    if any(re.fullmatch(pattern, words) for pattern in PLACEHOLDER_PATTERNS):
        return None
    if words not in TEAM_CODES_BY_NAME:
        raise ValueError(f"unknown team {name!r}")
    return TEAM_CODES_BY_NAME[words]


def parse_winner_placeholder(name: str) -> int | None:
    """Return 73 for "W73", and None for any other kind of `name`."""
    placeholder = re.fullmatch(WINNER_PLACEHOLDER, normalize_words(name))
    return int(placeholder[1]) if placeholder else None


def parse_stage(round_name: str) -> Stage:
    for stage, pattern in STAGE_PATTERNS.items():
        if re.fullmatch(pattern, normalize_words(round_name)):
            return stage
    raise ValueError(f"unknown round {round_name!r}")


def parse_group(group_name: str) -> str:
    group = re.fullmatch(r"group (\w)", normalize_words(group_name))
    if group is None:
        raise ValueError(f"expected a group such as 'Group A', found {group_name!r}")
    return group[1].upper()


def parse_kickoff(match_date: date, time_text: str, default_zone: tzinfo | None) -> datetime:
    parts = re.fullmatch(TIME_PATTERN, time_text.strip(), re.IGNORECASE)
    if parts is None:
        raise ValueError(f"expected a time such as '19:00' or '13:00 UTC-6', found {time_text!r}")
    hour, minute, offset_hours = parts.groups()
    zone = timezone(timedelta(hours=int(offset_hours))) if offset_hours else default_zone
    if zone is None:
        raise ValueError(f"time {time_text!r} has no UTC offset; pass --time-zone")
    return datetime.combine(match_date, time(int(hour), int(minute)), zone)


def parse_minute(minute: int | str) -> tuple[int, int | None]:
    """Return the minute and the stoppage minute."""
    parts = re.fullmatch(MINUTE_PATTERN, str(minute).strip())
    if parts is None:
        raise ValueError(f"expected a minute such as '51' or '90+4', found {minute!r}")
    return int(parts[1]), int(parts[2]) if parts[2] else None
