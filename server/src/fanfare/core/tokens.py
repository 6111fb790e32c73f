"""Signed access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

import jwt

from fanfare.core.errors import ErrorCode, UnauthorizedError

ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    sign_in_id: UUID


def encode_token(
    identity: Identity, token_type: TokenType, secret: str, expires_at: datetime
) -> str:
    claims = {
        "sub": str(identity.user_id),
        "sid": str(identity.sign_in_id),
        "aud": token_type,
        "exp": expires_at,
    }
    return jwt.encode(claims, jwt.Key.from_secret(secret, ALGORITHM), ALGORITHM)


def decode_token(token: str, token_type: TokenType, secret: str, now: datetime) -> Identity:
    """Verify the signature, type and expiry of `token`. The sign-in may still have ended."""
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        claims = jwt.decode(
            token,
            jwt.Key.from_secret(secret, ALGORITHM),
            [ALGORITHM],
            audience=token_type,
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"Invalid {token_type} token") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"Expired {token_type} token")
    return Identity(user_id=UUID(claims["sub"]), sign_in_id=UUID(claims["sid"]))
