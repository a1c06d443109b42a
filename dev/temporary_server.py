"""Serves the API from a temporary database, prints its URL, and exits when stdin closes.

The argument is `development` (the server with a mailbox) or `production` (gunicorn and Redis).
"""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import requests

from bench.deployment import start_services
from tests.support.database import create_temporary_database, format_libpq_url
from tests.support.processes import SERVER_DIRECTORY, Gunicorn, Process, find_free_port


class DevelopmentServer(Process):
    def __init__(self, database_url: str) -> None:
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        super().__init__(
            [sys.executable, "-m", "dev.server"],
            env={**os.environ, "DATABASE_URL": database_url, "PORT": str(port)},
            cwd=SERVER_DIRECTORY.parent,
        )

    def is_ready(self) -> bool:
        return requests.get(f"{self.url}/health", timeout=30).ok


@contextmanager
def start_development_server() -> Iterator[str]:
    with create_temporary_database() as url, DevelopmentServer(format_libpq_url(url)) as server:
        yield server.url


@contextmanager
def start_production_server() -> Iterator[str]:
    with start_services() as environment, Gunicorn(environment) as server:
        yield server.url


STARTERS = {"development": start_development_server, "production": start_production_server}

if __name__ == "__main__":
    with STARTERS[sys.argv[1]]() as server_url:
        print(server_url, flush=True)
        sys.stdin.read()
