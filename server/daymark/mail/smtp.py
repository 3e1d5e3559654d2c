import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection verifies no certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        try:
            if config["MAIL_USE_TLS"]:
                host.starttls(context=context)
            if config["MAIL_USERNAME"]:
                host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"] or "")
        except OSError:
            host.close()
            raise
        return host


class MessageRefusedError(Exception):
    """The SMTP server is working, but did not accept one message."""

    def __init__(self, reply_code: int) -> None:
        super().__init__(f"The SMTP server replied with code {reply_code}")
        self.is_permanent = reply_code >= 500


def send_message(message: Message) -> None:
    """Raise `MessageRefusedError`, or `OSError` for a failure that affects every message."""
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        raise MessageRefusedError(min(code for code, _ in error.recipients.values())) from None
    except smtplib.SMTPDataError as error:
        raise MessageRefusedError(error.smtp_code) from None
