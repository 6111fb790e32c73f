"""Sign-in with a password, and setting one. No connection is held while scrypt runs."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.auth.password_hashing import hash_password, verify_password
from fanfare.auth.schemas import PasswordSignInInput, Tokens
from fanfare.auth.sign_ins import create_sign_in
from fanfare.core.database import SessionFactory
from fanfare.core.errors import ErrorCode, ForbiddenError, SignInEndedError, UnauthorizedError
from fanfare.core.tokens import Identity
from fanfare.models.user import SignIn, User
from fanfare.rate_limits.service import RateLimit, consume_quota, refund_quota

WRONG_PASSWORD_LIMIT = RateLimit(
    "wrong passwords per 15 minutes", max_count=10, window=timedelta(minutes=15)
)
RECENT_SIGN_IN_WINDOW = timedelta(minutes=10)
WRONG_CREDENTIALS_MESSAGE = "Wrong e-mail address or password"


async def sign_in_with_password(
    session_factory: SessionFactory, credentials: PasswordSignInInput, secret: str, now: datetime
) -> Tokens:
    has_email = User.email == credentials.email
    # The attempt counts as wrong until it is verified, so concurrent guesses obey the limit.
    async with session_factory.begin() as session:
        usage_id = await consume_quota(session, WRONG_PASSWORD_LIMIT, credentials.email, now)
        password_hash = await session.scalar(select(User.password_hash).where(has_email))

    if not await verify_password(credentials.password, password_hash):
        raise UnauthorizedError(ErrorCode.WRONG_CREDENTIALS, WRONG_CREDENTIALS_MESSAGE)

    async with session_factory.begin() as session:
        # The password may have been replaced during the verification.
        user_id = await session.scalar(
            select(User.id)
            .where(has_email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user_id is None:
            raise UnauthorizedError(ErrorCode.WRONG_CREDENTIALS, WRONG_CREDENTIALS_MESSAGE)
        await refund_quota(session, [usage_id])
        return await create_sign_in(session, user_id, secret, now)


async def set_password(
    session: AsyncSession, identity: Identity, password: str, now: datetime
) -> None:
    """Replace the password and end the user's other sign-ins."""
    password_hash = await hash_password(password)

    sign_in = await session.get(SignIn, identity.sign_in_id)
    if sign_in is None:
        raise SignInEndedError
    if now - sign_in.created_at > RECENT_SIGN_IN_WINDOW:
        message = "Setting a password requires a sign-in within the last 10 minutes"
        raise ForbiddenError(ErrorCode.RECENT_SIGN_IN_REQUIRED, message)

    await session.execute(
        update(User).where(User.id == sign_in.user_id).values(password_hash=password_hash)
    )
    await session.execute(
        delete(SignIn).where(SignIn.user_id == sign_in.user_id, SignIn.id != sign_in.id)
    )
