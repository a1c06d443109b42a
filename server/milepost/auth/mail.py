"""The email that carries a sign-in code."""

import smtplib
import ssl
from base64 import urlsafe_b64encode
from urllib.parse import quote, urlencode

import orjson
from celery import shared_task
from cryptography.fernet import Fernet
from flask import current_app, render_template
from flask_mail import Connection, Message

from milepost.auth.codes import CODE_LIFETIME
from milepost.keys import derive_key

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
    """Encrypts both values, because Redis stores a task's arguments and Celery logs them."""
    payload = _create_payload_cipher().encrypt(orjson.dumps([email, code])).decode()
    send_queued_email.apply_async((payload,), expires=CODE_LIFETIME.total_seconds())


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=True, max_retries=9)
def send_queued_email(payload: str) -> None:
    email, code = orjson.loads(_create_payload_cipher().decrypt(payload))
    send_code_email(email, code)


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
    except (OSError, UnicodeError) as error:
        raise MailDeliveryError(type(error).__name__) from None


def _create_payload_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(b"mail queue")))
