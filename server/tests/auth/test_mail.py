import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from milepost.auth.mail import MailDeliveryError, send_code_email
from milepost.extensions import mail
from tests.support.device import EMAIL
from tests.support.processes import find_free_port


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture(params=["tls_context", "ssl_context"], ids=["starttls", "tls"])
def smtp_server(request, app, authority, monkeypatch):
    """Points the application at a local SMTP server whose certificate `authority` issued."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    controller = Controller(Sink(), "127.0.0.1", find_free_port(), **{request.param: context})
    mail_config = {
        "MAIL_DEFAULT_SENDER": "milepost@example.com",
        "MAIL_PORT": controller.port,
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_USE_SSL": request.param == "ssl_context",
        "MAIL_USE_TLS": request.param == "tls_context",
    }
    monkeypatch.setitem(app.extensions, "mail", mail.init_mail(mail_config))
    controller.start()
    with app.app_context():
        yield
    controller.stop()


def test_email_is_sent_to_server_with_trusted_certificate(
    smtp_server, authority, mailbox, monkeypatch
):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        send_code_email(EMAIL, "123456")

    assert [message.recipients for message in mailbox] == [[EMAIL]]


def test_email_is_not_sent_to_server_with_untrusted_certificate(smtp_server):
    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_code_email(EMAIL, "123456")
