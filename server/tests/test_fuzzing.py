"""Generated requests, valid and invalid, get no 5xx and no reply outside openapi.yaml."""

from copy import deepcopy

import hypothesis
import pytest

from accounts.sessions import start_session
from sync.registry import HANDLERS
from sync.tests.payloads import create_id
from sync.tests.phone import build_op
from sync.tests.records import create_record_of_each_entity
from tests.support.fuzzing import (
    EXAMPLE_COUNT,
    SEED,
    call_and_check,
    load_schema,
    read_openapi_document,
)

DOCUMENT = read_openapi_document()
schema = load_schema(DOCUMENT)


@pytest.fixture
def access_token(asgi_api, admin):
    return start_session(admin).access_token


@pytest.fixture
def records(asgi_api, admin_phone, phone, colleague_phone):
    return create_record_of_each_entity(admin_phone, phone, colleague_phone)


@pytest.fixture
def path_ids(records, admin_phone, phone):
    """Return the id of a stored row for each path parameter."""
    body = {"name": "Kiran Shinde", "email": "kiran@example.com"}
    return {
        "invitation_id": admin_phone.client.post("/team/invitations", body).json()["id"],
        "key": phone.upload_photo(records["visit"]),
        "member_id": phone.member_id,
    }


@schema.parametrize()
def test_operation(case, asgi_api, access_token, path_ids):
    call_and_check(case, asgi_api, access_token)

    # A generated id names no row, so it ends at a 404.
    if case.path_parameters:
        case.path_parameters = {name: path_ids[name] for name in case.path_parameters}
        call_and_check(case, asgi_api, access_token)


def load_push_operation(entity):
    """Return POST /sync/ops with one entity's payload as its body and its record in its reply."""
    document = deepcopy(DOCUMENT)
    reference = f"#/components/schemas/{HANDLERS[entity].model.__name__}"
    content = document["paths"]["/sync/ops"]["post"]["requestBody"]["content"]
    content["application/json"]["schema"] = {"$ref": f"{reference}Request"}
    result_properties = document["components"]["schemas"]["OpResult"]["properties"]
    result_properties["record"] = {"allOf": [{"$ref": reference}], "nullable": True}
    return load_schema(document)["/sync/ops"]["POST"]


def link_to_stored_records(payload, record):
    """Replace the generated references, which would end each op at parent_missing."""
    references = {key: record[key] for key in record if key.endswith("Id") and key != "upiId"}
    linked_payload = {**payload, **references}
    stored_line = record.get("lines", [{}])[0]
    if "variantId" in stored_line and "lines" in payload:
        variant_id = stored_line["variantId"]
        linked_payload["lines"] = [{**line, "variantId": variant_id} for line in payload["lines"]]
    return linked_payload


@pytest.mark.parametrize("entity", [name for name in HANDLERS if HANDLERS[name].is_writable])
def test_payload(entity, asgi_api, access_token, records):
    operation, record = load_push_operation(entity), records[entity]

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy().map(lambda case: case.body))
    def push_payload(generated_payload):
        payload = link_to_stored_records(generated_payload, record)
        # One invalid field rejects a whole payload, so each field also travels by itself.
        payloads = [payload, *({key: value} for key, value in payload.items())]
        ops = [build_op(entity, payload, create_id())]
        ops += [build_op(entity, each, record["id"]) for each in payloads]
        case = operation.Case(body={"ops": ops}, media_type="application/json")

        assert call_and_check(case, asgi_api, access_token).status_code == 200

    push_payload()
