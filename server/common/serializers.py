from functools import cache
from typing import Any

from rest_framework import serializers


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="A stable identifier. Clients must accept new values.")
    field = serializers.CharField(allow_null=True, help_text="A dotted path such as lines.0.dose.")
    message = serializers.CharField(help_text="An English description for developers.")


def validate_data(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise ValidationError."""
    return dict(get_serializer(serializer_class).run_validation(data))


@cache
def get_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return a shared instance, which holds no data. Building its fields costs more than a use."""
    return serializer_class()
