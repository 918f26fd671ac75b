import logging
import smtplib
import ssl
from contextlib import closing, suppress
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from anyio import CapacityLimiter, to_thread

from nitida.settings import Settings

logger = logging.getLogger(__name__)

# Below the app's request timeout.
INTERACTIVE_TIMEOUT_SECONDS = 10
# A server can scan attachments for minutes before it acknowledges a message that it then delivers.
# A timeout in between would send that message again at every retry.
BACKGROUND_TIMEOUT_SECONDS = 300
MAX_CONCURRENT_DELIVERIES = 8
RETRY_DELAY = timedelta(seconds=30)
SIZE_EXCEEDED_REPLY_CODE = 552


class MailNotSentError(Exception):
    @property
    def is_server_failure(self) -> bool:
        """False when the server refused only this message, so that others are worth trying."""
        return not isinstance(self.__cause__, smtplib.SMTPRecipientsRefused | smtplib.SMTPDataError)

    @property
    def is_size_exceeded(self) -> bool:
        return (
            isinstance(self.__cause__, smtplib.SMTPResponseException)
            and self.__cause__.smtp_code == SIZE_EXCEEDED_REPLY_CODE
        )


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # A limiter of its own, so that a stalled SMTP server cannot occupy the threads of file I/O.
        self._limiter = CapacityLimiter(MAX_CONCURRENT_DELIVERIES)

    async def send_message(self, message: EmailMessage, *, is_interactive: bool = False) -> None:
        """Add the sender's headers and deliver `message`, or raise `MailNotSentError`.

        `is_interactive` shortens the timeout, for a request that waits for the result.
        """
        timeout_seconds = (
            INTERACTIVE_TIMEOUT_SECONDS if is_interactive else BACKGROUND_TIMEOUT_SECONDS
        )
        message["From"] = self._settings.mail_from
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message["Auto-Submitted"] = "auto-generated"
        try:
            await to_thread.run_sync(
                self._deliver_message, message, timeout_seconds, limiter=self._limiter
            )
        except OSError as error:  # The base class of smtplib's and ssl's errors.
            logger.warning("SMTP delivery failed: %r", error)
            raise MailNotSentError from error

    def _deliver_message(self, message: EmailMessage, timeout_seconds: float) -> None:
        settings = self._settings
        with closing(self._open_connection(timeout_seconds)) as client:
            if settings.smtp_security == "starttls":
                client.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            client.send_message(message)
            # The message is accepted by now. Reporting a failed QUIT would send it twice.
            with suppress(OSError):
                client.quit()

    def _open_connection(self, timeout_seconds: float) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=timeout_seconds, context=context)
        return smtplib.SMTP(host, port, timeout=timeout_seconds)
