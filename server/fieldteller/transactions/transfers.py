"""Transfers between two customer accounts. A refused transfer moves no cash, so it is not stored."""

import secrets
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.orm import Session

from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import lock_agent
from fieldteller.auth.schemas import Caller
from fieldteller.bank.service import get_bank
from fieldteller.clock import get_business_date
from fieldteller.customers.accounts import find_account, get_account
from fieldteller.customers.models import Account, AccountStatus
from fieldteller.errors import ApiError, ErrorCode, IdConflictError
from fieldteller.ledger.service import get_balances, lock_balances
from fieldteller.pin.proofs import consume_pin_proof
from fieldteller.transactions.limits import find_limit_error, sum_daily_amounts
from fieldteller.transactions.models import TransactionStatus, TransactionType
from fieldteller.transactions.notices import load_recipients
from fieldteller.transactions.queries import find_transaction
from fieldteller.transactions.rows import store_transactions
from fieldteller.transactions.schemas import Transaction, TransferFields, TransferRequest

RECEIPT_SECRET_BYTE_COUNT = 16


class TransferAccounts(NamedTuple):
    source: Account
    destination: Account
    destination_holder_name: str


def check_transfer(
    db: Session, agent: Profile, fields: TransferFields, now: datetime, *, should_lock: bool = False
) -> TransferAccounts:
    """Raise the first rule that the transfer breaks. `should_lock` locks both balances until `db` ends."""
    accounts = _get_transfer_accounts(db, agent, fields)
    business_date = get_business_date(now, get_bank(db).time_zone)
    daily_totals = sum_daily_amounts(db, [agent.id], business_date, TransactionType.TRANSFER)
    if limit_error := find_limit_error(
        fields.amount_minor,
        transaction_limit_minor=agent.transaction_limit_minor,
        daily_limit_minor=agent.daily_transfer_limit_minor,
        daily_total_minor=daily_totals[agent.id],
    ):
        raise limit_error
    account_ids = [accounts.source.id, accounts.destination.id]
    balances = lock_balances(db, account_ids) if should_lock else get_balances(db, account_ids)
    if balances[accounts.source.id] < fields.amount_minor:
        raise ApiError(
            ErrorCode.INSUFFICIENT_FUNDS,
            f"amountMinor {fields.amount_minor} exceeds the balance of account {accounts.source.id}",
        )
    return accounts


def post_transfer(db: Session, caller: Caller, request: TransferRequest, now: datetime) -> None:
    """Store the transfer, unless `request` is a replay of a stored one."""
    lock_agent(db, caller.id)
    if stored := find_transaction(db, request.id):
        if not _is_replay(stored, caller, request):
            raise IdConflictError(request.id)
        return
    consume_pin_proof(db, caller.session_id, request.pin_proof)
    accounts = check_transfer(db, caller, request, now, should_lock=True)
    row = {
        "id": request.id,
        "type": TransactionType.TRANSFER,
        "status": TransactionStatus.POSTED,
        "agent_id": caller.id,
        "branch_id": caller.branch_id,
        "customer_id": accounts.source.customer_id,
        "from_account_id": accounts.source.id,
        "to_account_id": accounts.destination.id,
        "amount_minor": request.amount_minor,
        "reference": request.reference or None,
        "created_at": now,
        "business_date": get_business_date(now, get_bank(db).time_zone),
        "recorded_at": now,
        "receipt_secret": secrets.token_hex(RECEIPT_SECRET_BYTE_COUNT),
    }
    recipients = load_recipients(db, [accounts.source.id, accounts.destination.id])
    store_transactions(db, [row], recipients, now)


def _get_transfer_accounts(db: Session, agent: Profile, fields: TransferFields) -> TransferAccounts:
    source, source_holder = find_account(db, fields.from_account) or (None, None)
    if source is None or source_holder is None or source_holder.branch_id != agent.branch_id:
        raise ApiError(ErrorCode.SOURCE_ACCOUNT_NOT_FOUND, f"fromAccount is not in branch {agent.branch_id}")
    if source.status == AccountStatus.FROZEN:
        raise ApiError(ErrorCode.SOURCE_ACCOUNT_FROZEN, f"source account {source.id} is frozen")
    destination, destination_holder = get_account(db, fields.to_account)
    if destination.id == source.id:
        raise ApiError(ErrorCode.SAME_ACCOUNT, f"fromAccount and toAccount are both account {source.id}")
    if destination.status == AccountStatus.FROZEN:
        raise ApiError(ErrorCode.ACCOUNT_FROZEN, f"destination account {destination.id} is frozen")
    return TransferAccounts(source, destination, destination_holder.full_name)


def _is_replay(stored: Transaction, caller: Caller, request: TransferRequest) -> bool:
    return (
        stored.agent_id == caller.id
        and stored.from_account == request.from_account
        and stored.to_account == request.to_account
        and stored.amount_minor == request.amount_minor
        and stored.reference == (request.reference or None)
    )
