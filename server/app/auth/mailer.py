import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from app.settings import SmtpSettings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None: ...


class SmtpMailer:
    """Sends over TLS with a verified certificate: implicit on port 465, otherwise STARTTLS."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        sender = self._settings.sender
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        await asyncio.to_thread(self._send_message, message)

    def _send_message(self, message: EmailMessage) -> None:
        host, port = self._settings.host, self._settings.port
        tls_context = ssl.create_default_context()
        with (
            smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if port == IMPLICIT_TLS_PORT
            else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
        ) as smtp:
            if port != IMPLICIT_TLS_PORT:
                smtp.starttls(context=tls_context)
            smtp.login(self._settings.username, self._settings.password.get_secret_value())
            smtp.send_message(message)
