import hmac

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.settings import Settings
from kirkit.domain.codes import normalize_code


class InvalidCodeError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "The code is wrong, expired, revoked or already used", 400)


def calculate_keyed_hash(settings: Settings, purpose: str, text: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), f"{purpose}:{text}".encode(), "sha256")


def hash_code(settings: Settings, code: str) -> str:
    return calculate_keyed_hash(settings, "code", normalize_code(code)).hex()
