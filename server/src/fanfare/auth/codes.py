"""Sign-in with a code sent by e-mail."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.auth.schemas import CodeRequestInput, CodeSignInInput, CodeSignInResult
from fanfare.auth.sign_ins import create_sign_in
from fanfare.core.database import SessionFactory
from fanfare.core.errors import ErrorCode, UnauthorizedError, UnavailableError, UnprocessableError
from fanfare.core.services import ApiServices, MailDeliveryError, RecipientRefusedError
from fanfare.mail.messages import build_code_message
from fanfare.models.user import SignInCode, User
from fanfare.rankings.aggregates import change_player_count
from fanfare.rate_limits.service import RateLimit, consume_quota, refund_quota

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
CODE_REQUEST_LIMITS = (
    RateLimit("codes per hour", max_count=5, window=timedelta(hours=1)),
    RateLimit("code per 30 seconds", max_count=1, window=timedelta(seconds=30)),
)


async def send_code(
    session_factory: SessionFactory, services: ApiServices, request: CodeRequestInput, secret: str
) -> None:
    """E-mail a new code. If SMTP is down, the previous code stays valid and no quota is used."""
    now = services.clock.now()
    async with session_factory.begin() as session:
        usage_ids = [
            await consume_quota(session, limit, request.email, now) for limit in CODE_REQUEST_LIMITS
        ]

    code = services.code_generator.generate_code()
    message = build_code_message(request.email, request.language, code)
    try:
        await services.mail_sender.send_mail(message)
    except RecipientRefusedError as error:
        logger.warning("Could not deliver a sign-in code: %s", error)
        raise UnprocessableError(ErrorCode.INVALID_EMAIL, str(error)) from error
    except MailDeliveryError as error:
        logger.warning("Could not send a sign-in code: %s", error)
        async with session_factory.begin() as session:
            await refund_quota(session, usage_ids)
        raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent") from error

    async with session_factory.begin() as session:
        await store_code(session, request.email, hash_code(request.email, code, secret), now)


async def store_code(session: AsyncSession, email: str, code_hash: bytes, now: datetime) -> None:
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": now + CODE_LIFETIME}
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def sign_in_with_code(
    session: AsyncSession, credentials: CodeSignInInput, secret: str, now: datetime
) -> CodeSignInResult | UnauthorizedError:
    """Return a failure instead of raising it, so that the counted attempt commits."""
    email = credentials.email
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if code_hash is None:
        return UnauthorizedError(ErrorCode.CODE_EXPIRED, "The code is expired or out of attempts")
    if not hmac.compare_digest(code_hash, hash_code(email, credentials.code, secret)):
        return UnauthorizedError(ErrorCode.WRONG_CODE, "Wrong code")
    await session.execute(delete(SignInCode).where(SignInCode.email == email))

    existing_user_id = await session.scalar(select(User.id).where(User.email == email))
    user_id = existing_user_id or await create_account(session, email, now)
    tokens = await create_sign_in(session, user_id, secret, now)
    return CodeSignInResult(**dict(tokens), is_new_account=existing_user_id is None)


async def create_account(session: AsyncSession, email: str, now: datetime) -> UUID:
    user = User(email=email, display_name=f"Fan {secrets.randbelow(10_000):04d}", created_at=now)
    session.add(user)
    await session.flush()
    await change_player_count(session, 1)
    return user.id


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))


def hash_code(email: str, code: str, secret: str) -> bytes:
    """Keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    digits = "".join(code.split())
    return hmac.digest(secret.encode(), f"{email}:{digits}".encode(), "sha256")
