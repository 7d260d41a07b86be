"""Server processes on loopback ports, each with its own process group and log file."""

import os
import random
import shutil
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress
from pathlib import Path

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1
# Below the ephemeral range, so that no outgoing connection takes a port while its server is down.
PORT_RANGE = range(10_000, 20_000)
# PostgreSQL refuses to run as root.
POSTGRES_SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"get_value still returned {value!r} after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def generate_free_ports():
    for port in random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)):
        with suppress(OSError):
            socket.create_server((HOST, port)).close()
            yield port


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def find_postgres_program(name):
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().with_name(name)
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


class ServerProcess:
    def __init__(self, command, log_path, *, is_ready=lambda: True, kill_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.is_ready = is_ready
        self.kill_signal = kill_signal
        self.popen_options = popen_options
        self.process = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, start_new_session=True, **self.popen_options
            )
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        if self.process.returncode is not None:
            raise RuntimeError(f"{self.command} exited with {self.process.returncode}:\n{self.read_log()}")

    def kill(self):
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.kill_signal)
            self.process.wait(TIMEOUT_SECONDS)
            self.process = None

    def read_log(self):
        return self.log_path.read_text()

    @contextmanager
    def expect_log_text(self, text):
        """When the context exits, wait until the process has logged `text` since the context was entered."""
        log_offset = len(self.read_log())
        yield
        wait_until(lambda: text in self.read_log()[log_offset:])

    @contextmanager
    def simulate_crash(self):
        """Kill the process group, and start it again when the context exits, as a supervisor would."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self):
        """Inside the context, the server accepts connections and never replies."""
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)
