"""An SMTP server that prints each message and saves the latest text per recipient in `MAILBOX_DIRECTORY`."""

import email
import email.policy
import os
import signal
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import apply_default_environment


class MailboxHandler:
    def __init__(self, mailbox_directory: Path) -> None:
        self.mailbox_directory = mailbox_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        text_part = message.get_body(("plain",))
        text = text_part.get_content().strip() if text_part else ""

        self.mailbox_directory.mkdir(parents=True, exist_ok=True)
        for recipient in envelope.rcpt_tos:
            (self.mailbox_directory / f"{quote(recipient, safe='')}.txt").write_text(text, encoding="utf-8")
            print(f"To {recipient}: {next(iter(text.splitlines()), '')}", flush=True)
        return "250 OK"


def main() -> None:
    apply_default_environment()
    handler = MailboxHandler(Path(os.environ.get("MAILBOX_DIRECTORY", ".data/mailbox")))
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)

    controller = Controller(handler, hostname="127.0.0.1", port=int(os.environ["MAIL_PORT"]), ready_timeout=30)
    controller.start()
    signal.sigwait(stop_signals)
    controller.stop()


if __name__ == "__main__":
    main()
