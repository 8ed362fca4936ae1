import email
import email.policy
import re
import socket
from dataclasses import dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedCode:
    email: str
    code: str


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class Inbox:
    """A loopback SMTP server that keeps the sign-in codes it receives."""

    def __init__(self) -> None:
        self.codes: list[ReceivedCode] = []
        self.port = find_free_port()
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, server_hostname="localhost"
        )

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        code = re.findall(r"\d{6}", message["Subject"])[0]
        self.codes.append(ReceivedCode(email=envelope.rcpt_tos[0], code=code))
        return "250 OK"

    def get_latest_code(self, address: str | None = None) -> ReceivedCode | None:
        return next((item for item in reversed(self.codes) if address in (None, item.email)), None)
