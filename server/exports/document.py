"""Writes the JSON document of an export."""

import json
from typing import IO

from accounts.models import User
from accounts.serializers import AccountSerializer
from api.timestamps import format_timestamp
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
    output_file.write(f'{{"account": {json.dumps(serialize_account(user))}, "records": ['.encode())
    records = user.records.filter(deleted=False).order_by("server_updated_at")
    for index, record in enumerate(records.iterator(chunk_size=200)):
        separator = ",\n" if index else "\n"
        line = json.dumps(serialize_record(record), ensure_ascii=False)
        output_file.write(f"{separator}{line}".encode())
    output_file.write(b"\n]}\n")
