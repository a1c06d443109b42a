"""Keys and keyed hashes, all derived from DATA_SECRET_KEY."""

import hmac
from uuid import UUID

from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from flask import current_app


def derive_key(purpose: bytes, *, length: int = 32) -> bytes:
    """Derive a key that is independent of the key for any other `purpose`."""
    secret = current_app.config["DATA_SECRET_KEY"]
    return HKDF(SHA256(), length, salt=None, info=purpose).derive(secret.encode())


def hash_email(email: str) -> bytes:
    return hmac.digest(derive_key(b"email"), email.encode(), "sha256")


def hash_sign_in_code(email: str, code: str) -> bytes:
    return hmac.digest(derive_key(b"sign-in code"), f"{email}\n{code}".encode(), "sha256")


def derive_user_key(user_id: UUID) -> bytes:
    return hmac.digest(derive_key(b"user key"), user_id.bytes, "sha256")
