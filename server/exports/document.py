"""Writes the JSON document of an export."""

from typing import IO

import orjson

from accounts.models import User
from accounts.serializers import AccountSerializer
from api.timestamps import format_timestamp
from sync.models import select_record_rows
from sync.serializers.records import serialize_record


def serialize_account(user: User) -> dict[str, object]:
    purchases = [
        {
            "transactionId": purchase.transaction_id,
            "plan": purchase.plan,
            "expiresAt": purchase.expires_at and format_timestamp(purchase.expires_at),
        }
        for purchase in user.purchases.order_by("id")
    ]
    created_at = format_timestamp(user.created_at)
    return {**AccountSerializer(user).data, "createdAt": created_at, "purchases": purchases}


def write_document(user: User, output_file: IO[bytes]) -> None:
    """Writes `{account, records}` one record at a time, so that memory use is constant."""
    output_file.write(b'{"account":' + orjson.dumps(serialize_account(user)) + b',"records":[')
    for index, row in enumerate(select_record_rows(user, deleted=False).iterator(chunk_size=200)):
        separator = b",\n" if index else b"\n"
        output_file.write(separator + orjson.dumps(serialize_record(row)))
    output_file.write(b"\n]}\n")
