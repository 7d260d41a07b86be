"""The handler of the SMTP server, and readers of the Maildir that it writes."""

import re
from mailbox import Maildir

from aiosmtpd.handlers import Mailbox


class RefusingMailbox(Mailbox):
    """Answers an address such as `refuse-450@example.com` with that reply code, quoting it as real servers do."""

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if match := re.match(r"refuse-(\d{3})", address):
            return f"{match[1]} <{address}>: Recipient address rejected"
        envelope.rcpt_tos.append(address)
        return "250 OK"


def list_email_bodies(mail_directory, recipient):
    return [
        message.get_payload(decode=True).decode() for message in Maildir(mail_directory) if message["To"] == recipient
    ]
