from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.error_codes import ErrorCode
from common.errors import ApiError

CODES_BY_STATUS: dict[int, ErrorCode] = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    status.HTTP_403_FORBIDDEN: ErrorCode.PERMISSION_DENIED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    status.HTTP_406_NOT_ACCEPTABLE: ErrorCode.NOT_ACCEPTABLE,
    status.HTTP_415_UNSUPPORTED_MEDIA_TYPE: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    status.HTTP_429_TOO_MANY_REQUESTS: ErrorCode.THROTTLED,
}


def create_body_size_error(max_size: int) -> ApiError:
    return ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE,
        f"The request body exceeds the limit of {max_size} bytes.",
        status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
    )


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Give every refusal the body `{code, field, message}`. Other exceptions propagate."""
    if isinstance(exception, ValidationError):
        exception = ApiError.from_validation_error(exception)
    elif isinstance(exception, RequestDataTooBig):
        exception = create_body_size_error(settings.DATA_UPLOAD_MAX_MEMORY_SIZE)

    if isinstance(exception, ApiError):
        return Response(exception.to_body(), status=exception.status_code)

    # DRF's handler sets the WWW-Authenticate and Retry-After headers.
    response = exception_handler(exception, context)
    if response is not None:
        code = CODES_BY_STATUS.get(response.status_code, ErrorCode.BAD_REQUEST)
        response.data = ApiError(code, str(response.data["detail"])).to_body()
    return response
