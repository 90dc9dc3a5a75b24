"""Mail that commits with the change that caused it, and is sent later with retries."""

from datetime import timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from fieldteller.bulk_insert import insert_rows
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.mail.mailer import Mail, MailError, MailRefusedError
from fieldteller.mail.models import OutboxMail

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=4)
# With the delays above, the last attempt is about three days after the first.
MAX_ATTEMPT_COUNT = 26
MAX_MAIL_COUNT_PER_RUN = 200

logger = structlog.get_logger()


def enqueue_mail(db: Session, *messages: Mail) -> None:
    now = get_utc_now()
    rows = [
        {
            "recipient": mail.to,
            "subject": mail.subject,
            "text": mail.text,
            "attempt_count": 0,
            "next_attempt_at": now,
        }
        for mail in messages
    ]
    insert_rows(db, OutboxMail, rows)


def send_pending_mail(context: AppContext) -> None:
    """Send the messages that are due, until none is left or the mail server is unavailable."""
    for _ in range(MAX_MAIL_COUNT_PER_RUN):
        pending = _claim_due_mail(context)
        if pending is None:
            return
        try:
            context.mailer.send_mail(Mail(pending.recipient, pending.subject, pending.text))
        except MailError as error:
            _handle_failure(context, pending, error)
            if not isinstance(error, MailRefusedError):
                return
        else:
            _delete_mail(context, pending.id)


def _handle_failure(context: AppContext, pending: OutboxMail, error: MailError) -> None:
    logger.warning("mail_not_sent", mail_id=pending.id, attempt=pending.attempt_count, cause=str(error))
    if pending.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("mail_discarded", mail_id=pending.id)
        _delete_mail(context, pending.id)


def _claim_due_mail(context: AppContext) -> OutboxMail | None:
    """Schedule the retry before sending, so that no other worker takes the same message."""
    now = get_utc_now()
    with context.database.write() as db:
        pending = db.scalar(
            select(OutboxMail)
            .where(OutboxMail.next_attempt_at <= now)
            .order_by(OutboxMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if pending is not None:
            pending.next_attempt_at = now + min(FIRST_RETRY_DELAY * 2**pending.attempt_count, MAX_RETRY_DELAY)
            pending.attempt_count += 1
        return pending


def _delete_mail(context: AppContext, mail_id: int) -> None:
    with context.database.write() as db:
        db.execute(delete(OutboxMail).where(OutboxMail.id == mail_id))
