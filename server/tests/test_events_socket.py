import json

import pytest
from websockets import ConnectionClosed, InvalidStatus

from accounts.models import Role
from accounts.sessions import start_session
from accounts.tests.factories import MemberFactory
from live import consumers
from tests.support.api import receive_event, wait_for_close_code


def create_access_token(member):
    return start_session(member).access_token


def update_member(api, admin, member, changes):
    path = f"/team/members/{member.id}"
    api.send("PATCH", path, changes, access_token=create_access_token(admin)).raise_for_status()


def end_sessions(api, admin, member):
    path = f"/team/members/{member.id}/sessions"
    api.send("DELETE", path, access_token=create_access_token(admin)).raise_for_status()


def test_a_write_sends_a_changes_event(asgi_api, admin, consultant):
    with asgi_api.subscribe(create_access_token(consultant)) as socket:
        update_member(asgi_api, admin, consultant, {"role": "admin"})

        assert receive_event(socket) == {"type": "changes"}


def test_a_write_in_another_clinic_sends_no_event(asgi_api, admin, consultant):
    other_admin = MemberFactory(role=Role.ADMIN)
    with asgi_api.subscribe(create_access_token(other_admin)) as socket:
        update_member(asgi_api, admin, consultant, {"role": "admin"})
        end_sessions(asgi_api, other_admin, other_admin)

        # Events arrive in order, so a leaked one would precede the close.
        with pytest.raises(ConnectionClosed):
            receive_event(socket)


@pytest.mark.parametrize(
    "message",
    ['{"accessToken": "wrong"}', '{"accessToken": null}', "{}", "[]", "not json", b"\x00"],
)
def test_a_first_message_without_a_valid_token_closes_the_socket(asgi_api, message):
    with asgi_api.open_socket() as socket:
        socket.send(message)

        assert wait_for_close_code(socket) == consumers.CLOSE_UNAUTHORIZED


def test_a_deactivated_member_cannot_subscribe(asgi_api):
    access_token = create_access_token(MemberFactory(active=False))
    with asgi_api.open_socket() as socket:
        socket.send(json.dumps({"accessToken": access_token}))

        assert wait_for_close_code(socket) == consumers.CLOSE_UNAUTHORIZED


def test_a_socket_that_sends_nothing_is_closed(asgi_api, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    with asgi_api.open_socket() as socket:
        assert wait_for_close_code(socket) == consumers.CLOSE_AUTHENTICATION_TIMEOUT


def test_deactivation_closes_the_socket(asgi_api, admin, consultant):
    with asgi_api.subscribe(create_access_token(consultant)) as socket:
        update_member(asgi_api, admin, consultant, {"active": False})

        assert wait_for_close_code(socket) == consumers.CLOSE_UNAUTHORIZED


def test_logout_closes_the_socket(asgi_api, consultant):
    tokens = start_session(consultant)
    with asgi_api.subscribe(tokens.access_token) as socket:
        asgi_api.send("POST", "/auth/logout", {"refreshToken": tokens.refresh_token})

        assert wait_for_close_code(socket) == consumers.CLOSE_UNAUTHORIZED


def test_ending_a_colleagues_sessions_keeps_the_socket_open(asgi_api, admin, consultant):
    with asgi_api.subscribe(create_access_token(admin)) as socket:
        end_sessions(asgi_api, admin, consultant)
        update_member(asgi_api, admin, consultant, {"role": "admin"})

        assert receive_event(socket) == {"type": "changes"}


def test_the_periodic_check_closes_a_socket_that_missed_the_event(
    asgi_api, consultant, monkeypatch
):
    monkeypatch.setattr(consumers, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    with asgi_api.subscribe(create_access_token(consultant)) as socket:
        consultant.sessions.all().delete()

        assert wait_for_close_code(socket) == consumers.CLOSE_UNAUTHORIZED


def test_another_path_refuses_the_handshake(asgi_api):
    with pytest.raises(InvalidStatus, match="403"), asgi_api.open_socket("/other"):
        pass
