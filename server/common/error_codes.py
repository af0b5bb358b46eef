from enum import StrEnum


class ErrorCode(StrEnum):
    """The `code` of an error body. The app selects its translated text by this value."""

    # Any request
    BAD_REQUEST = "bad_request"
    INVALID_FIELD = "invalid_field"
    NOT_AUTHENTICATED = "not_authenticated"
    PERMISSION_DENIED = "permission_denied"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"

    # Accounts and team
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    WEAK_PASSWORD = "weak_password"  # noqa: S105
    WRONG_PASSWORD = "wrong_password"  # noqa: S105
    EMAIL_TAKEN = "email_taken"
    LAST_ADMIN = "last_admin"
