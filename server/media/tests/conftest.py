import pytest


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


@pytest.fixture
def run_jobs(django_capture_on_commit_callbacks):
    """Return a context manager that runs the outbox jobs of its block when the block ends."""
    return lambda: django_capture_on_commit_callbacks(execute=True)
