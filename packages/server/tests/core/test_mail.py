import socket
import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from featherline.core import mail
from tests.faults.mailbox import list_email_bodies
from tests.faults.processes import HOST, TIMEOUT_SECONDS, generate_free_ports

RECIPIENT = "mina@example.com"


@pytest.fixture
def configure_mail(app, monkeypatch):
    def configure(**options):
        for name, value in ({"suppress": False, "server": HOST, "username": None} | options).items():
            monkeypatch.setattr(app.extensions["mail"], name, value)

    return configure


@pytest.fixture
def certificate_path(tmp_path, configure_mail):
    """The self-signed certificate of a running STARTTLS server, which stores mail in `tmp_path / "mail"`."""
    path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    command = f"openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:{HOST}"
    subprocess.run([*command.split(), "-out", path, "-keyout", key_path], check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(path, key_path)

    port = next(generate_free_ports())
    controller = Controller(Mailbox(tmp_path / "mail"), HOST, port, tls_context=context, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    configure_mail(port=port, use_tls=True)
    yield path
    controller.stop()


def test_trusted_certificate_is_accepted(certificate_path, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    mail.send_email(RECIPIENT, "Subject", "Body")

    assert list_email_bodies(tmp_path / "mail", RECIPIENT) == ["Body\n"]


@pytest.mark.usefixtures("certificate_path")
def test_untrusted_certificate_is_refused():
    with pytest.raises(mail.MailServerError) as error_info:
        mail.send_email(RECIPIENT, "Subject", "Body")

    assert isinstance(error_info.value.__cause__, ssl.SSLCertVerificationError)


def test_unresponsive_server_times_out(configure_mail, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)

    with socket.create_server((HOST, 0)) as listener:
        configure_mail(port=listener.getsockname()[1])
        with pytest.raises(mail.MailServerError):
            mail.send_email(RECIPIENT, "Subject", "Body")


def test_international_domain_is_encoded_by_idna_2008(sent_emails):
    mail.send_email("mina@straße.example.com", "Subject", "Body")

    assert sent_emails[0].recipients == ["mina@xn--strae-oqa.example.com"]


def test_address_with_non_ascii_local_part_is_refused(client):
    response = client.post("/auth/code", json={"email": "zoë@example.com"})

    assert response.json["fields"] == {"email": "Use an address without accents or non-Latin letters before the @"}
