"""bcrypt is slow by design: await these outside any transaction."""

import bcrypt
from starlette.concurrency import run_in_threadpool

from ochava.core.runtime import Runtime


async def hash_password(runtime: Runtime, password: str) -> str:
    salt = bcrypt.gensalt(runtime.settings.bcrypt_rounds)
    return (await run_in_threadpool(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(runtime: Runtime, password: str, password_hash: str | None) -> bool:
    """Take equally long without a `password_hash`, so that timing reveals no account."""
    if password_hash is None:
        await hash_password(runtime, password)
        return False
    return await run_in_threadpool(bcrypt.checkpw, password.encode(), password_hash.encode())
