"""Stand-ins for Google and the store, which accept what the app's dev entry sends."""

import json
from hashlib import sha256
from typing import Any

from rest_framework import serializers

from accounts.errors import InvalidGoogleTokenError, InvalidReceiptError
from accounts.google import GoogleIdentity
from accounts.models import Plan
from accounts.serializers import NormalizedEmailField
from accounts.services.entitlements import VerifiedPurchase
from api.fields import EnumField, TextField


class FakeReceiptSerializer(serializers.Serializer[Any]):
    transactionId = TextField(source="transaction_id", max_length=255)
    plan = EnumField(Plan.values)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)


def verify_fake_receipt(receipt: str) -> VerifiedPurchase:
    """Accepts the JSON string `{"transactionId", "plan", "expiresAt"}`."""
    try:
        return VerifiedPurchase(**FakeReceiptSerializer().run_validation(json.loads(receipt)))
    except (RecursionError, ValueError, serializers.ValidationError) as error:
        raise InvalidReceiptError from error


def verify_fake_id_token(id_token: str) -> GoogleIdentity:
    """Accepts `fake-google:<email>`."""
    prefix, _, raw_email = id_token.partition(":")
    if prefix != "fake-google":
        raise InvalidGoogleTokenError
    try:
        email = NormalizedEmailField().run_validation(raw_email)
    except serializers.ValidationError as error:
        raise InvalidGoogleTokenError from error
    return GoogleIdentity(subject=sha256(email.encode()).hexdigest(), email=email)
