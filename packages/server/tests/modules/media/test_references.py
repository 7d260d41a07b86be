from datetime import timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction
from featherline.modules.media.references import attach_upload, release_upload
from featherline.modules.media.tasks import delete_unused_uploads
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url


def create_referenced_url(reference_count):
    user = UserFactory()
    url = create_upload_url(user)
    for _ in range(reference_count):
        attach_upload(url, user, "photoUrl")
    commit_transaction()
    return url


@pytest.mark.parametrize(
    ("reference_count", "age_hours", "expected_status_code"), [(0, 23, 200), (0, 25, 404), (1, 25, 200)]
)
def test_only_unused_uploads_are_deleted_after_a_day(
    client, time_machine, reference_count, age_hours, expected_status_code
):
    url = create_referenced_url(reference_count)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    delete_unused_uploads()

    assert client.get(url).status_code == expected_status_code


@pytest.mark.parametrize(("reference_count", "expected_status_code"), [(1, 404), (2, 200)])
def test_files_are_deleted_with_the_last_reference(client, reference_count, expected_status_code):
    url = create_referenced_url(reference_count)

    release_upload(url)

    assert client.get(url).status_code == expected_status_code
    assert client.get(url.replace(".jpg", ".thumb.jpg")).status_code == expected_status_code
