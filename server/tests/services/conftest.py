from collections import defaultdict
from email import message_from_bytes
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

from tests.support.device import extract_code
from tests.support.processes import (
    Gunicorn,
    Redis,
    build_environment,
    find_free_port,
    migrate_database,
    start_private_postgres,
)
from tests.support.remote_device import TIMEOUT_SECONDS, RemoteDevice, build_email


class SmtpHandler:
    def __init__(self):
        self.messages = defaultdict(Queue)
        self.addresses_to_defer_once = set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.addresses_to_defer_once:
            self.addresses_to_defer_once.remove(address)
            return f"451 Mailbox {address} is busy"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages[envelope.rcpt_tos[0]].put(message_from_bytes(envelope.content))
        return "250 OK"

    def wait_for_code(self, address):
        return extract_code(self.messages[address].get(timeout=TIMEOUT_SECONDS)["Subject"])


@pytest.fixture(scope="module")
def smtp():
    controller = Controller(SmtpHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def postgres():
    with start_private_postgres() as process:
        yield process


@pytest.fixture(scope="module")
def redis():
    with Redis() as process:
        yield process


@pytest.fixture(scope="module")
def environment(postgres, redis, smtp):
    settings = build_environment(
        database_url=postgres.url, redis_url=redis.url, smtp_port=smtp.port
    )
    migrate_database(settings)
    return settings


@pytest.fixture(scope="module")
def servers(environment):
    with Gunicorn(environment) as first, Gunicorn(environment) as second:
        yield first, second


@pytest.fixture
def devices(servers):
    """Two devices of one new account, each on its own server."""
    email = build_email()
    return RemoteDevice.sign_up(servers[0].url, email), RemoteDevice.log_in(servers[1].url, email)
