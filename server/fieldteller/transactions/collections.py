"""Posts signed collections. The single route, the batch route and the receipt page all call this."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from itertools import compress
from typing import Any

from sqlalchemy import update
from sqlalchemy.orm import Session

from fieldteller.auth.models import AgentSession
from fieldteller.clock import convert_to_epoch_ms, get_business_date
from fieldteller.customers.models import AccountStatus
from fieldteller.errors import ErrorCode
from fieldteller.settings import Settings
from fieldteller.transactions.collection_lookups import (
    CollectionLookups,
    CreditedAccount,
    Signer,
    SigningSession,
    load_collection_lookups,
)
from fieldteller.transactions.limits import find_limit_error, sum_daily_amounts
from fieldteller.transactions.models import Transaction, TransactionStatus, TransactionType
from fieldteller.transactions.recollections import (
    can_collect_again,
    link_recollection,
    store_recollection_links,
)
from fieldteller.transactions.rows import (
    TransactionRow,
    get_posted_at,
    get_stored_signed_fields,
    store_transactions,
)
from fieldteller.transactions.schemas import CollectionOutcome, CollectionRequest, CollectionResult
from fieldteller.transactions.signatures import SignedFields, get_signed_fields, verify_signature


@dataclass
class _PendingChanges:
    """The effect of the requests so far, which later requests of the same call must see."""

    new_rows: list[TransactionRow] = field(default_factory=list)
    linked_originals: list[TransactionRow] = field(default_factory=list)
    # Posted amounts by business date and agent id.
    daily_totals: dict[date, Counter[str]] = field(default_factory=dict)


def post_collections(
    db: Session,
    settings: Settings,
    requests: Sequence[CollectionRequest],
    now: datetime,
    *,
    required_agent_ids: Sequence[str] | None = None,
    is_from_receipt: bool = False,
) -> list[CollectionResult]:
    """Return one result for each request, in order.

    An authentic collection is stored exactly once: as posted, or as failed when a business rule
    refuses it. `required_agent_ids` holds an agent for each request, and a collection that another
    agent signed is then not authentic.
    """
    # Signatures are verified before the first statement, so that a forged request takes no lock.
    authentic_fields = [_get_authentic_fields(settings, request) for request in requests]
    lookups = load_collection_lookups(db, list(compress(requests, authentic_fields)))
    changes = _PendingChanges()
    results = []
    for index, (request, fields) in enumerate(zip(requests, authentic_fields, strict=True)):
        required_agent_id = required_agent_ids[index] if required_agent_ids else None
        if error_code := _find_request_error(fields, lookups, required_agent_id):
            results.append(CollectionResult(id=request.id, transaction=None, error_code=error_code))
            continue
        row = lookups.transactions.get(request.id)
        if row is None:
            row = _create_row(db, request, lookups, changes, now)
            row["is_awaiting_device"] = is_from_receipt
            lookups.transactions[request.id] = row
            changes.new_rows.append(row)
        elif row["is_awaiting_device"] and not is_from_receipt:
            _store_unsigned_fields(db, request)
        results.append(CollectionResult(id=request.id, transaction=_create_outcome(row), error_code=None))
    store_transactions(db, changes.new_rows, lookups.recipients, now)
    store_recollection_links(db, changes.linked_originals)
    _reset_pin_failures(db, changes.new_rows, lookups)
    return results


def _get_authentic_fields(settings: Settings, request: CollectionRequest) -> SignedFields | None:
    """Return None when the signature does not match."""
    fields = get_signed_fields(request)
    return fields if verify_signature(settings, fields, request.signature) else None


def _find_request_error(
    fields: SignedFields | None, lookups: CollectionLookups, required_agent_id: str | None
) -> ErrorCode | None:
    """Return the reason why a request can be neither stored nor answered as a replay."""
    if fields is None or fields.enrolment_id not in lookups.signers:
        return ErrorCode.INVALID_SIGNATURE
    is_other_agent = required_agent_id not in (None, lookups.signers[fields.enrolment_id].agent_id)
    if stored := lookups.transactions.get(fields.id):
        return ErrorCode.ID_CONFLICT if is_other_agent or get_stored_signed_fields(stored) != fields else None
    if is_other_agent:
        return ErrorCode.INVALID_SIGNATURE
    if fields.account_id not in lookups.accounts:
        return ErrorCode.ACCOUNT_NOT_FOUND
    return None


def _create_row(
    db: Session,
    request: CollectionRequest,
    lookups: CollectionLookups,
    changes: _PendingChanges,
    now: datetime,
) -> dict[str, Any]:
    """Apply the business rules, and add their effect to `changes`."""
    signer = lookups.signers[request.enrolment_id]
    account = lookups.accounts[request.account_id]
    # Times in one zone compare several times faster than times in two.
    signed_at = request.created_at.astimezone(UTC)
    created_at = _clamp_time(signed_at, lookups.sessions.get(request.session_id), signer.agent_id, now)
    business_date = get_business_date(created_at, signer.time_zone)
    if business_date not in changes.daily_totals:
        agent_ids = [each_signer.agent_id for each_signer in lookups.signers.values()]
        changes.daily_totals[business_date] = sum_daily_amounts(
            db, agent_ids, business_date, TransactionType.COLLECTION
        )
    daily_totals = changes.daily_totals[business_date]
    failure_reason = _find_failure_reason(
        request.amount_minor, signer, account, daily_totals[signer.agent_id]
    )
    if original_id := request.original_transaction_id:
        if can_collect_again(lookups.transactions.get(original_id), signer.agent_id):
            link_recollection(lookups.transactions[original_id], request)
            changes.linked_originals.append(lookups.transactions[original_id])
        else:
            failure_reason = ErrorCode.CASH_ALREADY_SETTLED
    if failure_reason is None:
        daily_totals[signer.agent_id] += request.amount_minor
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
        "owed_minor": request.amount_minor if failure_reason else 0,
        "recollection_id": None,
        **_get_unsigned_values(request),
        "created_at": created_at,
        "business_date": business_date,
        "recorded_at": now,
        "enrolment_id": request.enrolment_id,
        "session_id": request.session_id,
        "signed_at_ms": convert_to_epoch_ms(signed_at),
        "original_transaction_id": request.original_transaction_id,
        "receipt_secret": request.signature,
    }


def _get_unsigned_values(request: CollectionRequest) -> dict[str, Any]:
    return {"reference": request.reference or None, "lat": request.lat, "lng": request.lng}


def _store_unsigned_fields(db: Session, request: CollectionRequest) -> None:
    """Complete a collection that the customer submitted first, since a receipt holds only signed fields."""
    values = {**_get_unsigned_values(request), "is_awaiting_device": False}
    db.connection().execute(update(Transaction).where(Transaction.id == request.id).values(values))


def _reset_pin_failures(db: Session, new_rows: Sequence[TransactionRow], lookups: CollectionLookups) -> None:
    """A device signs only after a correct PIN, so a new collection resets its session's count."""
    signed_sessions = {(row["session_id"], row["agent_id"]) for row in new_rows}
    for session in lookups.sessions.values():
        if session.pin_failure_count and (session.id, session.agent_id) in signed_sessions:
            db.connection().execute(
                update(AgentSession).where(AgentSession.id == session.id).values(pin_failure_count=0)
            )


def _clamp_time(
    device_time: datetime, session: SigningSession | None, agent_id: str, now: datetime
) -> datetime:
    """A session is unknown only after a restore from backup, and the cash must still be recorded."""
    if session is None or session.agent_id != agent_id:
        return now
    return min(max(device_time, session.created_at), session.ends_at, now)


def _find_failure_reason(
    amount_minor: int, signer: Signer, account: CreditedAccount, daily_total_minor: int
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
