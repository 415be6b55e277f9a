from api.fields import ArrayField, DateField, EnumField, NumberField
from sync.serializers.base import DataSerializer


class BodyWeightSerializer(DataSerializer):
    date = DateField()
    weightKg = NumberField(min_value=20, max_value=400)


class BodyStatsSerializer(DataSerializer):
    heightCm = NumberField(min_value=50, max_value=280, allow_null=True)
    unit = EnumField(["kg", "lb"])
    barKg = NumberField(min_value=0, max_value=100)
    plateSet = ArrayField(
        child=NumberField(min_value=0.1, max_value=50), min_length=1, max_length=20
    )
