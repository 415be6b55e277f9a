from io import StringIO

from django.core.management import call_command

from config import celery_app
from dev.processes import SERVER_DIRECTORY


def get_command_output(*arguments):
    output = StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue()


def test_openapi_yaml_is_current():
    generated_schema = get_command_output("spectacular", "--validate", "--fail-on-warn")

    assert generated_schema == (SERVER_DIRECTORY / "openapi.yaml").read_text()


def test_the_migrations_are_current(db):
    assert get_command_output("makemigrations", "--dry-run") == "No changes detected\n"


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert set() < task_names <= set(celery_app.tasks)
