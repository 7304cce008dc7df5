"""Email alerts to the operator."""

from flask import Flask, current_app
from flask_mail import Mail, Message

from studshelf_server.settings import Settings, get_settings

mail = Mail()


def init_alerts(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USE_SSL=settings.mail_use_ssl,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
    )
    mail.init_app(app)


def send_operator_alert(subject: str, body: str) -> None:
    """Send an email if MAIL_SERVER is set. A delivery failure is logged and not raised."""
    settings = get_settings()
    if settings.mail_server is None:
        return
    recipients = settings.list_alert_recipients()
    sender = settings.mail_default_sender or recipients[0]
    try:
        mail.send(Message(f"[Studshelf] {subject}", list(recipients), body, sender=sender))
    except OSError as error:
        current_app.logger.error("Cannot send the alert via %s: %s", settings.mail_server, error)
