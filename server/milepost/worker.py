"""Entry point for `celery --app milepost.worker`."""

from milepost.app import create_app

celery = create_app().extensions["celery"]
