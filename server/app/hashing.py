import hashlib


def hash_text(text: str) -> str:
    """Return the lowercase hexadecimal SHA-256 digest of `text`."""
    return hashlib.sha256(text.encode()).hexdigest()
