"""PostgreSQL, Redis, SMTP, two API instances, a Celery worker and beat, all inside one directory."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
from functools import partial

from featherline.config import SERVER_DIRECTORY, Settings
from tests.faults.processes import (
    HOST,
    POSTGRES_SYSTEM_USER,
    ServerProcess,
    find_postgres_program,
    generate_free_ports,
    is_port_open,
)
from tests.support.live_servers import LiveServer

WORKER_CONCURRENCY = 2


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.mail_directory = directory / "mail"
        self.ports = dict(zip(("postgres", "redis", "smtp", "api", "second_api"), generate_free_ports(), strict=False))
        self.database_url = f"postgresql://featherline@{HOST}:{self.ports['postgres']}/postgres"
        self.python_options = {"cwd": SERVER_DIRECTORY, "env": self.build_environment()}

        self.postgres = self.create_postgres_cluster()
        self.redis = self.build_redis()
        self.smtp = self.build_smtp()
        self.api, self.second_api = self.build_api("api"), self.build_api("second_api")
        self.worker = self.build_celery("featherline.worker", "worker", "--concurrency", WORKER_CONCURRENCY)
        self.beat = self.build_celery("tests.faults.fast_beat", "beat", "--schedule", directory / "beat-schedule")
        self.application_processes = [self.api, self.second_api, self.worker, self.beat]

    def build_environment(self):
        """Inherit no setting, so that nothing reaches the developer's own servers."""
        inherited = {name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields}
        return inherited | {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{HOST}:{self.ports['redis']}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.get_url("api"),
            "CORS_ORIGINS": self.get_url("second_api"),
            "MEDIA_DIRECTORY": str(self.directory / "media"),
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(self.ports["smtp"]),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "no-reply@example.com",
            "STATEMENT_TIMEOUT_SECONDS": "3",
            "WEB_CONCURRENCY": "1",
        }

    def create_postgres_cluster(self):
        data_directory = self.directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_SYSTEM_USER:
            self.directory.chmod(0o711)
            shutil.chown(data_directory, POSTGRES_SYSTEM_USER)
        options = {"user": POSTGRES_SYSTEM_USER, "cwd": data_directory}
        initdb_arguments = ["--username=featherline", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.check_output([find_postgres_program("initdb"), *initdb_arguments, data_directory], **options)

        address_arguments = ["-h", HOST, "-p", str(self.ports["postgres"])]
        return ServerProcess(
            [find_postgres_program("postgres"), "-D", data_directory, "-k", "", *address_arguments],
            self.directory / "postgres.log",
            is_ready=lambda: subprocess.call([find_postgres_program("pg_isready"), "-q", *address_arguments]) == 0,
            # Aborts every backend without a checkpoint. SIGKILL would miss them, as each has its own process group.
            kill_signal=signal.SIGQUIT,
            **options,
        )

    def build_redis(self):
        """Without persistence, a crash loses every queued message."""
        command = ["redis-server", "--bind", HOST, "--port", self.ports["redis"], "--save", ""]
        return self.build_listener("redis", command, cwd=self.directory)

    def build_smtp(self):
        command = [sys.executable, "-m", "aiosmtpd", "--nosetuid", "--listen", f"{HOST}:{self.ports['smtp']}"]
        handler_arguments = ["--class", "tests.faults.mailbox.RefusingMailbox", self.mail_directory]
        return self.build_listener("smtp", [*command, *handler_arguments], **self.python_options)

    def build_api(self, name):
        command = [sys.executable, "-m", "gunicorn", "featherline.wsgi:app", "--bind", f"{HOST}:{self.ports[name]}"]
        return self.build_listener(name, command, **self.python_options)

    def build_listener(self, name, command, **options):
        is_ready = partial(is_port_open, self.ports[name])
        return ServerProcess(command, self.directory / f"{name}.log", is_ready=is_ready, **options)

    def build_celery(self, app_module, subcommand, *arguments):
        command = [sys.executable, "-m", "celery", "--quiet", "--app", app_module, subcommand, "--loglevel", "info"]
        return ServerProcess([*command, *arguments], self.directory / f"{subcommand}.log", **self.python_options)

    def get_url(self, name):
        return f"http://{HOST}:{self.ports[name]}"

    def get_server(self, name="api"):
        return LiveServer(self.get_url(name), getattr(self, name).process)

    def read_application_logs(self):
        return "".join(process.read_log() for process in self.application_processes)
