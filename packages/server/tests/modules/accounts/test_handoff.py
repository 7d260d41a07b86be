from datetime import timedelta

import pytest

from featherline.core.clock import get_current_time
from tests.support.client import build_auth_headers
from tests.support.factories import UserFactory


@pytest.fixture
def app_headers(app):
    return build_auth_headers(UserFactory(email="mina@example.com"))


@pytest.fixture
def code(client, app_headers):
    return client.post("/auth/handoff", headers=app_headers).json["code"]


def redeem_code(client, code):
    return client.post("/auth/handoff/redeem", json={"code": code})


@pytest.fixture
def workspace_headers(client, code):
    return {"Authorization": f"Bearer {redeem_code(client, code).json['token']}"}


def test_guest_cannot_create_code(client):
    assert client.post("/auth/handoff").status_code == 401


def test_code_signs_in_the_same_user(client, workspace_headers):
    assert client.get("/me", headers=workspace_headers).json["email"] == "mina@example.com"


def test_code_is_single_use(client, code):
    responses = client.send_concurrently([("POST", "/auth/handoff/redeem", None, {"code": code})] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("second_count", "expected_status"), [(59, 200), (60, 400)])
def test_code_expires_after_60_seconds(client, app_headers, time_machine, second_count, expected_status):
    time_machine.move_to(get_current_time(), tick=False)
    code = client.post("/auth/handoff", headers=app_headers).json["code"]

    time_machine.shift(timedelta(seconds=second_count))

    assert redeem_code(client, code).status_code == expected_status


def test_app_sign_out_revokes_unused_code(client, app_headers, code):
    client.post("/auth/sign-out", headers=app_headers)

    assert redeem_code(client, code).status_code == 400


def test_app_sign_out_revokes_workspace_token(client, app_headers, workspace_headers):
    client.post("/auth/sign-out", headers=app_headers)

    assert client.get("/me", headers=workspace_headers).status_code == 401


def test_workspace_sign_out_keeps_app_token(client, app_headers, workspace_headers):
    client.post("/auth/sign-out", headers=workspace_headers)

    assert client.get("/me", headers=app_headers).status_code == 200
