"""Prepares the development database and serves the application on loopback."""

import os
import signal
import sys
from contextlib import suppress
from pathlib import Path

import flask_migrate
import gevent
from gevent.pywsgi import WSGIServer
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from dev.server.app import DATABASE_URL, PORT, create_app
from milepost.auth import accounts
from milepost.errors import ApiError
from milepost.podcast_directory.entries import DirectoryFileError
from milepost.podcast_directory.importer import import_starter_index

TEST_EMAIL = "listener@example.com"
TEST_PASSWORD = "milepost-dev"


def serve() -> None:
    create_database_if_missing()
    app = create_app()
    with app.app_context():
        flask_migrate.upgrade()
        seed_directory()
        create_test_login()

    server = WSGIServer(("127.0.0.1", PORT), app, log=None)
    try:
        server.start()
    except OSError as error:
        sys.exit(f"Cannot listen on port {PORT} (set PORT to change it): {error.strerror}")
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.stop, timeout=0)
    print(f"Server: http://localhost:{PORT} (test login: {TEST_EMAIL} / {TEST_PASSWORD})")
    sys.stdout.flush()
    server.serve_forever()


def create_database_if_missing() -> None:
    engine = create_engine(
        DATABASE_URL.set(database="postgres"),
        connect_args={"connect_timeout": 5},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    name = DATABASE_URL.database
    if not name:
        sys.exit("DATABASE_URL must name a database, as in postgresql://localhost/milepost")
    try:
        with engine.connect() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if not connection.scalar(query, {"name": name}):
                quoted_name = engine.dialect.identifier_preparer.quote(name)
                connection.exec_driver_sql(
                    f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
                )
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {DATABASE_URL.set(drivername='postgresql')}. "
            f"Start it, or set DATABASE_URL to its address. ({cause})"
        )


def seed_directory() -> None:
    sample_path = os.environ.get("SAMPLE_DIRECTORY_PATH")
    try:
        import_starter_index(Path(sample_path) if sample_path else None)
    except (DirectoryFileError, OSError) as error:
        sys.exit(f"Cannot import SAMPLE_DIRECTORY_PATH: {error}")


def create_test_login() -> None:
    # The account exists from the second start on.
    with suppress(ApiError):
        accounts.sign_up(TEST_EMAIL, TEST_PASSWORD)
