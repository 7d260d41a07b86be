from uuid import uuid4

import pytest
from structlog.testing import capture_logs

from featherline.core import logs
from featherline.core.log_redaction import redact_library_message


def list_logged_requests(client, path):
    with capture_logs() as records:
        client.get(path)
    return [(record["event"], record["route"]) for record in records]


@pytest.mark.parametrize(("threshold_ms", "expected_lines"), [(0, [("request_slow", "/health")]), (10**9, [])])
def test_successful_request_is_logged_only_when_slow(client, monkeypatch, threshold_ms, expected_lines):
    monkeypatch.setattr(logs, "SLOW_REQUEST_MS", threshold_ms)

    assert list_logged_requests(client, "/health") == expected_lines


def test_route_is_logged_as_its_pattern(client):
    assert list_logged_requests(client, f"/events/{uuid4()}") == [("request_refused", "/events/<uuid:event_id>")]


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("Error handling request GET /sessions?lat=51.5&lng=0.1", "Error handling request GET /sessions[redacted]"),
        ("Invalid request from ip=192.0.2.1: Invalid HTTP Header", "Invalid request from [redacted]"),
        ("Refused <mina@example.com> twice", "Refused [redacted] twice"),
        ("Bad token eyJhbGc.eyJzdWI.c2ln", "Bad token [redacted]"),
        ("Received unregistered task.\nThe body was: ['123456']", "Received unregistered task."),
    ],
)
def test_library_message_is_redacted(message, expected_message):
    assert redact_library_message(None, "error", {"event": message}) == {"event": expected_message}
