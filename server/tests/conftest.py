import flask_migrate
import pytest
from argon2 import PasswordHasher, profiles

from milepost.app import create_app
from milepost.auth import passwords
from milepost.config import DEFAULT_RATE_LIMITS
from milepost.extensions import db, limiter, mail
from tests.support.database import create_temporary_database
from tests.support.device import Device

TEST_CONFIG = {
    **dict.fromkeys(DEFAULT_RATE_LIMITS, "10000/second"),
    "CELERY": {"task_always_eager": True},
    "DATA_SECRET_KEY": "test-data-secret-key-of-32-characters",
    "JWT_SECRET_KEY": "test-jwt-secret-key-of-32-characters",
    "MAIL_DEFAULT_SENDER": "milepost@example.com",
    "MAIL_SUPPRESS_SEND": True,
    "PUBLIC_URL": "https://milepost.example",
    "RATELIMIT_STORAGE_URI": "memory://",
}


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_app(database_url):
    app = create_app({**TEST_CONFIG, "SQLALCHEMY_DATABASE_URI": database_url})
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The application, with empty tables and rate limit counters."""
    yield migrated_app
    limiter.reset()
    with migrated_app.app_context(), db.engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def device(app):
    return Device.sign_up(app)


@pytest.fixture
def mailbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture(autouse=True)
def use_cheap_password_hashes(monkeypatch):
    monkeypatch.setattr(passwords, "_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
