import json
import re
from contextlib import contextmanager

import psycopg

from tests.faults.clients import create_account, retry_request
from tests.faults.deployment import WORKER_CONCURRENCY
from tests.faults.mailbox import list_email_bodies
from tests.faults.processes import wait_until
from tests.support.bwf import build_match


def start_import(server, token):
    """Return the path of the job."""
    files = {"files": ("matches.json", json.dumps([build_match()]))}
    return f"/admin/bwf-imports/{retry_request(server, 'POST', '/admin/bwf-imports', token, files=files)['id']}"


def start_schedule_job(server, token, event_id):
    """Return the path of the job."""
    job = retry_request(server, "POST", f"/organiser/events/{event_id}/schedule/jobs", token)
    return f"/organiser/schedule-jobs/{job['id']}"


def wait_for_job_status(server, token, job_path, expected_status):
    wait_until(lambda: retry_request(server, "GET", job_path, token)["status"] == expected_status)


@contextmanager
def block_worker(deployment):
    """Yield a connection whose transaction blocks a periodic task in each of the worker's processes."""
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE events")
        wait_until(lambda: connection.execute("SELECT FROM pg_locks WHERE NOT granted").rowcount >= WORKER_CONCURRENCY)
        yield connection


def test_every_periodic_task_succeeds_under_beat(deployment, sample_data):
    def list_succeeded_tasks():
        return set(re.findall(r"Task ([\w.]+)\S+ succeeded", deployment.worker.read_log()))

    assert sample_data.periodic_task_names
    wait_until(lambda: list_succeeded_tasks() >= set(sample_data.periodic_task_names))


def test_jobs_whose_messages_were_lost_finish(deployment, server, sample_data):
    token = sample_data.organiser_token

    with deployment.redis.simulate_crash():
        import_path = start_import(server, token)
        schedule_job_path = start_schedule_job(server, token, sample_data.event_id)

    wait_for_job_status(server, token, import_path, "finished")
    wait_for_job_status(server, token, schedule_job_path, "ready")


def test_import_whose_worker_was_killed_finishes(deployment, server, sample_data):
    token = sample_data.organiser_token

    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE bwf_tournament_snapshots")
        import_path = start_import(server, token)
        wait_for_job_status(server, token, import_path, "running")
        deployment.worker.kill()
    deployment.worker.start()

    wait_for_job_status(server, token, import_path, "finished")


def test_worker_outlives_redis_crash_during_tasks(deployment):
    with (
        block_worker(deployment) as connection,
        deployment.redis.simulate_crash(),
        deployment.worker.expect_log_text("Cannot connect"),
    ):
        connection.commit()

    assert create_account(deployment)


def test_worker_continues_after_acknowledgements_time_out(deployment):
    for _ in range(WORKER_CONCURRENCY):
        with (
            block_worker(deployment) as connection,
            deployment.redis.simulate_hang(),
            deployment.worker.expect_log_text("Timeout"),
        ):
            connection.commit()

    assert create_account(deployment)


def test_sign_in_email_is_retried_until_smtp_is_back(deployment, server):
    with deployment.smtp.simulate_crash():
        response = server.send_request("POST", "/auth/code", json={"email": "retried@example.com"})
        wait_until(lambda: response.headers["X-Request-Id"] in deployment.worker.read_log())

    wait_until(lambda: list_email_bodies(deployment.mail_directory, "retried@example.com"))
