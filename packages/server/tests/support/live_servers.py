"""Real gunicorn instances on loopback ports, Celery workers, and Socket.IO clients."""

from collections import defaultdict
from contextlib import contextmanager
from dataclasses import dataclass
from queue import Queue

import requests
import socketio

from dev.processes import Process, run_gunicorn, run_python_module

TIMEOUT_SECONDS = 60


def build_token_headers(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


@dataclass(frozen=True)
class LiveServer:
    url: str
    process: Process

    def send_request(self, method, path, token=None, **options):
        headers = build_token_headers(token)
        return requests.request(method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options)


@contextmanager
def run_live_server(**environment):
    """Run the production command with one worker. `environment` overrides the test process's settings."""
    with run_gunicorn(**{"WEB_CONCURRENCY": "1"} | environment) as (url, process):
        yield LiveServer(url, process)


def run_celery_worker(name="worker", **environment):
    """Return a context manager for the process of a production worker that runs one task at a time."""
    options = ["--concurrency", "1", "--hostname", f"{name}@test", "--without-mingle", "--without-gossip"]
    return run_python_module(["celery", "--app", "featherline.worker", "--quiet", "worker", *options], environment)


class SocketClient(socketio.Client):
    """A WebSocket connection that queues the payloads of each event name, `disconnect` included."""

    def __init__(self, server, **connect_options):
        super().__init__(reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS)
        self.payload_queues = defaultdict(Queue)
        self.on("*", lambda name, payload: self.payload_queues[name].put(payload))
        self.on("disconnect", self.payload_queues["disconnect"].put)
        self.connect(server.url, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS, **connect_options)

    def subscribe_to_room(self, room):
        """Return whether the server admitted the socket."""
        return self.call("subscribe", {"room": room}, timeout=TIMEOUT_SECONDS)["ok"]

    def wait_for_event(self, name):
        return self.payload_queues[name].get(timeout=TIMEOUT_SECONDS)
