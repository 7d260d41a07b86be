import json
import re
import socket

import psycopg
import pytest

from tests.faults.clients import request_sign_in_code
from tests.faults.processes import HOST, wait_until

LATITUDE = "51.987654"
# An email address, a JWT, the latitude, or an IP address other than a server's, which is followed by its port.
SENSITIVE_PATTERN = re.compile(rf"\S+@example\.com|eyJ\S+|{re.escape(LATITUDE)}\b|{re.escape(HOST)}(?!:\d)")


def find_sensitive_text(deployment):
    return SENSITIVE_PATTERN.findall(deployment.read_application_logs())


def wait_for_log_record(process, event_name, response=None):
    """Return the first record of `event_name` that has the request id of `response`, if one is given."""
    request_id = response.headers["X-Request-Id"] if response is not None else ""

    def list_lines():
        return [line for line in process.read_log().split("\n")[:-1] if event_name in line and request_id in line]

    return json.loads(wait_until(list_lines)[0])


def test_sign_in_logs_no_code_token_or_address(deployment, server, account, connect_socket):
    connect_socket(account.token)
    server.send_request("POST", "/auth/verify", account.token, json={"email": account.email, "code": account.code})

    assert find_sensitive_text(deployment) == []
    assert not re.search(rf"(?<![\w.]){account.code}\b", deployment.read_application_logs())


def test_refused_request_logs_route_pattern_without_location(deployment, server):
    response = server.send_request("GET", "/sessions", params={"lat": LATITUDE, "lng": "east"})

    record = wait_for_log_record(deployment.api, "request_refused", response)

    assert (record["method"], record["route"], record["status"]) == ("GET", "/sessions", 422)
    assert find_sensitive_text(deployment) == []


def test_malformed_request_logs_no_client_address_or_location(deployment):
    with socket.create_connection((HOST, deployment.ports["api"])) as connection:
        connection.sendall(f"GET /sessions?lat={LATITUDE}\r\n\r\n".encode())
        wait_for_log_record(deployment.api, "Invalid request")

    assert find_sensitive_text(deployment) == []


@pytest.mark.parametrize(("reply_code", "event_name"), [(550, "email_refused"), (450, "task_retry_scheduled")])
def test_smtp_refusal_logs_request_id_without_address(deployment, server, reply_code, event_name):
    response = server.send_request("POST", "/auth/code", json={"email": f"refuse-{reply_code}@example.com"})

    record = wait_for_log_record(deployment.worker, event_name, response)

    assert record["task"] == "accounts.send_sign_in_email"
    assert find_sensitive_text(deployment) == []


def test_constraint_violation_logs_its_name_without_the_row(deployment, server):
    email = "violation@example.com"
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute(f"ALTER TABLE users ADD CONSTRAINT refuse_one_email CHECK (email <> '{email}')")
    body = {"email": email, "code": request_sign_in_code(deployment, email)}

    response = server.send_request("POST", "/auth/verify", json=body)

    record = wait_for_log_record(deployment.api, "unhandled_error", response)
    assert record["exceptions"][-1]["error"] == "psycopg.errors.CheckViolation 23514 refuse_one_email"
    assert find_sensitive_text(deployment) == []


def test_failed_task_logs_its_exception_type(deployment):
    with deployment.postgres.simulate_crash():
        record = wait_for_log_record(deployment.worker, "task_failed")

    assert record["exceptions"][0]["error"] == "sqlalchemy.exc.OperationalError"
    assert find_sensitive_text(deployment) == []
