import asyncio
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from fanfare.models.outbox import QueuedMail
from tests.api_requests import invite_addresses


@pytest.fixture
def invite_guests(player_client, party):
    return partial(invite_addresses, player_client, party.id)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Robin invited you to Third Floor on Fanfare"),
        ("es", "Robin te ha invitado a Third Floor en Fanfare"),
        ("nl", "Robin nodigt je uit voor Third Floor op Fanfare"),
    ],
)
async def test_sends_invitation_in_requested_language(
    invite_guests, worker, mail_sender, language, expected_subject
):
    await invite_guests("ana@example.com", language=language)

    await worker.send_mail()

    assert [message.subject for message in mail_sender.messages] == [expected_subject]


async def test_defaults_to_language_of_inviter(player_client, invite_guests, worker, mail_sender):
    await player_client.patch("/me", json={"language": "nl"})
    await invite_guests("ana@example.com")

    await worker.send_mail()

    assert "log in met ana@example.com" in mail_sender.messages[0].text_body


async def test_does_not_repeat_delivered_mail(invite_guests, worker, mail_sender, clock):
    await invite_guests("ana@example.com")
    await worker.send_mail()
    clock.advance_time(timedelta(days=1))

    await worker.send_mail()

    assert len(mail_sender.messages) == 1


async def test_delivers_after_smtp_recovers(invite_guests, worker, mail_sender, clock):
    await invite_guests("ana@example.com")
    mail_sender.is_available = False
    await worker.send_mail()
    mail_sender.is_available = True
    clock.advance_time(timedelta(seconds=15))

    await worker.send_mail()

    assert len(mail_sender.messages) == 1


async def test_doubles_retry_delay_up_to_15_minutes(
    invite_guests, worker, mail_sender, clock, session
):
    await invite_guests("ana@example.com")
    mail_sender.is_available = False

    delays = []
    for _ in range(8):
        await worker.send_mail()
        delays.append(await session.scalar(select(QueuedMail.next_attempt_at)) - clock.now())
        clock.advance_time(delays[-1])

    assert [delay.seconds for delay in delays] == [15, 30, 60, 120, 240, 480, 900, 900]


async def test_drops_mail_to_refused_recipient(invite_guests, worker, mail_sender, session):
    await invite_guests("ana@example.com")
    mail_sender.refused_recipients.add("ana@example.com")

    await worker.send_mail()

    assert await session.scalar(select(QueuedMail)) is None


async def test_revoking_cancels_unsent_mail(player_client, invite_guests, worker, mail_sender):
    [invitation] = (await invite_guests("ana@example.com")).json()["invitations"]
    await player_client.post(f"/invites/{invitation['id']}/revoke")

    await worker.send_mail()

    assert mail_sender.messages == []


async def test_concurrent_workers_send_each_mail_once(invite_guests, worker, mail_sender):
    emails = [f"guest{index}@example.com" for index in range(10)]
    await invite_guests(*emails)

    await asyncio.gather(*(worker.send_mail() for _ in range(3)))

    assert sorted(message.recipient for message in mail_sender.messages) == emails
