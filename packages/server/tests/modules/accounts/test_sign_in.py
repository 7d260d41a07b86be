import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import SignInCode
from tests.support.factories import UserFactory

EMAIL = "mina@example.com"


@pytest.fixture
def request_code(client, sent_emails):
    def request(email=EMAIL):
        client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", sent_emails[-1].body)[0]

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_emailed_code_returns_working_token(client, request_code):
    token = verify_code(client, request_code()).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_new_user_has_no_display_name(client, request_code):
    assert verify_code(client, request_code()).json["user"]["displayName"] is None


def test_address_ignores_letter_case(client, request_code):
    user = UserFactory(email=EMAIL)

    response = verify_code(client, request_code("MINA@example.com"), "Mina@Example.com")

    assert response.json["user"]["id"] == str(user.id)


def test_code_response_is_identical_for_known_and_unknown_address(client):
    emails = [UserFactory().email, "unknown@example.com"]

    known, unknown = (client.post("/auth/code", json={"email": email}) for email in emails)

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_is_single_use(client, request_code):
    code = request_code()

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 400]


def test_code_is_stored_as_sha256_hmac(request_code):
    request_code()

    assert re.fullmatch(r"[0-9a-f]{64}", db.session.scalar(select(SignInCode.code_hash)))


def test_code_expires_after_ten_minutes(client, request_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert verify_code(client, code).status_code == 400


def test_wrong_code_has_field_message(client):
    assert list(verify_code(client, "000000").json["fields"]) == ["code"]


def test_five_failures_lock_out_correct_code_for_fifteen_minutes(client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(client, "wrong")

    response = verify_code(client, code)

    assert (response.status_code, int(response.headers["Retry-After"])) == (429, pytest.approx(900, abs=60))


def test_parallel_guesses_are_limited_to_five(client):
    guess = ("POST", "/auth/verify", None, {"email": EMAIL, "code": "wrong"})

    status_codes = [response.status_code for response in client.send_concurrently([guess] * 20)]

    assert sorted(status_codes) == [400] * 5 + [429] * 15


def test_sixth_code_request_returns_429(client):
    status_codes = [client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]
