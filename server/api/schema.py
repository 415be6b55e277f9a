"""Describes error responses for the OpenAPI file."""

from collections import defaultdict
from functools import cache
from typing import Any

from drf_spectacular.utils import OpenApiResponse, inline_serializer
from rest_framework import serializers

from api import errors

BODY_ERRORS = (
    errors.ValidationFailedError,
    errors.MalformedRequestError,
    errors.PayloadTooLargeError,
)
UNIVERSAL_ERRORS: tuple[type[errors.ApiError], ...] = (
    errors.MalformedRequestError,
    errors.ServerError,
    errors.ServiceUnavailableError,
)


@cache
def build_error_serializer(codes: tuple[str, ...]) -> serializers.Serializer[Any]:
    name = "Or".join(code.title().replace("_", "") for code in codes)
    return inline_serializer(
        f"{name.removesuffix('Error')}Error",
        {
            "code": serializers.ChoiceField(codes),
            "message": serializers.CharField(help_text="Text for the user."),
            "fieldErrors": serializers.DictField(
                child=serializers.CharField(),
                required=False,
                help_text="One message per invalid field. Only with `validation_failed`.",
            ),
        },
    )


def describe_errors(*error_classes: type[errors.ApiError]) -> dict[int, Any]:
    """Returns one response per status, for `error_classes` and `UNIVERSAL_ERRORS`."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in dict.fromkeys((*error_classes, *UNIVERSAL_ERRORS)):
        codes_by_status[error_class.status_code].append(error_class.code)
    return {
        status: OpenApiResponse(build_error_serializer(tuple(codes)), ", ".join(codes))
        for status, codes in sorted(codes_by_status.items())
    }
