"""The life cycle of a sign-in and its tokens."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.auth.schemas import Tokens
from fanfare.core.errors import SignInEndedError
from fanfare.core.tokens import Identity, decode_token, encode_token
from fanfare.models.user import SignIn

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGN_IN_LIFETIME = timedelta(days=90)


async def create_sign_in(
    session: AsyncSession, user_id: UUID, secret: str, now: datetime
) -> Tokens:
    identity = Identity(user_id=user_id, sign_in_id=uuid4())
    await session.execute(
        insert(SignIn).values(
            id=identity.sign_in_id,
            user_id=user_id,
            created_at=now,
            expires_at=now + SIGN_IN_LIFETIME,
        )
    )
    return issue_tokens(identity, secret, now)


async def refresh_sign_in(
    session: AsyncSession, refresh_token: str, secret: str, now: datetime
) -> Tokens:
    """Extend the sign-in. `refresh_token` stays valid, so a lost response can be retried."""
    identity = decode_token(refresh_token, "refresh", secret, now)
    sign_in_id = await session.scalar(
        update(SignIn)
        .where(SignIn.id == identity.sign_in_id)
        .values(expires_at=now + SIGN_IN_LIFETIME)
        .returning(SignIn.id)
    )
    if sign_in_id is None:
        raise SignInEndedError
    return issue_tokens(identity, secret, now)


async def delete_sign_in(session: AsyncSession, sign_in_id: UUID) -> None:
    await session.execute(delete(SignIn).where(SignIn.id == sign_in_id))


async def delete_expired_sign_ins(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignIn).where(SignIn.expires_at <= now))


def issue_tokens(identity: Identity, secret: str, now: datetime) -> Tokens:
    return Tokens(
        user_id=identity.user_id,
        access_token=encode_token(identity, "access", secret, now + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(identity, "refresh", secret, now + SIGN_IN_LIFETIME),
    )
