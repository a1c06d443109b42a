"""The email that carries a sign-in code."""

import smtplib
import ssl
from urllib.parse import quote, urlencode

from celery import shared_task
from flask import current_app, render_template
from flask_mail import Connection, Message

from milepost.auth.codes import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 30


class MailDeliveryError(Exception):
    """Replaces SMTP errors in logs, because their text can quote the recipient."""


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: certificate verification and a timeout."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        address = self.mail.server, self.mail.port
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=context)
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def queue_code_email(email: str, code: str) -> None:
    # argsrepr replaces the arguments in Celery's logs and events.
    send_code_email.apply_async(  # type: ignore[call-arg]
        (email, code), argsrepr="(redacted)", expires=CODE_LIFETIME.total_seconds()
    )


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=True, max_retries=9)
def send_code_email(email: str, code: str) -> None:
    # Browsers do not send a URL's fragment, so no server or proxy can log these values.
    fragment = urlencode({"email": email, "code": code}, quote_via=quote)
    link = f"{current_app.config['PUBLIC_URL']}/sign-in#{fragment}"
    message = Message(
        subject=f"{code} is your Milepost code",
        recipients=[email],
        body=render_template("code_email.txt", code=code, link=link),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        raise MailDeliveryError(type(error).__name__) from None
