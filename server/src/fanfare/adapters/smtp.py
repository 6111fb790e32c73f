import asyncio
import re
import ssl
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
from email_validator import validate_email

from fanfare.core.services import MailDeliveryError, MailMessage, RecipientRefusedError
from fanfare.core.settings import SmtpSettings

# Shorter than the app's 10 s request timeout, so a code request ends with a 503.
SEND_TIMEOUT_SECONDS = 8.0
MAILBOX_REPLY_CODES = {550, 551, 553}
# "Relaying denied" and the like, which the host can correct. Such messages are retried.
POLICY_REPLY_PATTERN = re.compile(r"^5\.7\.|relay|authentic|sender", re.IGNORECASE)


class SmtpMailSender:
    def __init__(
        self, settings: SmtpSettings, timeout_seconds: float = SEND_TIMEOUT_SECONDS
    ) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds
        self._tls_context = ssl.create_default_context()

    async def send_mail(self, message: MailMessage) -> None:
        # A server's reply can quote the address, so the errors omit its text and their cause.
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._submit_message(message)
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply = error.recipients[0]
            is_permanent = reply.code in MAILBOX_REPLY_CODES and not POLICY_REPLY_PATTERN.search(
                reply.message
            )
            error_class = RecipientRefusedError if is_permanent else MailDeliveryError
            raise error_class(f"SMTP server refused the recipient with {reply.code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    async def _submit_message(self, message: MailMessage) -> None:
        settings = self._settings
        sender = encode_address(settings.mail_from.email)
        recipient = encode_address(message.recipient)

        mime_message = MIMEMultipart("alternative")
        mime_message["From"] = formataddr((settings.mail_from.name, sender))
        mime_message["To"] = recipient
        # Always encoded: `EmailMessage` would decode an RFC 2047 word typed into a party name.
        mime_message["Subject"] = Header(message.subject, "utf-8", header_name="Subject").encode()
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        mime_message.attach(MIMEText(message.text_body, "plain", "utf-8"))
        mime_message.attach(MIMEText(message.html_body, "html", "utf-8"))

        await aiosmtplib.send(
            mime_message,
            sender=sender,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            tls_context=self._tls_context,
        )


def encode_address(address: str) -> str:
    """Return `address` with an internationalized domain in its ASCII form."""
    email = validate_email(address, check_deliverability=False)
    return f"{email.local_part}@{email.ascii_domain}"
