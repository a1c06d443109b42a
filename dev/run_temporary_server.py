"""Runs the development server on a temporary database until standard input closes."""

import os
import subprocess
import sys
from threading import Thread

from tests.support.database import create_temporary_database, format_libpq_url


def terminate_at_end_of_input(server: subprocess.Popen[bytes]) -> None:
    # The pipe also closes when the test runner is killed, so no server outlives it.
    os.read(sys.stdin.fileno(), 1)
    server.terminate()


with create_temporary_database() as database_url:
    environment = {**os.environ, "DATABASE_URL": format_libpq_url(database_url)}
    with subprocess.Popen([sys.executable, "-m", "dev.server"], env=environment) as process:
        Thread(target=terminate_at_end_of_input, args=[process], daemon=True).start()
        sys.exit(process.wait())
