"""Real gunicorn instances on loopback ports, and Socket.IO clients for them."""

import os
import socket
import subprocess
import sys
from collections import defaultdict
from contextlib import contextmanager
from dataclasses import dataclass
from queue import Queue

import requests
import socketio

from featherline.config import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


def build_token_headers(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


@dataclass(frozen=True)
class LiveServer:
    url: str
    process: subprocess.Popen

    def send_request(self, method, path, token=None, **options):
        headers = build_token_headers(token)
        return requests.request(method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options)


@contextmanager
def run_live_server(**environment):
    """Run the production command with one worker. `environment` overrides the test process's settings.

    Gunicorn inherits a listening socket, so no other process can take the port and requests queue until it is ready.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Gunicorn sets this too late for a connection that queued during start-up.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "featherline.wsgi:app", "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"PUBLIC_URL": url, "WEB_CONCURRENCY": "1"} | environment,
            pass_fds=[listener.fileno()],
        )
    try:
        yield LiveServer(url, process)
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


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
