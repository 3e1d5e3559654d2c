import pytest
from aiosmtpd.controller import Controller

from dev.server.mailbox import HOST, Mailbox, find_free_port


class RefusingMailbox(Mailbox):
    """Answers a recipient in `replies` with that SMTP reply, and accepts the others."""

    def __init__(self):
        super().__init__()
        self.replies = {}

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.replies:
            return self.replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture
def start_smtp_server(app, monkeypatch):
    """Return a function that starts a listener with aiosmtpd's `options` and sends mail to it."""
    controllers = []

    def start_server(**options):
        mailbox, port = RefusingMailbox(), find_free_port()
        controller = Controller(mailbox, HOST, port, server_hostname="localhost", **options)
        controller.start()
        controllers.append(controller)
        monkeypatch.setitem(app.config, "MAIL_PORT", port)
        return mailbox

    yield start_server
    for controller in controllers:
        controller.stop()
