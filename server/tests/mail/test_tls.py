import ssl

import pytest
import trustme
from flask_mail import Message

from daymark.mail.smtp import send_message
from dev.server.mailbox import HOST


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture(params=["starttls", "tls"])
def start_tls_server(request, app, start_smtp_server, monkeypatch):
    is_implicit_tls = request.param == "tls"
    monkeypatch.setitem(app.config, "MAIL_USE_SSL" if is_implicit_tls else "MAIL_USE_TLS", True)

    def start_server(certificate):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        return start_smtp_server(**{"ssl_context" if is_implicit_tls else "tls_context": context})

    return start_server


def send_test_message():
    send_message(Message("Subject", ["maya@example.com"], "Body"))


def test_trusted_certificate_is_accepted(start_tls_server, trusted_authority):
    mailbox = start_tls_server(trusted_authority.issue_cert(HOST))

    send_test_message()

    assert len(mailbox.messages) == 1


def test_untrusted_certificate_is_refused(start_tls_server):
    mailbox = start_tls_server(trustme.CA().issue_cert(HOST))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_test_message()

    assert mailbox.messages == []


def test_certificate_of_another_host_is_refused(start_tls_server, trusted_authority):
    start_tls_server(trusted_authority.issue_cert("other.example.com"))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_test_message()


def test_server_without_starttls_gets_no_message(app, start_smtp_server, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", True)
    mailbox = start_smtp_server()

    with pytest.raises(OSError, match="STARTTLS"):
        send_test_message()

    assert mailbox.messages == []
