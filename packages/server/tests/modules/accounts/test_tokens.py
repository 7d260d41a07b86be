from datetime import timedelta

import jwt
import pytest

from featherline.core.clock import get_current_time
from featherline.modules.accounts.tokens import issue_token, revoke_user_tokens
from tests.support.client import build_auth_headers
from tests.support.factories import UserFactory


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer x", "Bearer a.b.c", "Bearer a b", "Basic YTpi", " , "])
def test_malformed_authorization_header_returns_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_returns_401(client):
    claims = jwt.decode(issue_token(UserFactory()), options={"verify_signature": False})

    response = client.get("/me", headers={"Authorization": f"Bearer {jwt.encode(claims, 'k' * 32)}"})

    assert response.status_code == 401


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_90_days(client, time_machine, day_count, expected_status):
    headers = build_auth_headers(UserFactory())
    time_machine.move_to(get_current_time() + timedelta(days=day_count))

    assert client.get("/me", headers=headers).status_code == expected_status


def test_revoked_token_returns_401(client):
    user = UserFactory()
    headers = build_auth_headers(user)

    revoke_user_tokens(user.id)

    assert client.get("/me", headers=headers).status_code == 401


def test_sign_out_revokes_only_the_current_token(client):
    user = UserFactory()
    device_headers = [build_auth_headers(user), build_auth_headers(user)]

    client.post("/auth/sign-out", headers=device_headers[0])

    assert [client.get("/me", headers=headers).status_code for headers in device_headers] == [401, 200]
