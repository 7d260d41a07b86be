import ssl
from smtplib import SMTP, SMTP_SSL, SMTP_SSL_PORT, SMTPDataError, SMTPRecipientsRefused

import structlog
from email_validator import validate_email
from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from featherline.config import Settings
from featherline.core.log_redaction import describe_error
from featherline.core.schemas import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 20
# RFC 5321, section 4.2.1: a 4xx reply is transient and a 5xx reply is permanent.
MIN_PERMANENT_REPLY_CODE = 500


class MailServerError(OSError):
    """The SMTP server failed for a reason that is not specific to one message."""


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> SMTP:
        server, port = self.mail.server, self.mail.port
        host: SMTP
        if self.mail.use_tls and port == SMTP_SSL_PORT:
            host = SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        else:
            host = SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())

        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMail(Mail):
    def connect(self) -> Connection:
        return SmtpConnection(current_app.extensions["mail"])


mail = SmtpMail()
logger = structlog.get_logger()


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value() if settings.mail_password else None,
    )
    mail.init_app(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send plain text by SMTP. Call it from a task: it blocks.

    Raises `OSError` if a later attempt may succeed. A permanent refusal of the message is only logged.
    """
    # Flask-Mail encodes a domain by IDNA 2003, which maps some names to other domains (straße.de to strasse.de).
    ascii_recipient = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    try:
        mail.send(Message(subject=collapse_whitespace(subject), recipients=[ascii_recipient], body=body))
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        reply_code = get_reply_code(error)
        logger.warning("email_refused", reply_code=reply_code)
        if reply_code < MIN_PERMANENT_REPLY_CODE:
            raise
    except OSError as error:
        logger.warning("mail_server_unavailable", error=describe_error(error))
        raise MailServerError from error


def get_reply_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    return max(reply_code for reply_code, _ in error.recipients.values())
