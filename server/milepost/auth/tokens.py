"""Bearer tokens: JWTs that are valid for as long as their auth_tokens row exists."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache, wraps
from typing import Any
from uuid import UUID, uuid4

from flask import current_app, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError
from sqlalchemy import ColumnElement, delete, exists, select

from milepost.auth.models import AuthToken
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db, jwt

RECENT_SIGN_IN_PERIOD = timedelta(minutes=15)
MAX_TOKENS_PER_USER = 100


@dataclass(frozen=True)
class Claims:
    """The content of a validly signed token, which may have been revoked."""

    user_id: UUID
    token_id: UUID
    fresh_until: float

    @property
    def is_recent_sign_in(self) -> bool:
        return time.time() < self.fresh_until


@jwt.encode_key_loader
@jwt.decode_key_loader
def _load_signing_key(*args: object) -> Key:
    # PyJWT deprecates the plain string that Flask-JWT-Extended passes by default.
    return Key.load(current_app.config["JWT_SECRET_KEY"], "HS256")


def create_token(user_id: UUID) -> UUID:
    token_id = uuid4()
    db.session.add(AuthToken(id=token_id, user_id=user_id))
    return token_id


def revoke_tokens(*conditions: ColumnElement[bool]) -> list[UUID]:
    return list(db.session.scalars(delete(AuthToken).where(*conditions).returning(AuthToken.id)))


def revoke_excess_tokens(user_id: UUID) -> list[UUID]:
    """Revoke the user's oldest tokens, so that one more stays within MAX_TOKENS_PER_USER."""
    return revoke_tokens(
        AuthToken.id.in_(
            select(AuthToken.id)
            .where(AuthToken.user_id == user_id)
            .order_by(AuthToken.created_at.desc())
            .offset(MAX_TOKENS_PER_USER - 1)
        )
    )


def encode_token(user_id: UUID, token_id: UUID) -> str:
    token: str = create_access_token(
        str(user_id), fresh=RECENT_SIGN_IN_PERIOD, additional_claims={"jti": str(token_id)}
    )
    return token


# Claims never change or expire, and revocation is checked separately, so caching them is safe.
@lru_cache(maxsize=10_000)
def decode_claims(token: str) -> Claims:
    try:
        payload = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    return Claims(UUID(payload["sub"]), UUID(payload["jti"]), payload["fresh"])


def read_request_claims() -> Claims:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return decode_claims(token)


def reject_revoked_token(claims: Claims) -> None:
    if not db.session.scalar(select(exists().where(AuthToken.id == claims.token_id))):
        raise ApiError(ErrorCode.INVALID_TOKEN)


def token_required(view: Callable[..., Any]) -> Callable[..., Any]:
    """Answer 401 unless the bearer token is valid, and pass its Claims as the first argument."""

    @wraps(view)
    def authenticate(*args: Any, **kwargs: Any) -> Any:
        claims = read_request_claims()
        reject_revoked_token(claims)
        return view(claims, *args, **kwargs)

    return authenticate


def signed_token_required(view: Callable[..., Any]) -> Callable[..., Any]:
    """Like token_required, for a view that checks revocation in its own SQL statement."""

    @wraps(view)
    def authenticate(*args: Any, **kwargs: Any) -> Any:
        return view(read_request_claims(), *args, **kwargs)

    return authenticate
