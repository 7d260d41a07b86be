from concurrent.futures import ThreadPoolExecutor
from smtplib import SMTPDataError, SMTPRecipientsRefused

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction
from featherline.core.mail import mail
from featherline.modules.inbox.tasks import MAX_RETRY_AGE, send_pending_emails
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from tests.support.factories import MatchFactory, UserFactory
from tests.support.notifications import NotificationFactory

FAILING_ADDRESS = "failing@example.com"


def create_pending_email(address, **attributes):
    NotificationFactory(user__email=address, is_email_pending=True, **attributes)
    commit_transaction()


def build_refusal(reply_code):
    return SMTPRecipientsRefused({FAILING_ADDRESS: (reply_code, b"Refused")})


def run_task_with_error(error):
    """Run the task while sending to `FAILING_ADDRESS` raises `error`."""
    send_message = mail.send

    def send_or_raise(message):
        if message.recipients == [FAILING_ADDRESS]:
            raise error
        send_message(message)

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(mail, "send", send_or_raise)
        send_pending_emails()


def list_recipients(messages):
    return [message.recipients[0] for message in messages]


def test_email_links_to_subject_under_public_url(sent_emails):
    match = MatchFactory()

    notify_users([UserFactory().id], NotificationKind.MATCH_CALLED, by_email=True, match_id=match.id)
    commit_transaction()

    assert f"http://localhost:8080/share/matches/{match.id}" in sent_emails[0].body


def test_inbox_only_notification_sends_no_email(sent_emails):
    NotificationFactory()
    commit_transaction()

    send_pending_emails()

    assert sent_emails == []


def test_deleted_account_receives_no_email(sent_emails):
    create_pending_email(None, user__deleted_at=get_current_time())

    send_pending_emails()

    assert sent_emails == []


def test_concurrent_workers_send_each_email_once(sent_emails):
    addresses = [f"recipient{index}@example.com" for index in range(8)]
    for address in addresses:
        create_pending_email(address)

    with ThreadPoolExecutor(3) as executor:
        for future in [executor.submit(send_pending_emails) for _ in range(3)]:
            future.result()

    assert sorted(list_recipients(sent_emails)) == addresses


@pytest.mark.parametrize(
    "error", [build_refusal(450), build_refusal(550), SMTPDataError(554, b"Refused"), UnicodeError()]
)
def test_refused_email_does_not_block_later_ones(sent_emails, error):
    create_pending_email(FAILING_ADDRESS)
    create_pending_email("mina@example.com")

    run_task_with_error(error)

    assert list_recipients(sent_emails) == ["mina@example.com"]


@pytest.mark.parametrize(
    ("error", "expected_count"), [(ConnectionRefusedError(), 1), (build_refusal(450), 1), (build_refusal(550), 0)]
)
def test_only_transient_failure_is_retried(sent_emails, error, expected_count):
    create_pending_email(FAILING_ADDRESS)
    run_task_with_error(error)

    send_pending_emails()

    assert len(sent_emails) == expected_count


def test_transient_refusal_is_not_retried_after_max_age(sent_emails):
    create_pending_email(FAILING_ADDRESS, created_at=get_current_time() - MAX_RETRY_AGE)
    run_task_with_error(build_refusal(450))

    send_pending_emails()

    assert sent_emails == []
