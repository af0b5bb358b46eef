"""Pushes to production processes that are killed, or that lose PostgreSQL or Redis."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

import psycopg
import pytest
import requests
from django.core.management import call_command

from accounts.sessions import start_session
from billing.models import Payment
from sync.tests.payloads import build_bill, build_farmer, build_payment
from sync.tests.phone import build_op
from tests.support.postgresql import PrivateCluster, ProxiedDatabase, find_binary_directory
from tests.support.processes import wait_until

BLOCKED_SESSION_QUERY = """
    SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
"""


@pytest.fixture
def access_token(deployment, admin):
    return start_session(admin).access_token


@pytest.fixture(params=["private cluster", "proxy"])
def database(request, deployment, access_token, tmp_path):
    """Point the deployment at a database that can be stopped and that accepts `access_token`."""
    if request.param == "proxy":
        proxied_database = deployment.enter_context(ProxiedDatabase())
        deployment.environment["DATABASE_URL"] = proxied_database.url
        return proxied_database

    binary_directory = find_binary_directory()
    if binary_directory is None:
        pytest.skip("A private cluster needs PostgreSQL's initdb.")
    cluster = deployment.enter_context(PrivateCluster(binary_directory, tmp_path))
    cluster.initialize()
    cluster.start()
    deployment.environment["DATABASE_URL"] = cluster.url
    accounts_path = str(tmp_path / "accounts.json")
    call_command("dumpdata", "clinics", "accounts", output=accounts_path, verbosity=0)
    deployment.run_command("migrate")
    deployment.run_command("loaddata", accounts_path)
    return cluster


def build_batch():
    """Return the ops of a new farmer, their bill of 1000.00 and a payment of 500.00."""
    farmer_op = build_op("farmer", build_farmer())
    bill_op = build_op("bill", build_bill(farmer_op["entityId"]))
    return [farmer_op, bill_op, build_op("payment", build_payment(bill_op["entityId"]))]


def push_batch(api, access_token, ops):
    return api.send("POST", "/sync/ops", {"ops": ops}, access_token=access_token)


def list_bills(api, access_token):
    """Return the number and the paid amount of each stored bill."""
    changes = api.send("GET", "/sync/changes", access_token=access_token).json()["changes"]
    bills = [change["record"] for change in changes if change["entity"] == "bill"]
    return [(bill["number"], bill["paidAmount"]) for bill in bills]


@contextmanager
def block_push(deployment, api, access_token, ops):
    """Yield the future of a push that has numbered its bill and waits to insert its payment."""
    database_url = deployment.environment["DATABASE_URL"]
    with ThreadPoolExecutor() as executor, closing(psycopg.connect(database_url)) as connection:
        connection.execute(f"LOCK TABLE {Payment._meta.db_table} IN EXCLUSIVE MODE")
        push = executor.submit(push_batch, api, access_token, ops)
        wait_until(
            lambda: connection.execute(BLOCKED_SESSION_QUERY).fetchone(), "the push to block"
        )
        yield push


def test_an_acknowledged_batch_survives_a_killed_api(deployment, access_token):
    api = deployment.start_api()
    push_batch(api, access_token, build_batch()).raise_for_status()

    api.process.kill()

    assert list_bills(deployment.start_api(), access_token) == [("B-1", "500.00")]


def test_a_batch_cut_by_a_killed_api_is_applied_once_by_its_retry(deployment, access_token):
    api, ops = deployment.start_api(), build_batch()
    with block_push(deployment, api, access_token, ops) as push:
        api.process.kill()
        assert isinstance(push.exception(), requests.ConnectionError)

    new_api = deployment.start_api()
    push_batch(new_api, access_token, ops).raise_for_status()

    assert list_bills(new_api, access_token) == [("B-1", "500.00")]


def test_a_database_crash_loses_only_the_batch_that_it_fails(deployment, database, access_token):
    api, cut_ops = deployment.start_api(), build_batch()
    push_batch(api, access_token, build_batch()).raise_for_status()
    with block_push(deployment, api, access_token, cut_ops) as push:
        database.stop()
        assert (push.result().status_code, push.result().json()["code"]) == (500, "server_error")

    database.start()
    wait_until(lambda: push_batch(api, access_token, cut_ops).ok, "the retry to succeed")

    assert list_bills(api, access_token) == [("B-1", "500.00"), ("B-2", "500.00")]


@pytest.mark.parametrize("database", ["private cluster"], indirect=True)
def test_a_worker_sends_mail_after_a_database_crash(deployment, database, access_token):
    api = deployment.start_api()
    deployment.start_worker()

    def invite(email):
        body = {"name": "Kiran Shinde", "email": email}
        return api.send("POST", "/team/invitations", body, access_token=access_token)

    invite("before@example.com").raise_for_status()
    deployment.smtp.receive_code("before@example.com")
    database.stop()
    database.start()
    wait_until(lambda: invite("after@example.com").ok, "the invitation to succeed")

    assert len(deployment.smtp.receive_code("after@example.com")) == 6


def test_a_batch_is_stored_during_a_redis_outage(deployment, access_token):
    api = deployment.start_api()
    deployment.redis_proxy.start_outage()

    push_batch(api, access_token, build_batch()).raise_for_status()

    assert list_bills(api, access_token) == [("B-1", "500.00")]


def test_a_batch_is_stored_while_redis_hangs_past_the_default_timeout(deployment, access_token):
    del deployment.environment["REDIS_TIMEOUT_SECONDS"]
    api = deployment.start_api()
    deployment.redis_proxy.drops_data = True

    push_batch(api, access_token, build_batch()).raise_for_status()

    assert list_bills(api, access_token) == [("B-1", "500.00")]
