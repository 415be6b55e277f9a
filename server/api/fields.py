"""Serializer fields that take only their own JSON type, where DRF's would coerce the value."""

import math
import re
from datetime import datetime
from typing import Any

from rest_framework import serializers

from api.timestamps import format_timestamp

DATE_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"


class TextField(serializers.CharField):
    """Keeps whitespace. `CharField` rejects NUL and unpaired surrogates."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return data


class PatternField(serializers.RegexField):
    """A string that matches `pattern` in full. `pattern` must match only printable ASCII."""

    def __init__(self, pattern: str, **kwargs: Any) -> None:
        self.regex = re.compile(f"^{pattern}$")
        super().__init__(self.regex, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: object) -> str:
        # `RegexField` uses `search`, whose `$` also matches before a trailing newline.
        if not isinstance(data, str) or not self.regex.fullmatch(data):
            self.fail("invalid")
        return data

    def run_validators(self, value: str) -> None:
        """Skips the inherited validators: the full match implies them, and a batch has many ids."""


class DateField(PatternField):
    default_error_messages = {"invalid": "Expected a date such as 2027-01-02."}
    pattern = DATE_PATTERN

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(self.pattern, **kwargs)

    def to_internal_value(self, data: object) -> str:
        text = super().to_internal_value(data)
        try:
            datetime.fromisoformat(text)
        except ValueError:
            self.fail("invalid")
        return text


class TimestampField(DateField):
    default_error_messages = {"invalid": "Expected a time such as 2027-01-02T00:00:00.000Z."}
    pattern = DATE_PATTERN + r"T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z"

    def to_representation(self, value: str | datetime) -> str:
        return value if isinstance(value, str) else format_timestamp(value)


class NumberField(serializers.FloatField):
    """A finite number. An integer stays an integer."""

    def to_internal_value(self, data: object) -> float:
        if type(data) is int or (type(data) is float and math.isfinite(data)):
            return data
        self.fail("invalid")


class IntegerField(serializers.IntegerField):
    def to_internal_value(self, data: object) -> int:
        if type(data) is int or (type(data) is float and data.is_integer()):
            return int(data)
        self.fail("invalid")


class BooleanField(serializers.BooleanField):
    def to_internal_value(self, data: object) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid")
        return data


class EnumField(serializers.ChoiceField):
    # DRF's message repeats the input, which can be large or not encodable.
    default_error_messages = {"invalid_choice": "Expected one of: {choices}."}

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str) or data not in self.choices:
            self.fail("invalid_choice", choices=", ".join(self.choices))
        return data


class ArrayField(serializers.ListField):
    """Checks the length first and stops at the first invalid item, so bad input is cheap."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        items = []
        for index, item in enumerate(data):
            try:
                items.append(self.child.run_validation(item))
            except serializers.ValidationError as error:
                raise serializers.ValidationError({str(index): error.detail}) from error
        return items
