"""Account operations. Each public function writes in one transaction, and commits it.

To avoid deadlocks, every transaction locks the users row before any other row.
"""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from milepost.auth import codes, tokens
from milepost.auth.models import AuthToken, User
from milepost.auth.passwords import hash_password, verify_password
from milepost.auth.tokens import Claims
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db
from milepost.keys import derive_user_key, hash_email
from milepost.sync.live_updates import disconnect_devices
from milepost.sync.models import SyncAccount


@dataclass(frozen=True)
class Session:
    token: str
    user_id: UUID
    is_email_confirmed: bool


def sign_up(email: str, password: str) -> Session:
    user = _create_user(email, password_hash=hash_password(password))
    return _commit_new_session(user)


def log_in(email: str, password: str) -> Session:
    has_email = User.email_hash == hash_email(email)
    password_hash = db.session.scalar(select(User.password_hash).where(has_email))
    # Returns the connection to the pool, so that a burst of slow hashes cannot block sync.
    db.session.rollback()
    if not verify_password(password_hash, password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)

    # Matches no row if the password was changed, or the account deleted, during the hash.
    user = db.session.scalar(
        select(User).where(has_email, User.password_hash == password_hash).with_for_update()
    )
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return _commit_new_session(user)


def sign_in_with_code(
    email: str,
    code: str,
    *,
    claims: Claims | None,
    password: str | None = None,
    reset_account: bool = False,
) -> Session:
    """Confirm `email` and sign in, creating the account if there is none."""
    user = db.session.scalar(
        select(User).where(User.email_hash == hash_email(email)).with_for_update()
    )
    codes.consume_code(email, code)

    if user and claims and claims.user_id == user.id:
        user.is_email_confirmed = True
        return _commit_session(user, claims.token_id)

    revoked_token_ids = []
    if user is None:
        user = _create_user(email)
    elif not user.is_email_confirmed and reset_account:
        revoked_token_ids = _delete_user(user)
        user = _create_user(email)
    elif not user.is_email_confirmed:
        _require_registrant_password(user, password)

    user.is_email_confirmed = True
    session = _commit_new_session(user)
    disconnect_devices(revoked_token_ids)
    return session


def log_out(claims: Claims) -> None:
    revoked_token_ids = tokens.revoke_tokens(AuthToken.id == claims.token_id)
    db.session.commit()
    disconnect_devices(revoked_token_ids)


def get_user(claims: Claims) -> User:
    user = db.session.get(User, claims.user_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return user


def change_password(claims: Claims, password: str) -> None:
    if not claims.is_recent_sign_in:
        raise ApiError(ErrorCode.RECENT_SIGN_IN_REQUIRED)
    user = _lock_user(claims)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    user.password_hash = hash_password(password)
    revoked_token_ids = tokens.revoke_tokens(
        AuthToken.user_id == user.id, AuthToken.id != claims.token_id
    )
    db.session.commit()
    disconnect_devices(revoked_token_ids)


def delete_account(claims: Claims) -> None:
    """Succeeds when the account is already deleted, so that a lost response can be retried."""
    user = _lock_user(claims)
    if user is None:
        return
    revoked_token_ids = _delete_user(user)
    db.session.commit()
    disconnect_devices(revoked_token_ids)


def _lock_user(claims: Claims) -> User | None:
    """Lock the token's user, if it exists, and check that the token is valid under the lock."""
    user = db.session.get(User, claims.user_id, with_for_update=True)
    if user is not None:
        tokens.reject_revoked_token(claims)
    return user


def _require_registrant_password(user: User, password: str | None) -> None:
    """The owner of an unconfirmed address may not be the person who registered it."""
    if password is None:
        raise ApiError(ErrorCode.ACCOUNT_UNCONFIRMED)
    if not verify_password(user.password_hash, password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)


def _create_user(email: str, *, password_hash: str | None = None) -> User:
    user = db.session.scalar(
        insert(User)
        .values(
            id=uuid4(),
            email_hash=hash_email(email),
            password_hash=password_hash,
            is_email_confirmed=False,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    db.session.add(SyncAccount(user_key=derive_user_key(user.id)))
    return user


def _delete_user(user: User) -> list[UUID]:
    """Delete every row of `user`, and return the ids of the revoked tokens."""
    revoked_token_ids = tokens.revoke_tokens(AuthToken.user_id == user.id)
    codes.delete_code(user.email_hash)
    # Waits for uploads that hold the row's lock, then cascades to their rows.
    db.session.execute(delete(SyncAccount).where(SyncAccount.user_key == derive_user_key(user.id)))
    db.session.execute(delete(User).where(User.id == user.id))
    return revoked_token_ids


def _commit_new_session(user: User) -> Session:
    revoked_token_ids = tokens.revoke_excess_tokens(user.id)
    session = _commit_session(user, tokens.create_token(user.id))
    disconnect_devices(revoked_token_ids)
    return session


def _commit_session(user: User, token_id: UUID) -> Session:
    session = Session(tokens.encode_token(user.id, token_id), user.id, user.is_email_confirmed)
    db.session.commit()
    return session
