"""Interfaces to external services. An entry point chooses their implementations."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class CodeGenerator(Protocol):
    def generate_code(self) -> str:
        """Return a six-digit sign-in code."""


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The mail server did not accept a message. The error text contains no address."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server refused the recipient permanently, so a retry cannot succeed."""


class MailSender(Protocol):
    async def send_mail(self, message: MailMessage) -> None:
        """Deliver `message` or raise MailDeliveryError."""


@dataclass(frozen=True)
class FeedSnapshot:
    content: bytes
    updated_at: datetime


class FeedError(Exception):
    """The feed as a whole is unreadable or refused."""


class ScoreFeed(Protocol):
    async def read_snapshot(self) -> FeedSnapshot:
        """Return the current feed document or raise FeedError."""


@dataclass(frozen=True)
class ApiServices:
    clock: Clock
    code_generator: CodeGenerator
    mail_sender: MailSender


@dataclass(frozen=True)
class WorkerServices:
    clock: Clock
    mail_sender: MailSender
    score_feed: ScoreFeed
