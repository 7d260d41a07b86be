import json
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from tests.contract.deployment import build_email_address
from tests.support.live_servers import TIMEOUT_SECONDS, build_token_headers

MEGABYTE = 1024 * 1024
JSON_TYPE, MULTIPART_TYPE = "application/json", "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n'

for_each_body_limit = pytest.mark.parametrize(
    ("path", "content_type", "limit_megabytes"),
    [
        ("/clubs", JSON_TYPE, 1),
        ("/organiser/events/{event_id}/entries/import", MULTIPART_TYPE, 5),
        ("/media", MULTIPART_TYPE, 10),
    ],
)


def post_unfinished_body(tournament, path, headers, content=b""):
    """Send the start of a body and never its end. A response proves that the server did not wait for the rest."""
    organiser = tournament.organiser
    with closing(HTTPConnection(urlsplit(organiser.server.url).netloc, timeout=TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path.format(event_id=tournament.id))
        for name, value in (headers | build_token_headers(organiser.token)).items():
            connection.putheader(name, value)
        connection.endheaders(content)
        response = connection.getresponse()
        return response.status, json.load(response)["message"]


@for_each_body_limit
def test_declared_length_over_the_limit_is_refused_unread(tournament, path, content_type, limit_megabytes):
    error = post_unfinished_body(tournament, path, {"Content-Type": content_type, "Content-Length": 1024 * MEGABYTE})

    assert error == (413, f"That is too large. The limit is {limit_megabytes} MB.")


@for_each_body_limit
def test_chunked_body_is_refused_at_the_limit(tournament, path, content_type, limit_megabytes):
    chunk = FILE_PART_HEADER.ljust(64 * 1024)
    content = b"%x\r\n%b\r\n" % (len(chunk), chunk) * ((limit_megabytes + 1) * MEGABYTE // len(chunk))
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}

    error = post_unfinished_body(tournament, path, headers, content)

    assert error == (413, f"That is too large. The limit is {limit_megabytes} MB.")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(MEGABYTE, 200), (MEGABYTE + 1, 413)])
def test_chunked_json_body_is_never_truncated(user, byte_count, expected_status):
    chunks = iter([b'{"displayName": "Mina Lee"}'.ljust(byte_count)])
    request_headers = build_token_headers(user.token) | {"Content-Type": JSON_TYPE}

    with closing(HTTPConnection(urlsplit(user.server.url).netloc, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("PATCH", "/me", chunks, request_headers)

        assert connection.getresponse().status == expected_status


def test_sixth_code_for_one_address_returns_429(guest):
    body = {"email": build_email_address()}

    assert [guest.send_request("POST", "/auth/code", body).status_code for _ in range(6)] == [200] * 5 + [429]


def test_socket_joins_at_most_100_rooms(guest, tournament, subscribe_to_room):
    category = tournament.create_category(format="groups")
    tournament.add_entries(category, 15)
    matches = tournament.publish_draws(category, {"groupCount": 1})[0]["matches"]
    socket = subscribe_to_room(guest, "live")

    assert [socket.subscribe_to_room(f"match:{match['id']}") for match in matches[:100]] == [True] * 99 + [False]
