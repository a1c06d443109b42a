"""The server application with development stand-ins for Redis, Celery workers and SMTP."""

import os

from flask import Flask
from flask_cors import CORS

import milepost.app
from dev.server import inspection
from milepost.config import DEFAULT_RATE_LIMITS, parse_database_url

PORT = int(os.environ.get("PORT") or 8000)
DATABASE_URL = parse_database_url(
    os.environ.get("DATABASE_URL") or "postgresql://localhost/milepost_development"
)
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"

DEVELOPMENT_CONFIG = {
    **dict.fromkeys(DEFAULT_RATE_LIMITS, "10000/minute"),
    "CELERY": {"task_always_eager": True},
    "DATA_SECRET_KEY": "development-only-data-secret-key",
    "JWT_SECRET_KEY": "development-only-token-secret-key",
    "MAIL_DEFAULT_SENDER": "Milepost <milepost@example.com>",
    "MAIL_SUPPRESS_SEND": True,
    "PUBLIC_URL": f"http://localhost:{PORT}",
    "RATELIMIT_STORAGE_URI": "memory://",
    "SQLALCHEMY_DATABASE_URI": DATABASE_URL,
}


def create_app() -> Flask:
    app = milepost.app.create_app(DEVELOPMENT_CONFIG)
    app.register_blueprint(inspection.blueprint)
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], max_age=3600)
    return app
