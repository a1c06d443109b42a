"""The connection pools."""

import select

from flask import Flask
from gevent.monkey import get_original
from psycopg import Connection
from sqlalchemy import event
from sqlalchemy.exc import DisconnectionError

from milepost.extensions import db

# For reads of one statement. They skip BEGIN and ROLLBACK, and never queue behind blocked writes.
AUTOCOMMIT_BIND = "autocommit"

ENGINE_OPTIONS = {
    "connect_args": {"connect_timeout": 5},
    # Keeps search terms and keys out of logged exceptions.
    "hide_parameters": True,
    "max_overflow": 0,
    "pool_timeout": 5,
}

# gevent's poll would switch greenlets even with a timeout of 0.
_create_poller = get_original("select", "poll")


def init_database(app: Flask) -> None:
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {**ENGINE_OPTIONS, "pool_size": 10}
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND: {
            **ENGINE_OPTIONS,
            "isolation_level": "AUTOCOMMIT",
            "pool_size": 4,
            "url": app.config["SQLALCHEMY_DATABASE_URI"],
        }
    }
    db.init_app(app)
    with app.app_context():
        for engine in db.engines.values():
            event.listen(engine, "checkout", _reject_closed_connection)


def _reject_closed_connection(connection: Connection, *args: object) -> None:
    """Makes the pool replace a connection that PostgreSQL has closed, such as by a restart.

    Unlike pool_pre_ping, this needs no round trip: an idle socket is readable only when it closes.
    """
    poller = _create_poller()
    poller.register(connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the connection")
