"""bcrypt is slow by design: call these in a worker thread, outside any transaction."""

import bcrypt


def hash_password(password: str, *, rounds: int) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str | None, *, rounds: int) -> bool:
    """Take equally long without a `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        hash_password(password, rounds=rounds)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
