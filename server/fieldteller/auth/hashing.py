"""Argon2 hashes for passwords and PINs, and SHA-256 hashes for random tokens."""

from hashlib import sha256
from threading import BoundedSemaphore

from passlib.context import CryptContext

MAX_CONCURRENT_HASH_COUNT = 2

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
_crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# Bounds the memory and CPU that a burst of sign-ins can take from postings.
_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASH_COUNT)


def hash_secret(secret: str) -> str:
    with _hash_semaphore:
        return str(_crypt_context.hash(secret))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Take the same time when `secret_hash` is None, so that timing reveals no account."""
    with _hash_semaphore:
        return bool(_crypt_context.verify(secret, secret_hash))


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
