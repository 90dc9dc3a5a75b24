from sqlalchemy import select

from fieldteller.audit.models import AuditEvent
from fieldteller.bulk_insert import MAX_ROW_COUNT_PER_STATEMENT, insert_rows
from fieldteller.clock import get_utc_now

ACTION = "test.inserted"


def insert_and_read(context, column, values):
    """Insert a row for each of `values`, and return what `column` then holds, in insertion order."""
    rows = [{"created_at": get_utc_now(), "action": ACTION, column.key: value} for value in values]
    with context.database.write() as db:
        insert_rows(db, AuditEvent, rows)
    with context.database.read() as db:
        return list(db.scalars(select(column).where(AuditEvent.action == ACTION).order_by(AuditEvent.id)))


def test_rows_beyond_one_statement_are_inserted_in_order(context):
    values = [str(index) for index in range(2 * MAX_ROW_COUNT_PER_STATEMENT + 1)]

    assert insert_and_read(context, AuditEvent.subject_id, values) == values


def test_column_with_some_null_values_keeps_the_others(context):
    assert insert_and_read(context, AuditEvent.subject_id, [None, "", "a"]) == [None, "", "a"]


def test_column_with_only_null_values_is_null(context):
    assert insert_and_read(context, AuditEvent.subject_id, [None, None]) == [None, None]


def test_json_values_are_stored(context):
    assert insert_and_read(context, AuditEvent.details, [{"count": 1}, None]) == [{"count": 1}, None]


def test_sql_in_value_stays_text(context):
    values = ["'); DROP TABLE audit_events; -- %s ?"]

    assert insert_and_read(context, AuditEvent.subject_id, values) == values
