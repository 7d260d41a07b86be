import hmac

from featherline.core.resources import get_settings


def compute_keyed_hash(*parts: str) -> str:
    """HMAC-SHA256 under `SECRET_KEY`. An unkeyed hash of a 6-digit code could be reversed from a database dump."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256").hex()
