import pytest

from tests.support.deployment import create_environment
from tests.support.processes import run_python

IMPORT_SETTINGS = ["-c", "import config.settings.production"]


def test_the_deployment_check_is_clean():
    arguments = ["manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = run_python(arguments, create_environment())

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "variable",
    [
        "SECRET_KEY",
        "ALLOWED_HOSTS",
        "DATABASE_URL",
        "REDIS_URL",
        "EMAIL_URL",
        "DEFAULT_FROM_EMAIL",
        "MEDIA_ROOT",
    ],
)
def test_a_missing_variable_is_named(variable):
    environment = create_environment()
    del environment[variable]

    result = run_python(IMPORT_SETTINGS, environment)

    assert f"Set the environment variables {variable}." in result.stderr


def test_postgresql_ends_an_abandoned_transaction(db):
    script = (
        "from django.db import connection; cursor = connection.cursor(); "
        "print(cursor.execute('SHOW idle_in_transaction_session_timeout').fetchone()[0])"
    )

    result = run_python(["manage.py", "shell", "--no-imports", "-c", script], create_environment())

    assert result.stdout == "2min\n", result.stderr


def test_a_short_secret_key_is_refused():
    result = run_python(IMPORT_SETTINGS, create_environment(SECRET_KEY="short"))

    assert "SECRET_KEY must have at least 50 characters." in result.stderr
