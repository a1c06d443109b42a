"""One-time sign-in codes. The caller commits, except where a function says otherwise."""

import hmac
import secrets
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from milepost.auth.models import SignInCode
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db
from milepost.keys import hash_email, hash_sign_in_code

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPTS = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def store_code(email: str, code: str) -> None:
    """Replace any earlier code of `email`, and its count of failed attempts."""
    values = {
        "code_hash": hash_sign_in_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=hash_email(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


def consume_code(email: str, code: str) -> None:
    """Delete the matching code, or commit a failed attempt and raise INVALID_CODE.

    If the caller rolls back, the code stays valid.
    """
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email_hash == hash_email(email),
            SignInCode.expires_at > func.now(),
            SignInCode.failed_attempt_count < MAX_ATTEMPTS,
        )
        .with_for_update()
    )
    if stored_code is None:
        raise ApiError(ErrorCode.INVALID_CODE)
    if not hmac.compare_digest(stored_code.code_hash, hash_sign_in_code(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE)
    delete_code(stored_code.email_hash)


def delete_code(email_hash: bytes) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))


@shared_task
def purge_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    db.session.commit()
