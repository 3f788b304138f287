import asyncio

import bcrypt

from kirkit.core.settings import Settings


async def hash_password(settings: Settings, password: str) -> str:
    password_hash = await asyncio.to_thread(bcrypt.hashpw, password.encode(), bcrypt.gensalt(settings.bcrypt_cost))
    return password_hash.decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
