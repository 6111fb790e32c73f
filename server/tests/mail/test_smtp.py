import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from fanfare.adapters.smtp import SmtpMailSender
from fanfare.core.services import MailDeliveryError, RecipientRefusedError
from fanfare.core.settings import SmtpSettings
from fanfare.mail.messages import build_invitation_message
from tests.smtp_server import run_smtp_server

MARKUP_NAME = '<b>Ü&"x"</b>'
HEADER_NAMES = {"From", "To", "Subject", "Date", "Message-ID", "MIME-Version", "Content-Type"}


@pytest.fixture
def send_invitation(unused_tcp_port):
    async def send_invitation(
        party_name="Family", recipient="ana@example.com", timeout_seconds=8, **overrides
    ):
        defaults = {
            "smtp_host": "127.0.0.1",
            "smtp_port": unused_tcp_port,
            "smtp_security": "none",
            "mail_from": "Fanfare <fanfare@example.com>",
        }
        sender = SmtpMailSender(SmtpSettings(**defaults | overrides), timeout_seconds)
        await sender.send_mail(build_invitation_message(recipient, "en", "Robin", party_name))

    return send_invitation


@pytest.fixture
def inbox(unused_tcp_port):
    with run_smtp_server(unused_tcp_port) as inbox:
        yield inbox


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the sender trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


async def test_delivers_text_and_html_parts(inbox, send_invitation):
    await send_invitation()

    parts = inbox.messages[0].iter_parts()
    assert [part.get_content_type() for part in parts] == ["text/plain", "text/html"]


@pytest.mark.parametrize("party_name", [MARKUP_NAME, "=?utf-8?q?a=0ABcc:_x?=", "{recipient}"])
async def test_party_name_is_unchanged_in_subject(inbox, send_invitation, party_name):
    await send_invitation(party_name)

    assert inbox.messages[0]["Subject"] == f"Robin invited you to {party_name} on Fanfare"


async def test_markup_in_party_name_is_unchanged_in_text_part(inbox, send_invitation):
    await send_invitation(MARKUP_NAME)

    assert MARKUP_NAME in inbox.messages[0].get_body(["plain"]).get_content()


async def test_markup_in_party_name_is_escaped_in_html_part(inbox, send_invitation):
    await send_invitation(MARKUP_NAME)

    html = inbox.messages[0].get_body(["html"]).get_content()
    assert "&lt;b&gt;Ü&amp;&#34;x&#34;&lt;/b&gt;" in html
    assert "<b>" not in html


async def test_line_break_in_party_name_adds_no_header(inbox, send_invitation):
    await send_invitation("Family\r\nBcc: other@example.com")

    assert set(inbox.messages[0].keys()) == HEADER_NAMES


async def test_encodes_internationalized_domain(inbox, send_invitation):
    await send_invitation(recipient="ana@españa.example.com")

    assert inbox.messages[0]["To"] == "ana@xn--espaa-rta.example.com"


async def test_authenticates_after_starttls(send_invitation, tls_context, unused_tcp_port):
    def authenticate_client(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"fanfare", b"secret"))

    options = {
        "tls_context": tls_context,
        "auth_required": True,
        "authenticator": authenticate_client,
    }

    with run_smtp_server(unused_tcp_port, **options) as inbox:
        await send_invitation(
            smtp_security="starttls", smtp_username="fanfare", smtp_password="secret"
        )

    assert len(inbox.messages) == 1


async def test_delivers_over_implicit_tls(send_invitation, tls_context, unused_tcp_port):
    with run_smtp_server(unused_tcp_port, ssl_context=tls_context) as inbox:
        await send_invitation(smtp_security="tls")

    assert len(inbox.messages) == 1


async def test_fails_when_server_lacks_starttls(inbox, send_invitation):
    with pytest.raises(MailDeliveryError):
        await send_invitation(smtp_security="starttls")


async def test_fails_when_server_is_down(send_invitation):
    with pytest.raises(MailDeliveryError, match="SMTPConnectError"):
        await send_invitation()


async def test_times_out_when_server_hangs(send_invitation, unused_tcp_port):
    with (
        socket.create_server(("127.0.0.1", unused_tcp_port)),
        pytest.raises(MailDeliveryError, match="TimeoutError"),
    ):
        await send_invitation(timeout_seconds=0.1)


async def test_reports_refused_recipient_without_address(inbox, send_invitation):
    inbox.recipient_reply = "550 No mailbox ana@example.com"

    with pytest.raises(
        RecipientRefusedError, match=r"^SMTP server refused the recipient with 550$"
    ):
        await send_invitation()


@pytest.mark.parametrize(
    "reply",
    [
        "450 Greylisted",
        "530 Authentication required",
        "550 5.7.1 Denied",
        "550 Sender verify failed",
        "550 Relay not permitted",
    ],
)
async def test_refusal_that_is_not_about_the_mailbox_can_be_retried(inbox, send_invitation, reply):
    inbox.recipient_reply = reply

    with pytest.raises(MailDeliveryError) as error:
        await send_invitation()

    assert error.type is MailDeliveryError
