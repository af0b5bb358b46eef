from collections.abc import Iterator
from typing import TypedDict

from rest_framework import status
from rest_framework.exceptions import ErrorDetail, ValidationError
from rest_framework.settings import api_settings

from common.error_codes import ErrorCode
from common.text import sanitize_echo


class ErrorBody(TypedDict):
    code: str
    field: str | None
    message: str


class ApiError(Exception):
    """A refusal that the client receives as `{code, field, message}` with `status_code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        status_code: int = status.HTTP_400_BAD_REQUEST,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.status_code = status_code

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> "ApiError":
        """Convert the first message of `error`. `field` is a dotted path such as `lines.0.dose`.

        A message raised with an ErrorCode as its `code` keeps it; the others get `invalid_field`.
        """
        path, detail = next(_flatten_details(error.detail, []))
        code = detail.code if isinstance(detail.code, ErrorCode) else ErrorCode.INVALID_FIELD
        return cls(code, str(detail), field=".".join(path) or None)

    def to_body(self) -> ErrorBody:
        # DRF quotes the input in some of its messages.
        message = sanitize_echo(self.message)
        return {"code": self.code.value, "field": self.field, "message": message}


def _flatten_details(detail: object, path: list[str]) -> Iterator[tuple[list[str], ErrorDetail]]:
    if isinstance(detail, ErrorDetail):
        yield path, detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_details(child, [*path, str(key)] if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, ErrorDetail)
            yield from _flatten_details(child, path if is_message else [*path, str(index)])
