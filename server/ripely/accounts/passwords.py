import logging
import unicodedata

from passlib.context import CryptContext

# passlib warns once that it cannot read the version of bcrypt 4, which it does not need.
logging.getLogger("passlib").setLevel(logging.ERROR)

# Plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Make the encodings that different keyboards produce for one character equal."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. Without a hash this takes as long and returns False."""
    return password_context.verify(normalize_password(password), password_hash)
