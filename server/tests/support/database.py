import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, func, select, text

from milepost.config import parse_database_url
from milepost.extensions import db

DEFAULT_DATABASE_URL = "postgresql://localhost/milepost_development"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server that DATABASE_URL names, then drop it."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    name = f"milepost_test_{uuid4().hex}"
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
    try:
        yield server_url.set(database=name)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def format_libpq_url(url):
    """Format a SQLAlchemy URL for DATABASE_URL and for PostgreSQL's own tools."""
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def count_rows(app):
    """Return the row count of every table that has rows, by table name."""
    with app.app_context():
        row_counts = {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in db.metadata.tables.items()
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}
