"""Gunicorn, a Celery worker and an SMTP server, with users who sign in by the emailed code."""

import email.policy
import re
import socket
from collections import defaultdict
from contextlib import contextmanager
from queue import Queue
from uuid import uuid4

from aiosmtpd.controller import Controller

from tests.support.live_servers import (
    TIMEOUT_SECONDS,
    SocketClient,
    build_token_headers,
    run_celery_worker,
    run_live_server,
)


def build_email_address():
    return f"{uuid4().hex}@example.com"


def pick_fields(response, expected_fields):
    return {name: response[name] for name in expected_fields}


class SignInMailbox:
    def __init__(self):
        self.code_queues = defaultdict(Queue)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        if "code" in message["Subject"]:
            text = message.get_body(("plain",)).get_content()
            self.code_queues[envelope.rcpt_tos[0]].put(re.search(r"\b\d{6}\b", text)[0])
        return "250 OK"


class ApiUser:
    def __init__(self, server, token=None, user=None):
        self.server = server
        self.token = token
        self.profile = user

    @property
    def id(self):
        return self.profile["id"]

    @property
    def player_id(self):
        return self.profile["playerId"]

    def send_request(self, method, path, json=None, **options):
        return self.server.send_request(method, path, self.token, json=json, **options)

    def call_route(self, method, path, json=None, **options):
        """Return the body of a successful response, or `None` if it is empty."""
        response = self.send_request(method, path, json, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    def get_error(self, method, path, json=None):
        response = self.send_request(method, path, json)
        assert {"code", "message"} <= set(response.json())
        return response.status_code, response.json()["message"]

    def list_items(self, path, **query):
        """Follow `nextCursor` through pages of two items."""
        page = self.call_route("GET", path, params=query | {"limit": 2})
        assert len(page["items"]) <= 2
        cursor = page["nextCursor"]
        return page["items"] + (self.list_items(path, **query | {"cursor": cursor}) if cursor else [])

    def list_ids(self, path, **query):
        return [item["id"] for item in self.list_items(path, **query)]

    def connect_socket(self):
        return SocketClient(self.server, headers=build_token_headers(self.token))


class Deployment:
    def __init__(self, server, mailbox):
        self.server = server
        self.mailbox = mailbox
        self.guest = ApiUser(server)

    def request_code(self, address):
        code_queue = self.mailbox.code_queues[address]
        self.guest.call_route("POST", "/auth/code", {"email": address})
        return code_queue.get(timeout=TIMEOUT_SECONDS)

    def sign_in(self, address):
        body = {"email": address, "code": self.request_code(address)}
        return ApiUser(self.server, **self.guest.call_route("POST", "/auth/verify", body))

    def create_user(self, display_name):
        user = self.sign_in(build_email_address())
        user.call_route("PATCH", "/me", {"displayName": display_name})
        return user


@contextmanager
def run_deployment():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mail_port = listener.getsockname()[1]
    mailbox = SignInMailbox()
    mail_server = Controller(mailbox, hostname="127.0.0.1", port=mail_port, ready_timeout=TIMEOUT_SECONDS)
    mail_server.start()
    try:
        with run_live_server() as server, run_celery_worker(MAIL_SERVER="127.0.0.1", MAIL_PORT=str(mail_port)):
            yield Deployment(server, mailbox)
    finally:
        mail_server.stop()
