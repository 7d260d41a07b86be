from unittest.mock import Mock

import pytest

from featherline.core.database import commit_transaction
from featherline.core.jobs import enqueue_after_commit, skip_if_running


def test_transaction_queues_identical_calls_once(sent_emails):
    for code in ("111111", "111111", "222222"):
        enqueue_after_commit("accounts.send_sign_in_email", "mina@example.com", code)

    commit_transaction()

    assert len(sent_emails) == 2


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(("second_job_id", "expected_call_count"), [("first", 0), ("second", 1)])
def test_job_is_skipped_only_while_its_id_is_running(second_job_id, expected_call_count):
    run_second_job = Mock()

    skip_if_running(lambda _: skip_if_running(run_second_job)(second_job_id))("first")

    assert run_second_job.call_count == expected_call_count
