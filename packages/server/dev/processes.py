"""Runs the production commands as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from featherline.config import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 60

Process = subprocess.Popen[bytes]


@contextmanager
def run_python_module(
    arguments: list[str], environment: Mapping[str, str], pass_fds: tuple[int, ...] = ()
) -> Iterator[Process]:
    """Terminate the process when the context exits. `environment` overrides this process's variables."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=os.environ | environment, pass_fds=pass_fds
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(STOP_TIMEOUT_SECONDS)


@contextmanager
def run_gunicorn(app_path: str = "featherline.wsgi:app", **environment: str) -> Iterator[tuple[str, Process]]:
    """Yield the server's loopback URL and its master process.

    Gunicorn inherits a listening socket, so no other process can take the port and requests queue until it is ready.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Gunicorn sets this too late for a connection that queued during start-up.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["gunicorn", app_path, "--bind", f"fd://{listener.fileno()}"]
        with run_python_module(arguments, {"PUBLIC_URL": url} | environment, (listener.fileno(),)) as process:
            listener.close()
            yield url, process
