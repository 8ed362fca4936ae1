from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from proofline.core.errors import ServiceUnavailableError
from proofline.core.settings import Settings

_SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        sender_domain = message["From"].addresses[0].domain
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(body)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                local_hostname=sender_domain,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=_SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError("mail_unavailable", "SMTP delivery failed.") from error
