"""Scheduled jobs. Every worker runs them, so each must be safe to run concurrently."""

from apscheduler.schedulers.background import BackgroundScheduler

from fieldteller.auth.challenges import delete_expired_challenges
from fieldteller.context import AppContext
from fieldteller.imports.pending import delete_expired_imports
from fieldteller.mail.outbox import send_pending_mail
from fieldteller.pin.proofs import delete_expired_pin_proofs
from fieldteller.rate_limits.service import delete_expired_attempts
from fieldteller.uploads.service import delete_unreferenced_uploads


def delete_expired_records(context: AppContext) -> None:
    with context.database.write() as db:
        delete_expired_challenges(db)
        delete_expired_pin_proofs(db)
        delete_expired_attempts(db)
        delete_expired_imports(db)


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone="UTC")
    scheduler.add_job(delete_expired_records, "interval", minutes=5, args=[context])
    scheduler.add_job(send_pending_mail, "interval", seconds=2, args=[context])
    scheduler.add_job(delete_unreferenced_uploads, "interval", minutes=30, args=[context])
    return scheduler
