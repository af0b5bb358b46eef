import re

PHONE_PATTERN = re.compile(r"(?:\+91|91|0)?([0-9]{10})")


def normalize_phone(text: str) -> str | None:
    """Return the 10 digits of `text`, "" if it is blank, or None if it is not a phone number."""
    compact_text = re.sub(r"[\s-]", "", text)
    if not compact_text:
        return ""
    match = PHONE_PATTERN.fullmatch(compact_text)
    return match.group(1) if match else None
