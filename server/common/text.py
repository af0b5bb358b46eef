import re

# PostgreSQL stores neither NUL nor a lone surrogate, and UTF-8 cannot encode the latter.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
REPLACEMENT_CHARACTER = "\ufffd"
MAX_ECHOED_LENGTH = 300


def sanitize_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub(REPLACEMENT_CHARACTER, text)


def sanitize_echo(text: str) -> str:
    """Make `text`, which quotes a request's input, short and valid for a reply."""
    return sanitize_text(text[:MAX_ECHOED_LENGTH])
