"""Base classes and field types for JSON documents."""

import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Any, Self

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from sqlalchemy import Result

# Control characters, surrogates, and line and paragraph separators.
FORBIDDEN_UNICODE_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}
SUPPORTED_YEARS = range(1900, 3000)


class InputSchema(BaseModel):
    """A document that a client or the feed sends. An unknown key is an error."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class OutputSchema(BaseModel):
    """A document that the server sends. `model_validate` accepts ORM objects."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        validate_by_alias=False,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def validate_rows(cls, result: Result[*tuple[Any, ...]]) -> list[Self]:
        """Validates dictionaries, which is about twice as fast as reading attributes of rows."""
        keys = tuple(result.keys())
        return [cls.model_validate(dict(zip(keys, row, strict=True))) for row in result.all()]


def check_single_line(text: str) -> str:
    for character in text:
        if unicodedata.category(character) in FORBIDDEN_UNICODE_CATEGORIES:
            raise ValueError(f"character U+{ord(character):04X} is not allowed")
    return text


def normalize_email(address: str) -> str:
    """Return the form of `address` that is stored and compared, or raise ValueError."""
    email = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    return email.normalized.lower()


def parse_timestamp(value: object) -> datetime:
    """Accept only ISO 8601 with an offset. Pydantic would read 20260611 as seconds since 1970."""
    timestamp = value if isinstance(value, datetime) else datetime.fromisoformat(str(value))
    if timestamp.tzinfo is None:
        raise ValueError("the timestamp needs Z or a UTC offset")
    if timestamp.year not in SUPPORTED_YEARS:
        raise ValueError(f"year {timestamp.year} is out of range")
    return timestamp.astimezone(UTC)


SingleLine = AfterValidator(check_single_line)
EmailAddress = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
TeamCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
Timestamp = Annotated[datetime, BeforeValidator(parse_timestamp)]
