from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanfare.api.error_responses import build_error_response
from fanfare.core.errors import ErrorCode

MAX_BODY_BYTES = 64 * 1024
ERROR_MESSAGE = f"Request body exceeds {MAX_BODY_BYTES} bytes"


class BodyLimitMiddleware:
    """Answers 413 to a body over MAX_BODY_BYTES without buffering it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
        elif int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            response = build_error_response(413, ErrorCode.BODY_TOO_LARGE, ERROR_MESSAGE)
            await response(scope, receive, send)
        else:
            await self.app(scope, limit_received_bytes(receive), send)


def limit_received_bytes(receive: Receive) -> Receive:
    """Enforce the limit on a chunked body, which declares no length."""
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > MAX_BODY_BYTES:
            raise HTTPException(413, ERROR_MESSAGE)
        return message

    return receive_message
