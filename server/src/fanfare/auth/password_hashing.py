import asyncio
import hashlib
import hmac
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from functools import partial

# N, r and p. Each hash stores its own, so that they can be raised later.
SCRYPT_PARAMETERS = "16384$8$5"
SALT_BYTES = 16

# One thread keeps scrypt off the event loop and limits it to one core per process.
EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="scrypt")


async def hash_password(password: str) -> str:
    """Return `scrypt$N$r$p$salt$key`."""
    return await derive_hash(
        password, f"scrypt${SCRYPT_PARAMETERS}${secrets.token_hex(SALT_BYTES)}"
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so the response time does not reveal an account.
        await hash_password(password)
        return False
    prefix, _, _ = password_hash.rpartition("$")
    return hmac.compare_digest(password_hash, await derive_hash(password, prefix))


async def derive_hash(password: str, prefix: str) -> str:
    _, cost, block_size, parallelism, salt = prefix.split("$")
    derive_key = partial(
        hashlib.scrypt,
        unicodedata.normalize("NFKC", password).encode(),
        salt=bytes.fromhex(salt),
        n=int(cost),
        r=int(block_size),
        p=int(parallelism),
    )
    key = await asyncio.get_running_loop().run_in_executor(EXECUTOR, derive_key)
    return f"{prefix}${key.hex()}"
