import asyncio
import ssl
from email.message import EmailMessage

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from nitida.mail.mailer import Mailer, MailNotSentError
from tests.support.inbox import run_inbox
from tests.support.servers import bind_free_port

RECIPIENT = "recipient@example.com"
TLS_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "implicit_tls_context"}


@pytest.fixture
def send_message(override_settings):
    def deliver_message(**overrides):
        message = EmailMessage()
        message["To"] = RECIPIENT
        asyncio.run(Mailer(override_settings(**overrides)).send_message(message))

    return deliver_message


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def start_tls_inbox(authority, exit_stack):
    def start_inbox(security, **smtp_options):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert("127.0.0.1").configure_cert(context)
        options = {TLS_OPTION_BY_SECURITY[security]: context, **smtp_options}
        return exit_stack.enter_context(run_inbox(**options))

    return start_inbox


@pytest.fixture
def trust_authority(authority, exit_stack, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", exit_stack.enter_context(authority.cert_pem.tempfile()))


@pytest.mark.usefixtures("trust_authority")
@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_is_delivered_over_tls(send_message, start_tls_inbox, security):
    inbox = start_tls_inbox(security)

    send_message(smtp_security=security, smtp_port=inbox.port)

    [message] = inbox.get_messages(RECIPIENT)
    assert message["From"] == "Nitida <nitida@example.com>"


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(send_message, start_tls_inbox, security):
    with pytest.raises(MailNotSentError) as failure:
        send_message(smtp_security=security, smtp_port=start_tls_inbox(security).port)

    assert isinstance(failure.value.__cause__, ssl.SSLCertVerificationError)


def test_starttls_does_not_fall_back_to_cleartext(send_message):
    with pytest.raises(MailNotSentError):
        send_message(smtp_security="starttls")


@pytest.mark.usefixtures("trust_authority")
def test_credentials_are_presented(send_message, start_tls_inbox):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"nitida", b"password"), auth_data=credentials)

    inbox = start_tls_inbox("starttls", auth_required=True, authenticator=check_credentials)

    send_message(
        smtp_security="starttls",
        smtp_port=inbox.port,
        smtp_username="nitida",
        smtp_password="password",
    )

    assert len(inbox.get_messages(RECIPIENT)) == 1


def test_unreachable_server_is_reported(send_message):
    with bind_free_port() as closed_socket, pytest.raises(MailNotSentError):
        send_message(smtp_port=closed_socket.getsockname()[1])
