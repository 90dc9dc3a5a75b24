import pytest
from sqlalchemy import select

from fieldteller.mail.models import OutboxMail
from tests.support.cash import request_reversal
from tests.support.submissions import approve_submission


@pytest.fixture
def account(factory):
    return factory.create_account(email="grace@mail.example")


def list_notices(context):
    """Return each queued message's recipient and first line, oldest first."""
    with context.database.read() as db:
        messages = db.scalars(select(OutboxMail).order_by(OutboxMail.id))
        return [(mail.recipient, mail.text.splitlines()[0]) for mail in messages]


def test_collection_sends_one_notice_despite_replay(context, device, account):
    body = device.sign_collection(account, 1_500_00)

    device.post("/transactions", body)
    device.post("/transactions", body)

    assert list_notices(context) == [
        (
            "grace@mail.example",
            f"USD 1,500.00 was paid into your account ending in {account.account_number[-4:]}.",
        )
    ]


def test_customer_without_email_gets_no_notice(context, factory, device):
    device.collect_cash(factory.create_account())

    assert list_notices(context) == []


def test_failed_collection_sends_no_notice(context, factory, device, account):
    factory.update_record(account, status="frozen")

    device.collect_cash(account)

    assert list_notices(context) == []


def test_transfer_notifies_both_holders(context, factory, device, account):
    device.transfer_money(factory.create_account(balance_minor=50_00, email="ali@mail.example"), account)

    assert [recipient for recipient, _ in list_notices(context)] == ["ali@mail.example", "grace@mail.example"]


def test_reversal_sends_notice(context, factory, device, account):
    reversal = request_reversal(device, device.collect_cash(account, 20_00).json()).json()

    approve_submission(factory.create_supervisor_device(), reversal)

    assert list_notices(context)[-1][1].startswith("USD 20.00 was taken from your account")
