from typing import Any

from rest_framework import serializers

from accounts.models import RESET_CODE_LENGTH, Plan, Provider, User, normalize_email
from accounts.services.entitlements import get_entitlement
from api.fields import PatternField, TextField, TimestampField

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128


def build_error_messages(message: str) -> dict[str, Any]:
    """Returns `error_messages` that show `message` for any missing or malformed text."""
    return dict.fromkeys(["required", "null", "blank", "invalid", "max_length"], message)


class NormalizedEmailField(serializers.EmailField):
    default_error_messages = build_error_messages("Enter a valid email address.")

    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: str) -> str:
        return normalize_email(super().to_internal_value(data))


class PasswordResetRequestSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class CredentialsSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    password = TextField(
        max_length=MAX_PASSWORD_LENGTH,
        error_messages={
            **build_error_messages("Enter your password."),
            "max_length": "Use at most {max_length} characters.",
        },
    )


class PasswordResetConfirmationSerializer(CredentialsSerializer):
    code = PatternField(
        f"[0-9]{{{RESET_CODE_LENGTH}}}",
        error_messages=build_error_messages(
            f"Enter the {RESET_CODE_LENGTH}-digit code from the email."
        ),
    )


class GoogleCredentialsSerializer(serializers.Serializer[Any]):
    idToken = TextField(source="id_token", max_length=8192)


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = TextField(max_length=200_000, help_text="The store's opaque receipt.")


class EntitlementSerializer(serializers.Serializer[Any]):
    premium = serializers.BooleanField()
    plan = serializers.ChoiceField(Plan.values, allow_null=True)
    expiresAt = TimestampField(source="expires_at", allow_null=True)


class AccountSerializer(serializers.Serializer[Any]):
    uid = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    provider = serializers.ChoiceField(Provider.values, source="user.provider")
    entitlement = EntitlementSerializer()

    def to_representation(self, instance: User) -> dict[str, Any]:
        account = {"user": instance, "entitlement": get_entitlement(instance)}
        return super().to_representation(account)


class AuthResultSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(help_text="The bearer session token.")
    account = AccountSerializer(source="user")
