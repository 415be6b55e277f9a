"""The base serializer of the objects in a record's `data`, of which one upload holds thousands.

It stops at the first invalid field, and omits the per-field work of DRF's loop that records do
not use: form input, `source` paths, defaults and `validate_<field>` methods.
"""

from functools import cached_property
from typing import Any

from rest_framework.fields import empty
from rest_framework.serializers import Field, Serializer, ValidationError


class DataSerializer(Serializer[Any]):
    @cached_property
    def named_fields(self) -> list[tuple[str, Field[Any, Any, Any, Any]]]:
        return list(self.fields.items())

    def to_internal_value(self, data: object) -> dict[str, Any]:
        if not isinstance(data, dict):
            raise ValidationError("Expected an object.")
        values = {}
        for name, field in self.named_fields:
            if field.required or name in data:
                try:
                    values[name] = field.run_validation(data.get(name, empty))
                except ValidationError as error:
                    raise ValidationError({name: error.detail}) from error
        return values
