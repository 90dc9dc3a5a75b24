from dataclasses import replace

import pytest

from fieldteller.mail.mailer import Mail, MailError, SmtpMailer
from fieldteller.mail.outbox import enqueue_mail, send_pending_mail
from fieldteller.settings import Settings
from tests.support.certificates import LOOPBACK_HOST, create_certificate
from tests.support.factories import PASSWORD
from tests.support.smtp_server import run_smtp_server

MAIL = Mail(to="zoe@bank.example", subject="Société sign-in code", text="Zoë, your code is 482913.\n")

parametrize_security = pytest.mark.parametrize("security", ["starttls", "tls"])


@pytest.fixture
def certificate(tmp_path):
    return create_certificate(tmp_path)


def create_mailer(server, ca_file, security="starttls"):
    settings = Settings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=server.port,
        smtp_security=security,
        smtp_username="teller",
        smtp_password=PASSWORD,
        smtp_ca_file=ca_file,
        mail_from="Harbour Bank <fieldteller@bank.example>",
    )
    return SmtpMailer(settings)


@parametrize_security
def test_mail_arrives_intact(certificate, security):
    with run_smtp_server(certificate, security) as server:
        create_mailer(server, certificate.certificate_path, security).send_mail(MAIL)

    (message,) = server.messages
    assert Mail(message["To"], message["Subject"], message.get_content().replace("\r\n", "\n")) == MAIL


def test_credentials_are_sent_only_after_starttls(certificate):
    with run_smtp_server(certificate, "starttls") as server:
        create_mailer(server, certificate.certificate_path).send_mail(MAIL)

    assert server.credentials == [["teller", PASSWORD]]
    assert server.cleartext_verbs == ["EHLO", "STARTTLS"]


@parametrize_security
def test_unverified_certificate_is_refused(certificate, security):
    with run_smtp_server(certificate, security) as server, pytest.raises(MailError, match="CertVerification"):
        create_mailer(server, None, security).send_mail(MAIL)

    assert (server.credentials, server.messages) == ([], [])


@parametrize_security
def test_certificate_of_another_host_is_refused(tmp_path, security):
    certificate = create_certificate(tmp_path, host_address="192.0.2.1")

    with run_smtp_server(certificate, security) as server, pytest.raises(MailError, match="CertVerification"):
        create_mailer(server, certificate.certificate_path, security).send_mail(MAIL)


def test_server_without_starttls_receives_nothing(certificate):
    with run_smtp_server(certificate, "none") as server, pytest.raises(MailError, match="NotSupported"):
        create_mailer(server, certificate.certificate_path).send_mail(MAIL)

    assert (server.credentials, server.messages) == ([], [])


def test_refused_recipient_is_not_named_in_the_error(certificate):
    with run_smtp_server(certificate, "starttls") as server:
        server.unknown_recipient = MAIL.to
        with pytest.raises(MailError) as raised:
            create_mailer(server, certificate.certificate_path).send_mail(MAIL)

    assert str(raised.value) == "SMTP delivery failed with SMTPRecipientsRefused"


def test_refused_recipient_does_not_delay_later_mail(context, certificate):
    with context.database.write() as db:
        enqueue_mail(db, Mail("unknown@bank.example", "Subject", "Text"), MAIL)

    with run_smtp_server(certificate, "starttls") as server:
        server.unknown_recipient = "unknown@bank.example"
        send_pending_mail(replace(context, mailer=create_mailer(server, certificate.certificate_path)))

    assert [message["To"] for message in server.messages] == [MAIL.to]


def test_stopped_server_raises_mail_error(certificate):
    with run_smtp_server(certificate, "starttls") as server:
        mailer = create_mailer(server, certificate.certificate_path)

    with pytest.raises(MailError, match="ConnectionRefusedError"):
        mailer.send_mail(MAIL)
