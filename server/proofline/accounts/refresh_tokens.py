"""Encryption of the providers' refresh tokens, with a key derived from SECRET_KEY."""

import hmac

from jose import JOSEError, jwe

from proofline.core.settings import Settings


def _derive_key(settings: Settings) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), b"refresh_token", "sha256")


def encrypt_refresh_token(settings: Settings, refresh_token: str) -> str:
    key = _derive_key(settings)
    return jwe.encrypt(refresh_token, key, algorithm="dir", encryption="A256GCM").decode()


def decrypt_refresh_token(settings: Settings, ciphertext: str) -> str | None:
    """Return None if SECRET_KEY has changed since the encryption."""
    try:
        plaintext = jwe.decrypt(ciphertext, _derive_key(settings))
    except JOSEError:
        return None
    return plaintext.decode() if plaintext else None
