"""Queues invitation e-mails with their transaction and retries them until SMTP accepts them."""

import logging
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from fanfare.core.database import SessionFactory
from fanfare.core.services import (
    Clock,
    MailDeliveryError,
    MailMessage,
    MailSender,
    RecipientRefusedError,
)
from fanfare.models.outbox import QueuedMail

logger = logging.getLogger(__name__)

# Longer than the SMTP timeout, so a second worker cannot claim a message that is being sent.
FIRST_RETRY_DELAY_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 15 * 60


async def enqueue_mail(
    session: AsyncSession, invitation_id: UUID, message: MailMessage, now: datetime
) -> None:
    await session.execute(
        insert(QueuedMail).values(
            invitation_id=invitation_id, next_attempt_at=now, **asdict(message)
        )
    )


async def delete_queued_mail(session: AsyncSession, invitation_id: UUID) -> None:
    await session.execute(delete(QueuedMail).where(QueuedMail.invitation_id == invitation_id))


async def send_due_mail(
    session_factory: SessionFactory, mail_sender: MailSender, clock: Clock
) -> None:
    """Try each due message once. No transaction stays open while SMTP is in use."""
    while True:
        async with session_factory.begin() as session:
            mail = await claim_due_mail(session, clock.now())
        if mail is None:
            return
        message = MailMessage(mail.recipient, mail.subject, mail.text_body, mail.html_body)
        try:
            await mail_sender.send_mail(message)
            logger.info("Sent the e-mail of invitation %s", mail.invitation_id)
        except RecipientRefusedError as error:
            logger.warning("Dropped the e-mail of invitation %s: %s", mail.invitation_id, error)
        except MailDeliveryError as error:
            logger.warning("Will retry the e-mail of invitation %s: %s", mail.invitation_id, error)
            continue
        async with session_factory.begin() as session:
            await delete_queued_mail(session, mail.invitation_id)


async def claim_due_mail(session: AsyncSession, now: datetime) -> QueuedMail | None:
    """Schedule the retry of the oldest due message, which hides it from other workers."""
    mail = await session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now)
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is not None:
        delay_seconds = min(
            FIRST_RETRY_DELAY_SECONDS * 2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS
        )
        mail.next_attempt_at = now + timedelta(seconds=delay_seconds)
        mail.attempt_count += 1
    return mail
