import logging
import sys

from common.log_formatter import RedactingFormatter


def format_chained_exception(message):
    try:
        try:
            raise KeyError(message)
        except KeyError as cause:
            raise ValueError(message) from cause
    except ValueError:
        record = logging.makeLogRecord({"msg": "Request failed", "exc_info": sys.exc_info()})
    return RedactingFormatter().format(record)


def test_exception_messages_are_omitted():
    assert "9100012345" not in format_chained_exception("Failing row contains 9100012345")


def test_exception_types_and_stacks_are_kept():
    output = format_chained_exception("")

    assert "builtins.ValueError" in output
    assert "builtins.KeyError" in output
    assert "in format_chained_exception" in output
