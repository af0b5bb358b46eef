import json

from drf_spectacular.generators import SchemaGenerator


def generate_schema():
    return SchemaGenerator().get_schema(public=True)


def test_the_schema_has_no_int64_which_the_app_would_type_as_bigint():
    assert "int64" not in json.dumps(generate_schema(), default=str)


def test_only_the_sign_in_endpoints_and_health_are_public():
    public_paths = {
        path
        for path, operations in generate_schema()["paths"].items()
        for operation in operations.values()
        if {"tokenAuth": []} not in operation.get("security", [])
    }

    assert public_paths == {
        "/auth/accept-invitation",
        "/auth/forgot",
        "/auth/login",
        "/auth/logout",
        "/auth/refresh",
        "/auth/reset",
        "/health",
    }
