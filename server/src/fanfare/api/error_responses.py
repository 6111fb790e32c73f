"""Converts every failure to the `{code, message}` response."""

import logging
import math
from http import HTTPStatus
from typing import Any

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from fanfare.core.database import CONNECTION_ERRORS
from fanfare.core.errors import ErrorCode, FanfareError, RateLimitError, UnauthorizedError
from fanfare.core.schemas import OutputSchema

logger = logging.getLogger(__name__)

# Connection exception, insufficient resources, and a server that is starting or stopping.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")
# Raised when an account or party is deleted while another request writes to it.
CONCURRENT_UPDATE_SQLSTATES = {
    asyncpg.ForeignKeyViolationError.sqlstate,
    asyncpg.DeadlockDetectedError.sqlstate,
}
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(OutputSchema):
    code: ErrorCode
    message: str


def declare_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Return a `responses` argument that documents `statuses` in the OpenAPI file."""
    # The standard library's reason phrases differ between Python versions.
    return {status: {"model": ErrorResponse, "description": "Error"} for status in statuses}


def build_error_response(status: int, code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status)


def render_error(error: FanfareError) -> JSONResponse:
    """A router returns this instead of raising `error` when its transaction must commit."""
    response = build_error_response(error.status, error.code, error.message)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    if isinstance(error, UnauthorizedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_fanfare_error(_request: Request, error: FanfareError) -> JSONResponse:
    return render_error(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    detail = error.errors()[0]
    location = ".".join(str(part) for part in detail["loc"])
    # Ids are opaque to clients, so a malformed id is an id that does not exist.
    if detail["loc"][0] == "path":
        return build_error_response(404, ErrorCode.NOT_FOUND, f"{location}: no such resource")
    code = ErrorCode.INVALID_EMAIL if location == "body.email" else ErrorCode.INVALID_REQUEST
    return build_error_response(422, code, f"{location}: {detail['msg']}")


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(error.status_code, code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def handle_connection_error(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", type(error).__name__)
    return build_error_response(503, ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")


async def handle_statement_error(request: Request, error: DBAPIError) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES):
        return await handle_connection_error(request, error)
    if sqlstate in CONCURRENT_UPDATE_SQLSTATES:
        message = "The request conflicted with a concurrent update and can be repeated"
        return build_error_response(503, ErrorCode.CONCURRENT_UPDATE, message)
    raise error


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette raises the exception again after this response, and uvicorn logs it.
    return build_error_response(500, ErrorCode.INTERNAL_ERROR, "Internal server error")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(FanfareError)(handle_fanfare_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(DBAPIError)(handle_statement_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(handle_connection_error)
