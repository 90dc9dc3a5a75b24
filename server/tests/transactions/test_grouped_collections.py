"""Requests that share a commit get the results that they would get one after another."""

from unittest.mock import Mock

import pytest

from fieldteller.errors import ErrorCode
from fieldteller.transactions.schemas import BatchRequest, CollectionRequest
from fieldteller.transactions.service import AgentCollection, commit_batches, commit_collections


def create_item(sender, body):
    return AgentCollection(sender.agent.id, CollectionRequest.model_validate(body))


def test_each_agent_gets_their_own_transaction(context, factory, account):
    devices = [factory.create_device(), factory.create_device()]

    results = commit_collections(
        context, [create_item(device, device.sign_collection(account)) for device in devices], Mock()
    )

    assert [result.agent_id for result in results] == [device.agent.id for device in devices]


def test_other_agent_cannot_read_a_collection_of_the_same_group(context, factory, device, account):
    body = device.sign_collection(account)

    _, result = commit_collections(
        context, [create_item(device, body), create_item(factory.create_device(), body)], Mock()
    )

    assert result == ErrorCode.ID_CONFLICT


def test_repeated_collection_is_posted_once(context, factory, device, account):
    item = create_item(device, device.sign_collection(account, 20_00))

    commit_collections(context, [item, item], Mock())

    assert factory.get_balance(account) == 20_00


def test_daily_limit_counts_earlier_items_of_the_group(context, factory, account):
    device = factory.create_device(daily_collection_limit_minor=30_00)
    items = [create_item(device, device.sign_collection(account, 20_00)) for _ in range(2)]

    results = commit_collections(context, items, Mock())

    assert [result.failure_reason for result in results] == [None, ErrorCode.DAILY_LIMIT_EXCEEDED]


def test_each_batch_gets_the_results_of_its_own_items(context, device, account):
    malformed_body = {"id": device.sign_collection(account)["id"]}
    bodies = [[malformed_body, device.sign_collection(account)], [], [device.sign_collection(account)]]

    results = commit_batches(context, [BatchRequest(items=items) for items in bodies], Mock())

    assert [[result.id for result in batch] for batch in results] == [
        [item["id"] for item in items] for items in bodies
    ]


@pytest.mark.parametrize("commit_items", [commit_collections, commit_batches])
def test_commit_start_is_signalled_once(context, commit_items):
    on_commit_start = Mock()

    commit_items(context, [], on_commit_start)

    on_commit_start.assert_called_once()
