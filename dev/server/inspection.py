"""Routes that let the preview's control panel and end-to-end tests see inside the server."""

from collections import deque
from uuid import UUID

from flask import Blueprint, Flask
from flask_mail import Message, email_dispatched
from sqlalchemy import func, select

from milepost.auth.models import AuthToken, User
from milepost.extensions import db
from milepost.keys import derive_user_key
from milepost.sync.models import SyncAccount, SyncPosition, SyncSubscription

blueprint = Blueprint("inspection", __name__, url_prefix="/dev")
mailbox: deque[dict[str, str]] = deque(maxlen=200)


@email_dispatched.connect
def store_message(app: Flask, message: Message) -> None:
    mailbox.appendleft(
        {"to": message.recipients[0], "subject": message.subject, "body": message.body}
    )


@blueprint.get("/mailbox")
def list_messages() -> list[dict[str, str]]:
    return list(mailbox)


@blueprint.get("/users/<uuid:user_id>/row-counts")
def count_user_rows(user_id: UUID) -> dict[str, int]:
    user_key = derive_user_key(user_id)
    conditions = {
        "users": User.id == user_id,
        "authTokens": AuthToken.user_id == user_id,
        "syncAccounts": SyncAccount.user_key == user_key,
        "subscriptions": SyncSubscription.user_key == user_key,
        "positions": SyncPosition.user_key == user_key,
    }
    return {
        name: db.session.scalar(select(func.count()).where(condition))
        for name, condition in conditions.items()
    }
