"""Codes that people read and type, in Crockford's base 32, which has no look-alike characters."""

import secrets

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10
LOOK_ALIKE_TABLE = str.maketrans("OIİL", "0111")


def encode_code(random_bytes: bytes) -> str:
    """Return 50 bits of `random_bytes` as a code such as 7K2MQ-X94TB."""
    code = "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in random_bytes[:CODE_LENGTH])
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"


def generate_code() -> str:
    return encode_code(secrets.token_bytes(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Ignore case, spaces and punctuation, and read a look-alike letter as its digit."""
    return "".join(filter(str.isalnum, text.upper().translate(LOOK_ALIKE_TABLE)))
