"""Schemathesis on openapi.yaml. FUZZ_SEED and FUZZ_EXAMPLE_COUNT select another or a longer run."""

import os

import requests
import schemathesis
import yaml
from django.conf import settings
from django.core.cache import cache
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]


def read_openapi_document():
    return yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())


def load_schema(document):
    generation = {
        "max-examples": EXAMPLE_COUNT,
        "database": "none",
        "with-security-parameters": False,
    }
    config = {"seed": SEED, "generation": generation, "suppress-health-check": ["all"]}
    return schemathesis.openapi.from_dict(document, config=schemathesis.Config.from_dict(config))


def call_and_check(case, api, access_token):
    """Send the case. Fail on a 5xx and on a reply that the schema does not describe."""
    # The throttles count in the cache, and would answer most cases with 429.
    cache.clear()
    with requests.Session() as session:
        session.trust_env = False
        return case.call_and_validate(
            base_url=f"http://{LOOPBACK}:{api.port}",
            session=session,
            headers={"Authorization": f"Bearer {access_token}"},
            checks=CHECKS,
            timeout=TIMEOUT_SECONDS,
        )
