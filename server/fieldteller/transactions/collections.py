"""Posts signed collections. The single route, the batch route and the receipt page all call this."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any

from sqlalchemy.orm import Session

from fieldteller.clock import get_business_date
from fieldteller.customers.models import AccountStatus
from fieldteller.errors import ErrorCode
from fieldteller.settings import Settings
from fieldteller.transactions.collection_lookups import AnyRow, CollectionLookups, load_collection_lookups
from fieldteller.transactions.limits import find_limit_error, get_daily_total
from fieldteller.transactions.models import TransactionStatus, TransactionType
from fieldteller.transactions.rows import (
    TransactionRow,
    get_posted_at,
    get_stored_signed_fields,
    store_transactions,
)
from fieldteller.transactions.schemas import CollectionOutcome, CollectionRequest, CollectionResult
from fieldteller.transactions.signatures import get_signed_fields, verify_signature

# Posted amounts by agent id and business date.
DailyTotals = dict[tuple[str, date], int]


def post_collections(
    db: Session,
    settings: Settings,
    requests: Sequence[CollectionRequest],
    now: datetime,
    *,
    required_agent_id: str | None = None,
) -> list[CollectionResult]:
    """Return one result for each request, in order.

    An authentic collection is stored exactly once: as posted, or as failed when a business rule
    refuses it. With `required_agent_id`, a collection that another agent signed is not authentic.
    """
    lookups = load_collection_lookups(db, requests)
    daily_totals: DailyTotals = {}
    new_rows = []
    results = []
    for request in requests:
        if error_code := _find_request_error(settings, request, lookups, required_agent_id):
            results.append(CollectionResult(id=request.id, transaction=None, error_code=error_code))
            continue
        if request.id not in lookups.transactions:
            lookups.transactions[request.id] = _create_row(db, request, lookups, daily_totals, now)
            new_rows.append(lookups.transactions[request.id])
        outcome = _create_outcome(lookups.transactions[request.id])
        results.append(CollectionResult(id=request.id, transaction=outcome, error_code=None))
    store_transactions(db, new_rows, now)
    return results


def _find_request_error(
    settings: Settings, request: CollectionRequest, lookups: CollectionLookups, required_agent_id: str | None
) -> ErrorCode | None:
    """Return the reason why `request` can be neither stored nor answered as a replay."""
    fields = get_signed_fields(request)
    signer = lookups.signers.get(request.enrolment_id)
    if signer is None or not verify_signature(settings, fields, request.signature):
        return ErrorCode.INVALID_SIGNATURE
    is_other_agent = required_agent_id not in (None, signer.agent_id)
    if stored := lookups.transactions.get(request.id):
        return ErrorCode.ID_CONFLICT if is_other_agent or get_stored_signed_fields(stored) != fields else None
    if is_other_agent:
        return ErrorCode.INVALID_SIGNATURE
    if request.account_id not in lookups.accounts:
        return ErrorCode.ACCOUNT_NOT_FOUND
    return None


def _create_row(
    db: Session,
    request: CollectionRequest,
    lookups: CollectionLookups,
    daily_totals: DailyTotals,
    now: datetime,
) -> dict[str, Any]:
    """Apply the business rules, and add a posted amount to `daily_totals`."""
    signer = lookups.signers[request.enrolment_id]
    account = lookups.accounts[request.account_id]
    created_at = _clamp_time(
        request.created_at, lookups.sessions.get(request.session_id), signer.agent_id, now
    )
    business_date = get_business_date(created_at, signer.time_zone)
    total_key = (signer.agent_id, business_date)
    if total_key not in daily_totals:
        daily_totals[total_key] = get_daily_total(db, *total_key, TransactionType.COLLECTION)
    failure_reason = _find_failure_reason(request.amount_minor, signer, account, daily_totals[total_key])
    if failure_reason is None:
        daily_totals[total_key] += request.amount_minor
    return {
        "id": request.id,
        "type": TransactionType.COLLECTION,
        "status": TransactionStatus.FAILED if failure_reason else TransactionStatus.POSTED,
        "failure_reason": failure_reason,
        "agent_id": signer.agent_id,
        "branch_id": signer.branch_id,
        "customer_id": account.customer_id,
        "from_account_id": None,
        "to_account_id": account.id,
        "amount_minor": request.amount_minor,
        "reference": request.reference or None,
        "lat": request.lat,
        "lng": request.lng,
        "created_at": created_at,
        "business_date": business_date,
        "recorded_at": now,
        "enrolment_id": request.enrolment_id,
        "session_id": request.session_id,
        "signed_at_ms": get_signed_fields(request).signed_at_ms,
        "original_transaction_id": request.original_transaction_id,
        "receipt_secret": request.signature,
    }


def _clamp_time(device_time: datetime, session: AnyRow | None, agent_id: str, now: datetime) -> datetime:
    """A session is unknown only after a restore from backup, and the cash must still be recorded."""
    if session is None or session.agent_id != agent_id:
        return now
    clamped_time: datetime = min(max(device_time, session.created_at), session.ends_at, now)
    return clamped_time


def _find_failure_reason(
    amount_minor: int, signer: AnyRow, account: AnyRow, daily_total_minor: int
) -> ErrorCode | None:
    if not signer.is_active:
        return ErrorCode.AGENT_DEACTIVATED
    if signer.revoked_at is not None:
        return ErrorCode.ENROLMENT_REVOKED
    if account.status == AccountStatus.FROZEN:
        return ErrorCode.ACCOUNT_FROZEN
    limit_error = find_limit_error(
        amount_minor,
        transaction_limit_minor=signer.transaction_limit_minor,
        daily_limit_minor=signer.daily_collection_limit_minor,
        daily_total_minor=daily_total_minor,
    )
    return limit_error.code if limit_error else None


def _create_outcome(row: TransactionRow) -> CollectionOutcome:
    return CollectionOutcome.model_validate({**row, "posted_at": get_posted_at(row)})
