"""Replaces pooled database connections that PostgreSQL has closed, such as by a restart."""

import select

from gevent.monkey import get_original
from psycopg import Connection
from sqlalchemy import Engine, event
from sqlalchemy.exc import DisconnectionError

# gevent's poll would switch greenlets even with a timeout of 0.
_create_poller = get_original("select", "poll")


def init_connection_check(engine: Engine) -> None:
    event.listen(engine, "checkout", _reject_closed_connection)


def _reject_closed_connection(connection: Connection, *args: object) -> None:
    """Unlike pool_pre_ping, needs no round trip: an idle socket is readable only when it closes."""
    poller = _create_poller()
    poller.register(connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the connection")
