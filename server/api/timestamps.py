from datetime import UTC, datetime
from typing import Literal


def format_timestamp(
    instant: datetime, precision: Literal["milliseconds", "microseconds"] = "milliseconds"
) -> str:
    """Formats `instant` in UTC. The default precision is that of JavaScript's `toISOString`."""
    return instant.astimezone(UTC).isoformat(timespec=precision).replace("+00:00", "Z")
