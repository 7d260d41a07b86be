"""Clients that write continuously, and record which writes the server acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import psycopg

from tests.faults.clients import create_account, list_items, retry_request, try_request
from tests.faults.mailbox import list_email_bodies
from tests.faults.processes import wait_until
from tests.support.play_sessions import build_session_body

WRITE_INTERVAL_SECONDS = 0.02
WRITES_PER_PHASE = 3
MAX_RALLY_COUNT = 20


class SessionWriter:
    """Creates a session, which is not retried, then joins and cancels it. Each cancellation emails the attendee."""

    def __init__(self, deployment):
        self.deployment, self.server = deployment, deployment.get_server()
        self.host, self.attendee = create_account(deployment), create_account(deployment)
        self.session_ids = []

    @property
    def write_count(self):
        return len(self.session_ids)

    def send_write(self):
        body = build_session_body(title=uuid4().hex)
        if play_session := try_request(self.server, "POST", "/sessions", self.host.token, json=body):
            path = f"/sessions/{play_session['id']}"
            retry_request(self.server, "PUT", f"{path}/attendance", self.attendee.token)
            retry_request(self.server, "POST", f"{path}/cancel", self.host.token)
            self.session_ids.append(play_session["id"])

    def verify_writes(self):
        with psycopg.connect(self.deployment.database_url) as connection:
            statement = "SELECT id::text, title, cancelled_at FROM play_sessions WHERE host_id = %s"
            rows = connection.execute(statement, [self.host.id]).fetchall()
        notifications = list_items(self.server, "/me/notifications", self.attendee.token)

        assert {session_id for session_id, _, cancelled_at in rows if cancelled_at} == set(self.session_ids)
        assert len({title for _, title, _ in rows}) == len(rows)
        assert sorted(notification["sessionId"] for notification in notifications) == sorted(self.session_ids)
        wait_until(self.has_received_all_emails)

    def has_received_all_emails(self):
        text = "".join(list_email_bodies(self.deployment.mail_directory, self.attendee.email))
        return all(session_id in text for session_id in self.session_ids)


class RallyWriter:
    """An umpire's pad, which repeats each write until it is acknowledged."""

    def __init__(self, deployment, sample_data):
        self.server, self.token = deployment.get_server(), sample_data.organiser_token
        self.match_path = f"/matches/{sample_data.match_id}"
        self.device_id = uuid4().hex
        self.initial_version = retry_request(self.server, "GET", self.match_path)["version"]
        self.write_count = 0

    def get_rally_count(self, sequence_number):
        return (self.initial_version + sequence_number) % MAX_RALLY_COUNT + 1

    def send_write(self):
        sequence_number = self.write_count + 1
        body = {
            "version": self.initial_version + self.write_count,
            "deviceId": self.device_id,
            "sequenceNumber": sequence_number,
            "isTakeover": sequence_number == 1,
            "games": [{"rallyWinners": ["A"] * self.get_rally_count(sequence_number)}],
        }
        retry_request(self.server, "PUT", f"/organiser{self.match_path}/rally-log", self.token, json=body)
        self.write_count = sequence_number

    def verify_writes(self):
        match = retry_request(self.server, "GET", self.match_path)

        assert match["version"] == self.initial_version + self.write_count
        assert match["games"] == [{"a": self.get_rally_count(self.write_count), "b": 0}]


class Workload:
    def __init__(self, writers):
        self.writers = writers
        self.stop_event = Event()
        self.futures = []

    @contextmanager
    def run_writers(self):
        """Write from before the context's body starts until after it has ended."""
        with ThreadPoolExecutor(len(self.writers)) as executor:
            self.futures = [executor.submit(self.write_until_stopped, writer) for writer in self.writers]
            try:
                self.wait_for_writes()
                yield
                self.wait_for_writes()
            finally:
                self.stop_event.set()
        self.raise_writer_errors()

    def write_until_stopped(self, writer):
        while not self.stop_event.wait(WRITE_INTERVAL_SECONDS):
            writer.send_write()

    def wait_for_writes(self):
        target_counts = {writer: writer.write_count + WRITES_PER_PHASE for writer in self.writers}

        def has_reached_targets():
            self.raise_writer_errors()
            return all(writer.write_count >= target_count for writer, target_count in target_counts.items())

        wait_until(has_reached_targets)

    def raise_writer_errors(self):
        for future in self.futures:
            if future.done():
                future.result()

    def verify_writes(self):
        """Assert that each acknowledged write is stored once, and that its email arrives."""
        for writer in self.writers:
            writer.verify_writes()
