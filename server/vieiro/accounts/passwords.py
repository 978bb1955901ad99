from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"], bcrypt__truncate_error=True)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without password_hash, so the timing does not reveal unknown addresses."""
    return PASSWORD_CONTEXT.verify(password, password_hash)
