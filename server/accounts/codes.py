"""Generation and verification of the six-digit codes that invitations and resets are mailed."""

import secrets
from datetime import timedelta
from typing import TypeVar

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import OneTimeCode
from common.error_codes import ErrorCode
from common.errors import ApiError

INVITATION_LIFETIME = timedelta(days=7)
PASSWORD_RESET_LIFETIME = timedelta(minutes=30)
MAX_FAILED_ATTEMPTS = 5

CodeRecord = TypeVar("CodeRecord", bound=OneTimeCode)


def generate_code(record: OneTimeCode, lifetime: timedelta) -> str:
    """Replace the code of `record` and return it. Only its hash is stored."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    record.code_hash = _hash_code(record, code)
    record.expires_at = timezone.now() + lifetime
    record.save(update_fields=["code_hash", "expires_at"])
    return code


def verify_code(candidates: QuerySet[CodeRecord], code: str) -> CodeRecord:
    """Return the candidate that `code` matches, or count a failed attempt and raise.

    Call it outside a transaction, since a rollback would discard the count.
    """
    redeemable = candidates.exclude(code_hash="").filter(
        expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPTS
    )
    with transaction.atomic():
        # The row lock keeps parallel attempts within MAX_FAILED_ATTEMPTS.
        for record in redeemable.select_for_update(of=["self"]).order_by("id"):
            if constant_time_compare(record.code_hash, _hash_code(record, code)):
                return record
        redeemable.update(failed_attempt_count=F("failed_attempt_count") + 1)
    raise _create_invalid_code_error()


def consume_code(record: OneTimeCode) -> None:
    """Delete a verified `record`, or raise if a concurrent request has consumed or revoked it."""
    deleted_count, _ = record.delete()
    if deleted_count == 0:
        raise _create_invalid_code_error()


def _hash_code(record: OneTimeCode, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed in under a second.
    return salted_hmac(str(record.id), code, algorithm="sha256").hexdigest()


def _create_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or used.", field="code")
