import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.waiting import TIMEOUT_SECONDS


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@contextmanager
def run_smtp_server(port, **options):
    """Yield the inbox of an SMTP server on loopback. `options` are aiosmtpd's."""
    controller = Controller(
        Inbox(), hostname="127.0.0.1", port=port, ready_timeout=TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()
