"""Operations on the untrusted JSON of an op."""

import math
from uuid import UUID

from common.records import JsonObject
from common.text import sanitize_text


def merge_payload(record: JsonObject, payload: JsonObject) -> JsonObject:
    """Complete `payload` from the stored `record`, so that an older app blanks no newer field."""
    merged = {**record, **payload}
    if isinstance(payload.get("lines"), list) and "lines" in record:
        merged["lines"] = [_complete_line(line, record["lines"]) for line in payload["lines"]]
    return merged


def exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)


def sanitize_json(value: object) -> object:
    """Return a copy of `value` that PostgreSQL can store and the API can send back."""
    if isinstance(value, dict):
        return {sanitize_text(key): sanitize_json(child) for key, child in value.items()}
    if isinstance(value, list):
        return [sanitize_json(child) for child in value]
    if isinstance(value, str):
        return sanitize_text(value)
    if isinstance(value, float) and not math.isfinite(value):
        return str(value)
    return value


def parse_uuid(value: object) -> UUID | None:
    try:
        return UUID(value) if isinstance(value, str) else None
    except ValueError:
        return None


def _complete_line(line: object, stored_lines: list[JsonObject]) -> object:
    """Only an unedited line keeps its omitted fields: an old basis must not meet a new dose."""
    if isinstance(line, dict) and "id" in line:
        for stored_line in stored_lines:
            if stored_line["id"] == line["id"] and {**stored_line, **line} == stored_line:
                return stored_line
    return line
