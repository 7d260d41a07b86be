"""Users of a deployment, who reach it only through HTTP, sockets and email."""

import re
from http import HTTPStatus
from typing import NamedTuple
from uuid import uuid4

import requests

from tests.faults.mailbox import list_email_bodies
from tests.faults.processes import wait_until


class Account(NamedTuple):
    id: str
    email: str
    code: str
    token: str


def request_sign_in_code(deployment, email):
    deployment.get_server().send_request("POST", "/auth/code", json={"email": email}).raise_for_status()
    bodies = wait_until(lambda: list_email_bodies(deployment.mail_directory, email))
    return re.search(r"\d{6}", bodies[0])[0]


def create_account(deployment):
    email = f"{uuid4().hex}@example.com"
    code = request_sign_in_code(deployment, email)
    body = deployment.get_server().send_request("POST", "/auth/verify", json={"email": email, "code": code}).json()
    return Account(body["user"]["id"], email, code, body["token"])


def try_request(server, method, path, token=None, **options):
    """Return the body, or `None` after a 503 or a broken connection. Any other failure raises."""
    try:
        response = server.send_request(method, path, token, **options)
    except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
        return None
    if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
        return None
    assert response.ok, f"{method} {path} returned {response.status_code}: {response.text}"
    return response.json()


def retry_request(server, method, path, token=None, **options):
    return wait_until(lambda: try_request(server, method, path, token, **options))


def list_items(server, path, token):
    items, cursor = [], None
    while True:
        page = retry_request(server, "GET", path, token, params={"limit": 200, "cursor": cursor})
        items += page["items"]
        if not (cursor := page["nextCursor"]):
            return items
