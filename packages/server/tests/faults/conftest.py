import json
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import SimpleNamespace

import pytest

from tests.faults.clients import create_account, retry_request
from tests.faults.deployment import Deployment
from tests.faults.workload import RallyWriter, SessionWriter, Workload
from tests.support.live_servers import SocketClient

REPORTED_LOG_LINE_COUNT = 20


@pytest.fixture(scope="package")
def backing_services():
    """A deployment in which PostgreSQL, Redis and SMTP are running."""
    # The `postgres` system user cannot enter pytest's own temporary directory.
    with TemporaryDirectory(prefix="featherline-faults-") as directory, ExitStack() as exit_stack:
        deployment = Deployment(Path(directory))
        services = [deployment.postgres, deployment.redis, deployment.smtp]
        for process in services + deployment.application_processes:
            exit_stack.callback(process.kill)
        for process in services:
            process.start()
        yield deployment


@pytest.fixture(scope="package")
def sample_data(backing_services):
    command = [sys.executable, "-m", "tests.faults.prepare_database"]
    return SimpleNamespace(**json.loads(subprocess.check_output(command, **backing_services.python_options)))


@pytest.fixture(scope="package")
def running_deployment(backing_services, sample_data):
    for process in backing_services.application_processes:
        process.start()
    return backing_services


@pytest.fixture
def deployment(running_deployment):
    """Both API instances are ready. The report of a failed test includes the end of each log."""
    for name in ("api", "second_api"):
        retry_request(running_deployment.get_server(name), "GET", "/health/ready")
    yield running_deployment
    for process in running_deployment.application_processes:
        print(process.log_path.name, *process.read_log().splitlines()[-REPORTED_LOG_LINE_COUNT:], sep="\n")


@pytest.fixture
def server(deployment):
    return deployment.get_server()


@pytest.fixture
def account(deployment):
    return create_account(deployment)


@pytest.fixture
def rally_writer(deployment, sample_data):
    return RallyWriter(deployment, sample_data)


@pytest.fixture
def workload(deployment, rally_writer):
    return Workload([SessionWriter(deployment), rally_writer])


@pytest.fixture
def connect_socket(deployment):
    """Connects to the instance that receives no writes, so every event has to pass through Redis."""
    with ExitStack() as exit_stack:

        def connect(token=None):
            socket = SocketClient(deployment.get_server("second_api"), auth={"token": token})
            exit_stack.callback(socket.disconnect)
            return socket

        yield connect
