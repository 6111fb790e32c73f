"""Reading of the JSON files that a host supplies."""

import json
import os
from datetime import UTC, datetime
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from fanfare.core.services import FeedError, FeedSnapshot

MAX_FILE_BYTES = 5_000_000
MAX_VALUE_LENGTH = 80

ModelT = TypeVar("ModelT", bound=BaseModel)


def read_file_snapshot(path: Path) -> FeedSnapshot:
    try:
        with path.open("rb") as file:
            modified_at = datetime.fromtimestamp(os.fstat(file.fileno()).st_mtime, UTC)
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise FeedError(f"cannot read {path}: {error.strerror}") from error
    if len(content) > MAX_FILE_BYTES:
        raise FeedError(f"{path} is larger than 5 MB")
    return FeedSnapshot(content, modified_at)


def parse_json_document(content: bytes, model_class: type[ModelT]) -> ModelT:
    try:
        document = json.loads(content, object_pairs_hook=reject_duplicate_keys)
    except (ValueError, RecursionError) as error:
        raise FeedError(f"invalid JSON: {error}") from error
    try:
        return model_class.model_validate(document)
    except ValidationError as error:
        raise FeedError(describe_validation_error(error)) from error


def reject_duplicate_keys(pairs: list[tuple[str, object]]) -> dict[str, object]:
    """Build a JSON object. `json.loads` alone would silently keep the last of two values."""
    members: dict[str, object] = {}
    for key, value in pairs:
        if key in members:
            values = f"{format_value(members[key])} and {format_value(value)}"
            raise ValueError(f"key {key!r} occurs twice in one object, with {values}")
        members[key] = value
    return members


def describe_validation_error(error: ValidationError) -> str:
    """Return one line that names the first invalid field and its value."""
    detail = error.errors()[0]
    field_path = ".".join(str(part) for part in detail["loc"]) or "value"
    if detail["type"] == "missing":
        return f"{field_path} is missing"
    return f"{field_path}={format_value(detail['input'])}: {detail['msg']}"


def format_value(value: object) -> str:
    return repr(value)[:MAX_VALUE_LENGTH]
