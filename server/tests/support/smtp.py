import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS, find_free_port, wait_until


def extract_code(body):
    return re.search(r"^(\d{6})\r?$", body, re.MULTILINE)[1]


class SmtpServer:
    """A loopback SMTP server. Clear `is_available` to refuse mail with a transient error."""

    def __init__(self):
        self.port = find_free_port()
        self.is_available = True
        self.messages = []
        self._controller = Controller(
            self, hostname=LOOPBACK, port=self.port, ready_timeout=TIMEOUT_SECONDS
        )
        self._controller.start()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def receive_code(self, recipient):
        """Wait for a message to `recipient`, remove it and return its code."""
        message = wait_until(
            lambda: next((item for item in self.messages if item["To"] == recipient), None),
            f"mail to {recipient}",
        )
        self.messages.remove(message)
        return extract_code(message.get_content())

    def stop(self):
        self._controller.stop()
