from flask import Flask
from flask_mail import Mail, Message

from featherline.config import Settings
from featherline.core.schemas import collapse_whitespace

mail = Mail()


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value() if settings.mail_password else None,
        MAIL_DEBUG=False,
    )
    mail.init_app(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send plain text by SMTP. Call it from a task: it blocks, and raises `OSError` when the server fails."""
    mail.send(Message(subject=collapse_whitespace(subject), recipients=[recipient], body=body))
