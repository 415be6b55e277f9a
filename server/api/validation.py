from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.settings import api_settings


def validate_body(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def flatten_errors(detail: object, path: tuple[str, ...] = ()) -> dict[str, str]:
    """Maps each dotted field path in `ValidationError.detail` to its first message.

    An error of the root object has the path "".
    """
    if isinstance(detail, list):
        return flatten_errors(detail[0], path)
    if not isinstance(detail, dict):
        return {".".join(path): str(detail)}
    messages: dict[str, str] = {}
    for key, child_detail in detail.items():
        child_path = path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key))
        messages |= flatten_errors(child_detail, child_path)
    return messages
