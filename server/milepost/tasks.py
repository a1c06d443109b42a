"""Celery, configured to run each task in the Flask application context."""

from typing import Any

from celery import Celery, Task
from flask import Flask

CODE_PURGE_INTERVAL_SECONDS = 15 * 60


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        beat_schedule={
            "purge-expired-codes": {
                "task": "milepost.auth.codes.purge_expired_codes",
                "schedule": CODE_PURGE_INTERVAL_SECONDS,
            }
        },
        task_acks_late=True,
        task_ignore_result=True,
        # A request fails at once, instead of waiting, while the broker is down.
        task_publish_retry=False,
        **app.config["CELERY"],
    )
    celery.set_default()
    app.extensions["celery"] = celery
