import pytest

from outbox.runner import run_due_jobs
from tests.support.smtp import extract_code


@pytest.fixture
def receive_code(mailoutbox):
    """Return a function that runs the outbox and returns the code of the latest mail."""

    def receive():
        run_due_jobs()
        return extract_code(mailoutbox[-1].body)

    return receive
