from rest_framework import serializers

from api.fields import TimestampField
from exports.models import Export
from exports.services import NO_EXPORT_STATUS, ExportState


class AbsoluteUrlField(serializers.URLField):
    def to_representation(self, value: str) -> str:
        return str(self.context["request"].build_absolute_uri(value))


class ExportStateSerializer(serializers.Serializer[ExportState]):
    status = serializers.ChoiceField([NO_EXPORT_STATUS, *Export.Status.values])
    requestedAt = TimestampField(source="requested_at", allow_null=True)
    downloadUrl = AbsoluteUrlField(
        source="download_url",
        allow_null=True,
        help_text="For `ready`: a signed URL that needs no token and expires in 5 minutes.",
    )
