"""Random codes that people read aloud and type."""

import hashlib
import re
import secrets

# Without 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def generate_code(*, group_count: int) -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(group_count)
    )


def normalize_code(typed_code: str) -> str:
    """Return the code as it was generated, whatever case and separators were typed."""
    characters = re.sub(r"[^0-9A-Z]", "", typed_code.upper())
    return "-".join(re.findall(f".{{1,{GROUP_LENGTH}}}", characters))


def hash_code(typed_code: str) -> str:
    return hashlib.sha256(normalize_code(typed_code).encode()).hexdigest()
