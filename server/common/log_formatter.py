import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message.

    Database and SMTP errors quote row values and addresses in their messages.
    """

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        sections = []
        exception = exception_info[1]
        while exception is not None:
            stack = "".join(traceback.format_tb(exception.__traceback__))
            sections.append(f"{stack}{type(exception).__module__}.{type(exception).__name__}")
            exception = exception.__cause__
        return "\nCaused by:\n".join(sections)
