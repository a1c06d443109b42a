from functools import lru_cache
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESSIV
from cryptography.hazmat.primitives.padding import PKCS7

from milepost.keys import derive_key, derive_user_key

URL_BLOCK_BITS = 128 * 8


class RecordCipher:
    """Encrypts one user's keys and feed URLs with AES-SIV.

    AES-SIV is authenticated and deterministic, so an encrypted key still works as a primary key.
    The encryption key differs per user, so two users' rows for one episode look unrelated.
    """

    def __init__(self, user_key: bytes) -> None:
        self.user_key = user_key
        self._cipher = AESSIV(derive_key(b"records " + user_key, length=64))

    def encrypt_key(self, hex_key: str) -> bytes:
        return self._cipher.encrypt(bytes.fromhex(hex_key), None)

    def decrypt_key(self, encrypted_key: bytes) -> str:
        return self._cipher.decrypt(encrypted_key, None).hex()

    def encrypt_feed_url(self, feed_url: str, feed_key: str) -> bytes:
        # Padding to a multiple of the block keeps the length from identifying the show.
        padder = PKCS7(URL_BLOCK_BITS).padder()
        padded_url = padder.update(feed_url.encode()) + padder.finalize()
        return self._cipher.encrypt(padded_url, [feed_key.encode()])

    def decrypt_feed_url(self, encrypted_url: bytes, feed_key: str) -> str:
        unpadder = PKCS7(URL_BLOCK_BITS).unpadder()
        padded_url = self._cipher.decrypt(encrypted_url, [feed_key.encode()])
        return (unpadder.update(padded_url) + unpadder.finalize()).decode()


@lru_cache(maxsize=4096)
def get_record_cipher(user_id: UUID) -> RecordCipher:
    return RecordCipher(derive_user_key(user_id))
