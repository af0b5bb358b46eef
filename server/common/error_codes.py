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

    # Sync
    TOO_MANY_OPS = "too_many_ops"
    INVALID_CURSOR = "invalid_cursor"
    CURSOR_EXPIRED = "cursor_expired"
    UNKNOWN_ENTITY = "unknown_entity"
    OP_NOT_SUPPORTED = "op_not_supported"
    ID_CONFLICT = "id_conflict"
    PARENT_MISSING = "parent_missing"
    IMMUTABLE_FIELD = "immutable_field"
    TEXT_TOO_LONG = "text_too_long"
    TOO_MANY_LINES = "too_many_lines"
    INVALID_DATE_RANGE = "invalid_date_range"

    # Farmers
    INVALID_PHONE = "invalid_phone"
    FARMER_DELETED = "farmer_deleted"
    FARMER_NOT_SHARED = "farmer_not_shared"
    FARMER_MISMATCH = "farmer_mismatch"
    FARMER_HAS_BILLS = "farmer_has_bills"
    FARMER_CHANGED = "farmer_changed"

    # Billing
    AMOUNT_TOO_LARGE = "amount_too_large"
    BILL_HAS_NO_LINES = "bill_has_no_lines"
    DISCOUNT_PERCENT_OUT_OF_RANGE = "discount_percent_out_of_range"
    DISCOUNT_EXCEEDS_SUBTOTAL = "discount_exceeds_subtotal"
    BILL_PAID = "bill_paid"
    BILL_CANCELLED = "bill_cancelled"
    BILL_HAS_PAYMENTS = "bill_has_payments"
    BILL_FARMER_LOCKED = "bill_farmer_locked"
    BILL_NUMBER_TOO_LONG = "bill_number_too_long"
    TOTAL_BELOW_PAID = "total_below_paid"
    PAYMENT_NOT_POSITIVE = "payment_not_positive"
    PAYMENT_EXCEEDS_BALANCE = "payment_exceeds_balance"

    # Media
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    TOO_MANY_PHOTOS = "too_many_photos"
    STORAGE_UNAVAILABLE = "storage_unavailable"

    # Imports
    FILE_TOO_LARGE = "file_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    TOO_MANY_COLUMNS = "too_many_columns"
    FILE_NOT_UTF8 = "file_not_utf8"
    UNSUPPORTED_FILE = "unsupported_file"
    MALFORMED_CSV = "malformed_csv"
    FILE_EMPTY = "file_empty"
    IMPORT_HAS_PROBLEMS = "import_has_problems"
