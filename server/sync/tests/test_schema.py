"""PostgreSQL builds the records, so these tests hold them to openapi.yaml and the serializers."""

import pytest
import yaml
from django.conf import settings
from jsonschema import Draft202012Validator

from sync.registry import HANDLERS
from sync.tests.payloads import build_payment
from sync.tests.records import create_record_of_each_entity


def convert_to_json_schema(node):
    """Translate OpenAPI's `nullable`, and forbid the properties that a component does not list."""
    if isinstance(node, list):
        return [convert_to_json_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    schema = {key: convert_to_json_schema(value) for key, value in node.items()}
    if "properties" in schema:
        schema["additionalProperties"] = False
    return {"anyOf": [schema, {"type": "null"}]} if schema.get("nullable") else schema


@pytest.fixture(scope="module")
def list_schema_errors():
    document = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
    components = convert_to_json_schema(document["components"])

    def list_errors(component_name, value):
        schema = {"$ref": f"#/components/schemas/{component_name}", "components": components}
        validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)
        return [error.message for error in validator.iter_errors(value)]

    return list_errors


@pytest.fixture
def records(admin_phone, phone, colleague_phone):
    return create_record_of_each_entity(admin_phone, phone, colleague_phone)


@pytest.mark.parametrize("entity", HANDLERS)
def test_record_matches_its_component(records, list_schema_errors, entity):
    assert list_schema_errors(HANDLERS[entity].model.__name__, records[entity]) == []


@pytest.mark.parametrize(
    ("path", "component_name"),
    [
        ("/clinic", "Clinic"),
        ("/sync/catalog", "Catalog"),
        ("/sync/changes", "ChangePage"),
        ("/sync/log", "LogPage"),
    ],
)
def test_response_matches_its_component(phone, records, list_schema_errors, path, component_name):
    phone.try_create("payment", build_payment(records["bill"]["id"], "9999.00"))

    assert list_schema_errors(component_name, phone.client.get(path).json()) == []


def test_push_response_matches_its_component(phone, list_schema_errors):
    assert list_schema_errors("PushResult", phone.post_ops([{}]).json()) == []


@pytest.mark.parametrize("entity", ["farmer", "consultancy", "bill", "payment", "variant"])
def test_record_equals_the_output_of_its_serializer(records, entity):
    handler = HANDLERS[entity]
    row = handler.model.objects.get(id=records[entity]["id"])

    assert records[entity] == handler.serializer_class(row).data
