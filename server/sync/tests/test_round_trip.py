import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.sample_records import build_record, build_session, build_workout
from sync.models import Record
from sync.tests.strategies import DATA_STRATEGIES, timestamps
from tests.clients import get_records, put_records


@pytest.mark.parametrize("type_name", DATA_STRATEGIES)
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(source=st.data(), updated_at=timestamps)
def test_a_record_that_the_app_accepts_returns_unchanged(
    premium_client, type_name, source, updated_at
):
    Record.objects.all().delete()
    data_strategy, get_record_id = DATA_STRATEGIES[type_name]
    data = source.draw(data_strategy)
    record = build_record(type_name, get_record_id(data), data, updated_at)

    assert put_records(premium_client, record) == [{"status": "applied", "reason": None}]
    assert get_records(premium_client) == [record]


@pytest.mark.parametrize(
    "updated_at",
    ["0001-01-01T00:00:00.000Z", "1970-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"],
)
def test_an_extreme_updated_at_returns_unchanged(premium_client, updated_at):
    put_records(premium_client, build_workout(updated_at=updated_at))

    assert get_records(premium_client)[0]["updatedAt"] == updated_at


# Python strips U+001C and U+0085 as whitespace, and JavaScript does not.
@pytest.mark.parametrize("note", ["", " a\n", "\x1c", "\x85", "💪", "\\u0000", "'); --"], ids=ascii)
def test_a_note_returns_unchanged(premium_client, note):
    put_records(premium_client, build_session(note=note))

    assert get_records(premium_client)[0]["data"]["note"] == note
