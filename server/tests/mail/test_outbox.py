from datetime import timedelta

import pytest
import time_machine

from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.database import Database
from fieldteller.mail.mailer import Mail
from fieldteller.mail.outbox import enqueue_mail, send_pending_mail
from tests.support.concurrency import run_concurrently

MAIL = Mail("customer@mail.example", "Subject", "Text")


@pytest.fixture
def context(settings, mailer):
    """A context with one message in the outbox."""
    database = Database(settings.get_database_url())
    with database.write() as db:
        enqueue_mail(db, MAIL)
    yield AppContext(settings, database, mailer)
    database.close()


def test_concurrent_workers_send_mail_once(context, mailer):
    run_concurrently(send_pending_mail, [context] * 5)

    assert mailer.sent == [MAIL]


def test_sent_mail_is_not_sent_again(context, mailer):
    send_pending_mail(context)

    with time_machine.travel(get_utc_now() + timedelta(days=1)):
        send_pending_mail(context)

    assert mailer.sent == [MAIL]


def test_failed_mail_is_retried_after_delay(context, mailer):
    mailer.is_available = False
    send_pending_mail(context)
    mailer.is_available = True

    with time_machine.travel(get_utc_now() + timedelta(seconds=61)):
        send_pending_mail(context)

    assert mailer.sent == [MAIL]


def test_failed_mail_is_not_retried_before_delay(context, mailer):
    mailer.is_available = False
    send_pending_mail(context)
    mailer.is_available = True

    send_pending_mail(context)

    assert mailer.sent == []
