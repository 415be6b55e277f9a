from api.fields import ArrayField, BooleanField, EnumField, TextField
from sync.serializers.base import DataSerializer
from sync.serializers.fields import ExerciseNameField, IdField

MUSCLES = [
    "chest",
    "front-shoulders",
    "side-shoulders",
    "rear-shoulders",
    "lats",
    "upper-back",
    "traps",
    "lower-back",
    "biceps",
    "triceps",
    "forearms",
    "abs",
    "obliques",
    "quads",
    "hamstrings",
    "glutes",
    "adductors",
    "abductors",
    "hip-flexors",
    "calves",
    "shins",
    "neck",
]
EQUIPMENT_TYPES = ["barbell", "dumbbell", "machine", "cable", "bodyweight", "other"]


class ExerciseSnapshotSerializer(DataSerializer):
    name = ExerciseNameField()
    equipment = EnumField(EQUIPMENT_TYPES)
    usesBar = BooleanField()
    isTimed = BooleanField()
    usesAssistance = BooleanField()


class ExerciseSerializer(ExerciseSnapshotSerializer):
    id = IdField()
    aliases = ArrayField(child=ExerciseNameField(), max_length=10)
    primaryMuscles = ArrayField(child=EnumField(MUSCLES), min_length=1, max_length=len(MUSCLES))
    secondaryMuscles = ArrayField(child=EnumField(MUSCLES), max_length=len(MUSCLES))
    mediaKey = IdField(allow_null=True)
    formSteps = ArrayField(child=TextField(max_length=300, allow_blank=True), max_length=10)
    isCustom = BooleanField()
