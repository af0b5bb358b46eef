import gzip
import json

import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token_and_no_database(client, method):
    assert client.generic(method, "/health").status_code == 204


def test_replies_are_compressed(admin_client, consultant):
    response = admin_client.get("/team", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.content))["members"]) == 2


@pytest.mark.parametrize("path", ["/health", "/clinic", "/sync/changes", "/team"])
def test_replies_stay_out_of_http_caches(admin_client, path):
    assert admin_client.get(path).headers["Cache-Control"] == "no-store"
