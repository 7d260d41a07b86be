"""Limits that are too high to reach quickly are lowered to what the scenario already has."""

import pytest

from featherline.modules.accounts.routes import consume_ip_address_limit
from tests.access.permission_table import ENTRY

SIGN_IN_BODY = {"email": "$new_email"}


@pytest.mark.parametrize(("earlier_request_count", "expected_status"), [(3999, 200), (4000, 429)])
def test_one_ip_address_can_send_4000_sign_in_requests(sandbox, earlier_request_count, expected_status):
    with sandbox.roll_back_changes():
        with sandbox.app.test_request_context(environ_base={"REMOTE_ADDR": "127.0.0.1"}):
            for _ in range(earlier_request_count):
                consume_ip_address_limit()

        assert sandbox.send_request("guest", "POST /auth/code", SIGN_IN_BODY).status_code == expected_status


def test_staff_past_the_limit_returns_409(sandbox, monkeypatch):
    monkeypatch.setattr("featherline.modules.event_staff.service.MAX_STAFF_COUNT", 3)
    body = SIGN_IN_BODY | {"role": "scorer"}

    response = sandbox.send_isolated_request("owner", "POST /organiser/events/$open_event/staff", body)

    assert (response.status_code, response.json["code"]) == (409, "too_many_staff")


def test_reserve_past_the_limit_returns_409(sandbox, monkeypatch):
    monkeypatch.setattr("featherline.modules.draw_changes.reserves.MAX_RESERVE_COUNT", 1)

    response = sandbox.send_isolated_request("owner", "POST /organiser/categories/$category/reserves", ENTRY)

    assert (response.status_code, response.json["code"]) == (409, "too_many_reserves")


def test_waitlist_past_the_limit_returns_409(sandbox, monkeypatch):
    monkeypatch.setattr("featherline.modules.play_sessions.attendance.MAX_WAITLIST_LENGTH", 0)
    with sandbox.roll_back_changes():
        sandbox.send_request("host", "PATCH /sessions/$session", {"capacity": 2})

        response = sandbox.send_request("stranger", "PUT /sessions/$session/waitlist")

    assert (response.status_code, response.json["code"]) == (409, "waitlist_full")
