from typing import Any

from drf_spectacular.openapi import AutoSchema

from common.serializers import ApiErrorSerializer


class ApiSchema(AutoSchema):
    """Documents the shared error body as the 4XX response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:  # noqa: ANN401
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ApiErrorSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request is refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
