from datetime import timedelta

import pytest
import time_machine

from fieldteller.audit.models import AuditEvent
from fieldteller.audit.service import record_audit_event
from fieldteller.clock import get_utc_now
from fieldteller.live.feed import MAX_MISSING_ID_COUNT, MISSING_ID_TIMEOUT, AuditFeed
from tests.support.databases import POSTGRESQL_URL


@pytest.fixture
def database(context):
    return context.database


def commit_events(database, *ids):
    with database.write() as db:
        db.add_all(AuditEvent(id=id_, created_at=get_utc_now(), action="bank.updated") for id_ in ids)


def create_feed(database):
    with database.read() as db:
        return AuditFeed(db)


def read_events(database, feed):
    with database.read() as db:
        return feed.read_events(db)


def read_ids(database, feed):
    return [event.id for event in read_events(database, feed)]


def test_feed_skips_events_from_before_its_start(database):
    commit_events(database, 1, 2)
    feed = create_feed(database)

    commit_events(database, 3)

    assert read_ids(database, feed) == [3]


def test_feed_reads_late_lower_id_once(database):
    feed = create_feed(database)
    commit_events(database, 2)
    first_ids = read_ids(database, feed)

    commit_events(database, 1)

    assert [first_ids, read_ids(database, feed), read_ids(database, feed)] == [[2], [1], []]


def test_feed_reads_id_that_was_uncommitted_at_its_start(database):
    commit_events(database, 1, 3)
    feed = create_feed(database)

    commit_events(database, 2)

    assert read_ids(database, feed) == [2]


def test_feed_stops_querying_missing_id_after_timeout(database):
    commit_events(database, 2)
    feed = create_feed(database)
    with time_machine.travel(get_utc_now() + MISSING_ID_TIMEOUT + timedelta(seconds=1)):
        read_events(database, feed)

    commit_events(database, 1)

    assert read_ids(database, feed) == []


def test_feed_tracks_only_newest_ids_of_large_gap(database):
    last_id = MAX_MISSING_ID_COUNT * 1000
    feed = create_feed(database)
    commit_events(database, last_id)
    read_events(database, feed)

    commit_events(database, 1, last_id - 1)

    assert read_ids(database, feed) == [last_id - 1]


@pytest.mark.skipif(not POSTGRESQL_URL, reason="SQLite has one writer, so its ids commit in order")
def test_feed_reads_event_of_overtaken_database_transaction(database):
    feed = create_feed(database)
    with database.write() as slow_db:
        record_audit_event(slow_db, "bank.first_updated", actor_id=None)
        with database.write() as fast_db:
            record_audit_event(fast_db, "bank.second_updated", actor_id=None)
        read_events(database, feed)

    assert [event.action for event in read_events(database, feed)] == ["bank.first_updated"]
