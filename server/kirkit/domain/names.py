import re

# Staff also type titles, initials and phone numbers into the name field.
FIRST_NAME_PATTERN = re.compile(r"[^\W\d_]+(['’-][^\W\d_]+)*")


def get_first_name(name: str) -> str:
    """Return the first word of letters, but never the last of several words, which is the surname."""
    words = name.split()
    return next((word for word in words[:-1] or words if FIRST_NAME_PATTERN.fullmatch(word)), "")
