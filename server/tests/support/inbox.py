import asyncio
import email
import email.policy
import re
from contextlib import contextmanager

from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal


class Inbox:
    """An aiosmtpd handler that keeps every message."""

    def __init__(self):
        self.port = None
        self.deliveries = []
        self.refused_addresses = set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        content = envelope.content.replace(b"\r\n", b"\n")
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.deliveries.append((envelope.rcpt_tos, message))
        return "250 OK"

    def get_messages(self, address):
        return [message for recipients, message in self.deliveries if address in recipients]

    def get_latest_code(self, address):
        [code] = re.findall(r"\d{6}", get_text(self.get_messages(address)[-1]))
        return code

    @contextmanager
    def refuse_address(self, address):
        self.refused_addresses.add(address)
        try:
            yield
        finally:
            self.refused_addresses.remove(address)


def get_text(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


@contextmanager
def run_inbox(implicit_tls_context=None, port=0, **smtp_options):
    inbox = Inbox()

    async def start_server():
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(inbox, hostname="localhost", **smtp_options),
            "127.0.0.1",
            port,
            ssl=implicit_tls_context,
        )

    with start_blocking_portal() as portal:
        server = portal.call(start_server)
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox
        portal.call(server.close)
