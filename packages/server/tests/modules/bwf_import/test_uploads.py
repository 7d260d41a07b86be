import json
from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest

from featherline.core.clock import get_current_time
from featherline.modules.bwf_import import uploads
from featherline.modules.bwf_import.importer import MAX_FILE_BYTES
from featherline.modules.bwf_import.models import BwfImport, BwfImportFile
from featherline.modules.events.models import Event
from tests.support.bwf import build_match, get_only_row, list_rows
from tests.support.factories import UserFactory

IMPORTS_PATH = "/admin/bwf-imports"


@pytest.fixture
def admin(app):
    return UserFactory(is_platform_admin=True)


def upload_files(client, user, *documents, **fields):
    files = [(BytesIO(json.dumps(document).encode()), f"{index}.json") for index, document in enumerate(documents)]
    return client.post(IMPORTS_PATH, user=user, data={"files": files, **fields}, content_type="multipart/form-data")


def test_job_reports_progress_warnings_and_skipped_files(client, admin):
    job_id = upload_files(client, admin, [build_match(id=7, score=[])], {"unknown": 1}).json["id"]

    job = client.get(f"{IMPORTS_PATH}/{job_id}", user=admin).json

    assert (job["status"], job["processedFileCount"], job["matchCount"]) == ("finished", 2, 1)
    assert job["warnings"] == [{"fileName": "0.json", "message": "Match 7 (MS Final) has no score"}]
    assert [file["fileName"] for file in job["skippedFiles"]] == ["1.json"]


def test_event_name_is_passed_to_importer(client, admin):
    upload_files(client, admin, [build_match(tournamentCode=None)], eventName="Compass Cup")

    assert list_rows(Event.name) == ["Compass Cup"]


def test_uploaded_files_are_deleted_after_import(client, admin):
    upload_files(client, admin, [build_match()])

    assert list_rows(BwfImportFile) == []


def test_jobs_are_listed_newest_first(client, admin):
    job_ids = [upload_files(client, admin, []).json["id"] for _ in range(2)]

    assert [job["id"] for job in client.get(IMPORTS_PATH, user=admin).json["items"]] == job_ids[::-1]


def test_job_list_uses_one_query(client, admin, record_queries):
    for _ in range(3):
        upload_files(client, admin, [])

    with record_queries() as statements:
        client.get(IMPORTS_PATH, user=admin)

    assert sum("bwf_import" in statement for statement in statements) == 1


def test_file_above_size_limit_returns_413(client, admin):
    response = upload_files(client, admin, [], "x" * MAX_FILE_BYTES)

    assert (response.status_code, list_rows(BwfImport)) == (413, [])
    assert response.json["message"] == "1.json is too large. A BWF file can be at most 20 MB."


def test_upload_without_files_returns_422(client, admin):
    assert upload_files(client, admin, eventName="Compass Cup").json["fields"] == {"files": "This is required"}


@pytest.mark.parametrize(("method", "suffix"), [("POST", ""), ("GET", ""), ("GET", "/{id}")])
def test_other_users_get_403(client, method, suffix):
    assert client.open(IMPORTS_PATH + suffix.format(id=uuid4()), method=method, user=UserFactory()).status_code == 403


def test_job_fails_when_importer_raises(client, admin, monkeypatch):
    monkeypatch.setattr(uploads, "enqueue_after_commit", Mock())
    monkeypatch.setattr(uploads, "import_files", Mock(side_effect=MemoryError))
    upload_files(client, admin, [])

    with pytest.raises(MemoryError):
        uploads.run_import(get_only_row(BwfImport.id))

    assert get_only_row(BwfImport.status) == "failed"


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "queued"), (31, "failed")])
def test_job_that_never_runs_times_out(client, admin, monkeypatch, time_machine, minutes, expected_status):
    monkeypatch.setattr(uploads, "enqueue_after_commit", Mock())
    upload_files(client, admin, [])
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    uploads.fail_timed_out_imports()

    assert get_only_row(BwfImport.status) == expected_status
