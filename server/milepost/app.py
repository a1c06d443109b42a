"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from milepost import health
from milepost.api import Api, JsonProvider
from milepost.auth import routes as auth_routes
from milepost.auth import sign_in_page
from milepost.config import DEFAULT_CONFIG, load_config
from milepost.database import init_database
from milepost.errors import register_error_handlers
from milepost.extensions import db, jwt, limiter, mail, migrate
from milepost.podcast_directory import routes as directory_routes
from milepost.podcast_directory.commands import directory_cli
from milepost.sync import routes as sync_routes
from milepost.sync.sockets import init_sockets
from milepost.tasks import init_celery

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config: Mapping[str, Any] | None = None) -> Flask:
    """Create the application from `config`, or from the environment when it is omitted."""
    app = Flask("milepost")
    app.json = JsonProvider(app)
    app.config.update(DEFAULT_CONFIG)
    app.config.update(load_config(os.environ) if config is None else config)

    _init_extensions(app)
    _register_routes(app)
    register_error_handlers(app)
    app.cli.add_command(directory_cli)
    _trust_proxies(app)
    return app


def _init_extensions(app: Flask) -> None:
    init_database(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_sockets(app)


def _register_routes(app: Flask) -> None:
    api = Api(app)
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    api.register_blueprint(health.blueprint)
    api.register_blueprint(auth_routes.blueprint)
    api.register_blueprint(sync_routes.blueprint)
    app.register_blueprint(sign_in_page.blueprint)
    api.register_blueprint(directory_routes.blueprint)


def _trust_proxies(app: Flask) -> None:
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
