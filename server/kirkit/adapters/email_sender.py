"""The interface to outgoing e-mail, and its adapter for SMTP."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from kirkit.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class EmailSender(Protocol):
    async def send(self, to: str, subject: str, body: str) -> None:
        """Send a plain-text message. Raises if the mail server does not accept it."""


def build_email_message(sender: str, to: str, subject: str, body: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = to
    # A header holds one line, and a subject may quote a name that a user typed.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    return message


class SmtpEmailSender:
    def __init__(self, settings: Settings, sender: str) -> None:
        self._settings = settings
        self._sender = sender

    async def send(self, to: str, subject: str, body: str) -> None:
        settings = self._settings
        await aiosmtplib.send(
            build_email_message(self._sender, to, subject, body),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def build_email_sender(settings: Settings) -> EmailSender | None:
    if settings.smtp_host and settings.smtp_from:
        return SmtpEmailSender(settings, settings.smtp_from)
    if settings.smtp_host or settings.smtp_from:
        raise ValueError("SMTP_HOST and SMTP_FROM must be set together")
    return None
