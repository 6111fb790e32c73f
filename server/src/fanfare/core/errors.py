"""The errors that services raise and the API returns as `{code, message}`."""

from datetime import timedelta
from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar


class ErrorCode(StrEnum):
    """Stable identifiers that the app translates."""

    INVALID_REQUEST = auto()
    BODY_TOO_LARGE = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    CONCURRENT_UPDATE = auto()
    MAIL_UNAVAILABLE = auto()

    INVALID_TOKEN = auto()
    INVALID_EMAIL = auto()
    WRONG_CODE = auto()
    CODE_EXPIRED = auto()
    WRONG_CREDENTIALS = auto()
    RECENT_SIGN_IN_REQUIRED = auto()

    UNKNOWN_TEAM = auto()
    MATCH_NOT_FOUND = auto()
    PREDICTIONS_CLOSED = auto()
    PREDICTIONS_HIDDEN = auto()

    PARTY_NOT_FOUND = auto()
    MEMBER_NOT_FOUND = auto()
    INVITATION_NOT_FOUND = auto()
    JOIN_CODE_NOT_FOUND = auto()
    OWNER_REQUIRED = auto()
    OWNER_CANNOT_LEAVE = auto()
    PARTY_FULL = auto()
    PARTY_LIMIT_REACHED = auto()
    ALREADY_MEMBER = auto()
    ALREADY_INVITED = auto()
    INVITATION_LIMIT_REACHED = auto()

    DEVICE_NOT_FOUND = auto()


class FanfareError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(FanfareError):
    status = HTTPStatus.UNAUTHORIZED


class SignInEndedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "The token's sign-in has ended")


class ForbiddenError(FanfareError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(FanfareError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(FanfareError):
    status = HTTPStatus.CONFLICT


class UnprocessableError(FanfareError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnavailableError(FanfareError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitError(FanfareError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: ErrorCode, message: str, retry_after: timedelta) -> None:
        super().__init__(code, message)
        self.retry_after = retry_after
