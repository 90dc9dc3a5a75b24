from tests.support.cash import get_cash, request_cash_return, request_reversal
from tests.support.responses import get_error
from tests.support.submissions import approve_submission, reject_submission


def list_owed(device):
    return [(item["transaction"]["id"], item["owedMinor"]) for item in get_cash(device)["owedCollections"]]


def collect_again(device, account, original, amount_minor=None):
    return device.collect_cash(
        account, amount_minor or original["amountMinor"], originalTransactionId=original["id"]
    )


def test_failed_collection_is_owed_apart_from_cash_on_hand(device, failed_collection):
    cash = get_cash(device)

    assert (cash["cashOnHandMinor"], cash["owedToCustomersMinor"]) == (0, failed_collection["amountMinor"])


def test_reversed_collection_is_owed(device, supervisor, collection):
    approve_submission(supervisor, request_reversal(device, collection).json())

    assert list_owed(device) == [(collection["id"], 200_00)]


def test_reversed_transfer_is_not_owed(factory, device, supervisor, account):
    transfer = device.transfer_money(factory.create_account(balance_minor=50_00), account).json()

    approve_submission(supervisor, request_reversal(device, transfer).json())

    assert list_owed(device) == []


def test_recollection_settles_owed_cash(device, account, failed_collection):
    collect_again(device, account, failed_collection)

    assert list_owed(device) == []


def test_recollection_is_linked_to_original(device, account, failed_collection):
    recollection = collect_again(device, account, failed_collection).json()

    assert (
        device.get(f"/transactions/{failed_collection['id']}/cash").json()["recollectionId"]
        == recollection["id"]
    )


def test_smaller_recollection_leaves_rest_owed(device, account, failed_collection):
    collect_again(device, account, failed_collection, 60_00)

    assert list_owed(device) == [(failed_collection["id"], 30_00)]


def test_failed_recollection_is_owed_once(factory, device, failed_collection):
    response = collect_again(device, factory.create_account(status="frozen"), failed_collection)

    assert list_owed(device) == [(response.json()["transaction"]["id"], 90_00)]


def test_second_recollection_is_stored_as_failed(device, account, failed_collection):
    collect_again(device, account, failed_collection, 60_00)

    assert get_error(collect_again(device, account, failed_collection, 30_00)) == (
        422,
        "cash_already_settled",
    )


def test_two_recollections_in_one_batch_post_once(client, factory, device, account, failed_collection):
    items = [
        device.sign_collection(account, 90_00, originalTransactionId=failed_collection["id"])
        for _ in range(2)
    ]

    client.post("/transactions/batch", json={"items": items})

    assert factory.get_balance(account) == 90_00


def test_another_agent_cannot_settle_by_recollection(factory, device, account, failed_collection):
    collect_again(factory.create_device(), account, failed_collection)

    assert list_owed(device) == [(failed_collection["id"], 90_00)]


def test_approved_return_settles_owed_cash(device, supervisor, failed_collection):
    approve_submission(supervisor, request_cash_return(device, failed_collection).json())

    assert list_owed(device) == []


def test_rejected_return_leaves_cash_owed(device, supervisor, failed_collection):
    reject_submission(supervisor, request_cash_return(device, failed_collection).json())

    assert list_owed(device) == [(failed_collection["id"], 90_00)]


def test_open_return_prevents_offer_to_collect_again(device, failed_collection):
    request_cash_return(device, failed_collection)

    assert get_cash(device)["owedCollections"][0]["canCollectAgain"] is False


def test_returned_cash_cannot_be_collected_again(device, supervisor, account, failed_collection):
    approve_submission(supervisor, request_cash_return(device, failed_collection).json())

    assert get_error(collect_again(device, account, failed_collection)) == (422, "cash_already_settled")


def test_recollection_blocks_open_return(device, supervisor, account, failed_collection):
    cash_return = request_cash_return(device, failed_collection).json()
    collect_again(device, account, failed_collection)

    assert get_error(approve_submission(supervisor, cash_return)) == (422, "cash_already_settled")


def test_posted_collection_cannot_be_returned(device, collection):
    assert get_error(request_cash_return(device, collection)) == (422, "cash_already_settled")
