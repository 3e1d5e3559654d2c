"""A loopback SMTP server that keeps the messages that it receives in memory."""

import socket
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class Mailbox:
    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []

    def start_server(self) -> dict[str, str]:
        """Listen in a daemon thread, and return the environment variables that send mail here."""
        port = find_free_port()
        Controller(self, hostname=HOST, port=port, server_hostname="localhost").start()
        return {
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(port),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
            "MAIL_SENDER": "daymark@example.com",
        }

    # aiosmtpd finds its hooks by name.
    async def handle_DATA(self, _server: Any, _session: Any, envelope: Any) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        bodies = {"text": message.get_body(("plain",)), "html": message.get_body(("html",))}
        self.messages.append(
            {"to": ", ".join(envelope.rcpt_tos), "subject": str(message["Subject"])}
            | {name: body.get_content() if body else "" for name, body in bodies.items()}
        )
        return "250 OK"
