"""Starts the production processes, and private instances of their services, on loopback."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
import redis
import requests

from milepost.config import DEFAULT_RATE_LIMITS

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, *, timeout=60):
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate.__qualname__} was not true within {timeout} s")
        time.sleep(0.05)
    return result


class Process:
    """A restartable child process in its own process group, with its output in a file."""

    url = None

    def __init__(self, command, **popen_options):
        self._command = command
        self._popen_options = popen_options
        self._log_file = tempfile.NamedTemporaryFile(suffix=".log")  # noqa: SIM115

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *exception_info):
        self.kill()
        self._log_file.close()

    def start(self):
        self.popen = subprocess.Popen(
            self._command,
            stdout=self._log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **self._popen_options,
        )
        wait_until(self._has_started)

    def kill(self):
        """Stop the process group without giving it a chance to clean up."""
        if self.popen.returncode is None:
            os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()

    def read_log(self):
        return Path(self._log_file.name).read_text()

    def is_ready(self):
        raise NotImplementedError

    def _has_started(self):
        if self.popen.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.read_log()}")
        with suppress(requests.ConnectionError, redis.ConnectionError, psycopg.OperationalError):
            return self.is_ready()


class Gunicorn(Process):
    def __init__(self, environment, *arguments):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        command = [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", *arguments]
        super().__init__(command, env=environment, cwd=SERVER_DIRECTORY)

    def is_ready(self):
        return requests.get(f"{self.url}/health", timeout=30).ok


class CeleryWorker(Process):
    def __init__(self, environment):
        command = [sys.executable, "-m", "celery", "--app=milepost.worker", "worker"]
        options = ["--concurrency=1", "--loglevel=INFO", "--without-mingle"]
        super().__init__([*command, *options], env=environment, cwd=SERVER_DIRECTORY)

    def is_ready(self):
        return " ready." in self.read_log()


class Redis(Process):
    def __init__(self):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        super().__init__(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""])

    def is_ready(self):
        with redis.Redis.from_url(self.url) as client:
            return client.ping()


class Postgres(Process):
    def __init__(self, data_directory, user):
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        options = ["-h", "127.0.0.1", "-p", str(port), "-k", "", "-D", data_directory]
        super().__init__([find_postgres_program("postgres"), *options], user=user, cwd="/")

    def kill(self):
        """Immediate shutdown: the next start runs crash recovery."""
        self.popen.send_signal(signal.SIGQUIT)
        self.popen.wait()

    def is_ready(self):
        with psycopg.connect(self.url):
            return True


def find_postgres_program(name):
    # Debian keeps the server programs out of PATH.
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return shutil.which(name) or (debian_paths[-1] if debian_paths else name)


@contextmanager
def start_private_postgres():
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    with tempfile.TemporaryDirectory() as data_directory:
        if user:
            shutil.chown(data_directory, user)
        options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [find_postgres_program("initdb"), *options, data_directory],
            user=user,
            cwd="/",
            check=True,
            stdout=subprocess.DEVNULL,
        )
        with Postgres(data_directory, user) as postgres:
            yield postgres


def build_environment(*, database_url, redis_url, smtp_port=None):
    """Production settings for loopback services, with rate limits that a load test stays under."""
    return {
        **os.environ,
        **dict.fromkeys(DEFAULT_RATE_LIMITS, "100000/minute"),
        "DATABASE_URL": database_url,
        "DATA_SECRET_KEY": "test-data-secret-key-of-32-characters",
        "JWT_SECRET_KEY": "test-jwt-secret-key-of-32-characters",
        "MAIL_DEFAULT_SENDER": "milepost@example.com",
        "MAIL_PORT": str(smtp_port or find_free_port()),
        "MAIL_SECURITY": "none",
        "MAIL_SERVER": "127.0.0.1",
        "PUBLIC_URL": "https://milepost.example",
        "REDIS_URL": redis_url,
        "WEB_CONCURRENCY": "1",
    }


def migrate_database(environment):
    command = [sys.executable, "-m", "flask", "--app=milepost.app", "db", "upgrade"]
    subprocess.run(command, env=environment, cwd=SERVER_DIRECTORY, check=True)
