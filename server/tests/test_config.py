import pytest

from milepost.config import REQUIRED_SETTINGS, ConfigError, load_config

ENVIRONMENT = {
    "DATABASE_URL": "postgres://localhost/milepost",
    "DATA_SECRET_KEY": "d" * 32,
    "JWT_SECRET_KEY": "j" * 32,
    "MAIL_DEFAULT_SENDER": "milepost@example.com",
    "MAIL_SERVER": "localhost",
    "PUBLIC_URL": "https://milepost.example/",
    "REDIS_URL": "redis://localhost",
}


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_stops_start_up_naming_it(name):
    with pytest.raises(ConfigError, match=f"Missing required settings: {name}$"):
        load_config({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost"),
        ("DATABASE_URL", "sqlite:///milepost.db"),
        ("DATA_SECRET_KEY", "short"),
        ("JWT_SECRET_KEY", "short"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_SECURITY", "yes"),
        ("PUBLIC_URL", "http://milepost.example"),
        ("REDIS_URL", "localhost:6379"),
        ("SEARCH_RATE_LIMIT", "often"),
    ],
)
def test_invalid_setting_stops_start_up_naming_it(name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**ENVIRONMENT, name: value})


def test_postgres_scheme_selects_psycopg_driver():
    assert load_config(ENVIRONMENT)["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"


def test_mail_uses_starttls_by_default():
    assert load_config(ENVIRONMENT)["MAIL_USE_TLS"] is True
