import pytest

from featherline.modules.session_reports.service import erase_report_data
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url
from tests.support.play_sessions import block_user, create_attendee, create_session, get_host


@pytest.fixture
def play_session(app):
    return create_session()


@pytest.fixture
def host(play_session):
    return get_host(play_session)


@pytest.fixture
def path(play_session):
    return f"/sessions/{play_session.id}/reports"


@pytest.fixture
def report(client, host, path):
    return client.post(path, user=host, json={"text": "Close games", "photoUrls": [create_upload_url(host)]}).json


def test_list_shows_latest_report_first(client, host, path, report):
    client.post(path, user=host, json={"text": "Lost property"})

    items = client.get(path).json["items"]

    assert [(item["text"], item["photoUrls"]) for item in items] == [
        ("Lost property", []),
        ("Close games", report["photoUrls"]),
    ]


def test_empty_report_returns_422(client, host, path):
    assert client.post(path, user=host, json={"text": " "}).json["fields"] == {"text": "Write something or add a photo"}


@pytest.mark.parametrize(("photo_count", "expected_status"), [(9, 201), (10, 422)])
def test_report_accepts_at_most_nine_photos(client, host, path, photo_count, expected_status):
    photo_urls = [create_upload_url(host) for _ in range(photo_count)]

    assert client.post(path, user=host, json={"photoUrls": photo_urls}).status_code == expected_status


def test_photo_of_another_user_returns_422_on_its_index(client, host, path):
    photo_urls = [create_upload_url(host), create_upload_url(UserFactory())]

    assert list(client.post(path, user=host, json={"photoUrls": photo_urls}).json["fields"]) == ["photoUrls.1"]


def test_delete_removes_report_and_photo(client, host, path, report):
    assert client.get(report["photoUrls"][0]).status_code == 200

    client.delete(f"/session-reports/{report['id']}", user=host)

    assert (client.get(path).json["items"], client.get(report["photoUrls"][0]).status_code) == ([], 404)


def test_attendee_cannot_delete_report(client, play_session, report):
    assert client.delete(f"/session-reports/{report['id']}", user=create_attendee(play_session)).status_code == 403


def test_blocked_authors_report_is_hidden_from_blocker(client, play_session, host, path, report):
    blocker = create_attendee(play_session)
    block_user(blocker, host)

    assert client.get(path, user=blocker).json["items"] == []


def test_erasure_removes_reports_and_photos(client, host, path, report):
    erase_report_data(host)

    assert (client.get(path).json["items"], client.get(report["photoUrls"][0]).status_code) == ([], 404)


def test_list_uses_two_queries(client, host, path, report, record_queries):
    client.post(path, user=host, json={"text": "Lost property"})

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == 2
