"""The mailer interface and its SMTP implementation."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from fieldteller.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailError(Exception):
    """The mail server did not accept the message."""


class MailRefusedError(MailError):
    """The mail server works, but refused this message or its recipient."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Raise `MailError` when `mail` was not accepted."""


class SmtpMailer:
    """Sends over TLS and verifies the server's certificate."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._ssl_context)
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                self._send_message(connection, mail)
        except OSError as error:
            raise MailError(_describe_error(error)) from None

    def _send_message(self, connection: smtplib.SMTP, mail: Mail) -> None:
        try:
            connection.send_message(self._create_message(mail))
        # `SMTPNotSupportedError` here means a non-ASCII address, which needs the SMTPUTF8 extension.
        except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError, smtplib.SMTPNotSupportedError) as error:
            raise MailRefusedError(_describe_error(error)) from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._ssl_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _create_message(self, mail: Mail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.mail_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.to
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(mail.text)
        return message


def _describe_error(error: OSError) -> str:
    """The text of an SMTP error can hold the recipient's address, so only its type is named."""
    return f"SMTP delivery failed with {type(error).__name__}"
