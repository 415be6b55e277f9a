from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class BoundedJSONParser(JSONParser):
    """Parses UTF-8 JSON of bounded depth. `DATA_UPLOAD_MAX_MEMORY_SIZE` bounds its size."""

    # NaN and Infinity reach the fields, so that they reject one record and not its batch.
    strict = False

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return super().parse(stream, media_type, {"encoding": "utf-8"})
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
