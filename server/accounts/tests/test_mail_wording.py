"""The mails direct the reader by the labels that the app shows."""

import json

import pytest
from django.conf import settings

from outbox.runner import run_due_jobs


@pytest.fixture(scope="module")
def labels():
    path = settings.BASE_DIR.parent / "src/i18n/locales/en/auth.json"
    return json.loads(path.read_text(encoding="utf-8"))


def test_the_invitation_names_the_link_on_the_sign_in_screen(admin_client, mailoutbox, labels):
    admin_client.post("/team/invitations", {"name": "Kiran Shinde", "email": "kiran@example.com"})
    run_due_jobs()

    assert f'"{labels["haveInvitation"]}"' in mailoutbox[0].body


def test_the_reset_mail_names_its_screen_and_link(anonymous_client, admin, mailoutbox, labels):
    anonymous_client.post("/auth/forgot", {"email": admin.email})
    run_due_jobs()

    assert f'"{labels["reset"]["title"]}"' in mailoutbox[0].body
    assert f'"{labels["forgotPassword"]}"' in mailoutbox[0].body
