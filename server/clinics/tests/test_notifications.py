import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer

from clinics.locking import lock_clinic


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("failure", [ConnectionError, wait_forever])
def test_a_failing_channel_layer_does_not_fail_the_write(
    clinic, failure, settings, monkeypatch, django_capture_on_commit_callbacks
):
    settings.REDIS_TIMEOUT_SECONDS = 0.01
    group_send = AsyncMock(side_effect=failure)
    monkeypatch.setattr(get_channel_layer(), "group_send", group_send)

    with django_capture_on_commit_callbacks(execute=True), lock_clinic(clinic.id) as lock:
        version = lock.allocate_version()

    clinic.refresh_from_db()
    group_send.assert_called_once()
    assert clinic.change_version == version


def test_a_transaction_without_changes_notifies_nobody(clinic, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks, lock_clinic(clinic.id):
        pass

    assert callbacks == []
