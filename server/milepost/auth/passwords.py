"""Argon2id hashing. It runs in a native thread, so that it does not block other greenlets."""

import secrets
from functools import cache

import gevent
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return gevent.get_hub().threadpool.apply(_hasher.hash, (password,))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time whether or not there is a `password_hash`."""
    compared_hash = password_hash or _get_decoy_hash()
    return gevent.get_hub().threadpool.apply(_matches_hash, (compared_hash, password))


def _matches_hash(password_hash: str, password: str) -> bool:
    try:
        return _hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_decoy_hash() -> str:
    return hash_password(secrets.token_hex())
