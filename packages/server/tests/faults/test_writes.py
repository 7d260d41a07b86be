import os
import re
import signal

import pytest

from tests.faults.processes import wait_until


def list_worker_pids(api):
    return [int(pid) for pid in re.findall(r"Booting worker with pid: (\d+)", api.read_log())]


def test_writes_survive_api_worker_crash(deployment, workload):
    worker_pid = list_worker_pids(deployment.api)[-1]

    with workload.run_writers():
        os.kill(worker_pid, signal.SIGKILL)
        wait_until(lambda: list_worker_pids(deployment.api)[-1] != worker_pid)

    workload.verify_writes()


@pytest.mark.parametrize("process_name", ["worker", "redis", "smtp"])
def test_writes_continue_during_crash(deployment, workload, process_name):
    with workload.run_writers(), getattr(deployment, process_name).simulate_crash():
        workload.wait_for_writes()

    workload.verify_writes()


def test_writes_survive_postgres_crash(deployment, server, workload):
    with workload.run_writers(), deployment.postgres.simulate_crash():
        assert server.send_request("GET", "/events").status_code == 503

    workload.verify_writes()
