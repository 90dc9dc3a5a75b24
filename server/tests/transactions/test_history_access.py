import pytest


@pytest.fixture
def transaction_id(device, account):
    return device.collect_cash(account).json()["id"]


@pytest.fixture
def other_branch_supervisor(factory):
    return factory.create_supervisor_device(branch=factory.create_branch())


def list_ids(device, **filters):
    return [item["id"] for item in device.get("/transactions", **filters).json()["items"]]


def test_agent_reads_own_transaction(device, transaction_id):
    assert device.get(f"/transactions/{transaction_id}").json()["id"] == transaction_id


def test_agent_cannot_read_another_agents_transaction(factory, transaction_id):
    assert factory.create_device().get(f"/transactions/{transaction_id}").status_code == 404


@pytest.mark.usefixtures("transaction_id")
def test_customer_filter_hides_another_agents_transactions(factory, account):
    assert list_ids(factory.create_device(), customerId=account.customer_id) == []


@pytest.mark.parametrize("path", ["/transactions", "/transactions/summary"])
def test_agent_cannot_use_branch_scope(device, path):
    assert device.get(path, scope="branch").status_code == 403


@pytest.mark.parametrize("path", ["/transactions", "/transactions/summary"])
def test_agent_cannot_filter_by_another_agent(factory, device, path):
    assert factory.create_device().get(path, agentId=device.agent.id).status_code == 403


def test_supervisor_reads_branch_transaction(supervisor, transaction_id):
    assert supervisor.get(f"/transactions/{transaction_id}").json()["id"] == transaction_id


@pytest.mark.usefixtures("transaction_id")
def test_own_scope_hides_branch_transactions_from_supervisor(supervisor, account):
    own_id = supervisor.collect_cash(account).json()["id"]

    assert list_ids(supervisor, scope="own") == [own_id]


def test_branch_scope_lists_every_agent(supervisor, account, transaction_id):
    own_id = supervisor.collect_cash(account).json()["id"]

    assert list_ids(supervisor, scope="branch") == [own_id, transaction_id]


def test_agent_filter_narrows_branch_scope(supervisor, device, account, transaction_id):
    supervisor.collect_cash(account)

    assert list_ids(supervisor, scope="branch", agentId=device.agent.id) == [transaction_id]


def test_supervisor_cannot_read_another_branchs_transaction(other_branch_supervisor, transaction_id):
    assert other_branch_supervisor.get(f"/transactions/{transaction_id}").status_code == 404


@pytest.mark.usefixtures("transaction_id")
def test_agent_filter_does_not_reach_another_branch(other_branch_supervisor, device):
    assert list_ids(other_branch_supervisor, scope="branch", agentId=device.agent.id) == []


@pytest.mark.usefixtures("transaction_id")
def test_branch_summary_excludes_other_branches(other_branch_supervisor):
    summary = other_branch_supervisor.get("/transactions/summary", scope="branch").json()

    assert summary == {"count": 0, "amountMinor": 0}


def test_covering_supervisor_cannot_read_covered_history(factory, other_branch_supervisor, transaction_id):
    factory.update_record(factory.default_branch, covering_supervisor_id=other_branch_supervisor.agent.id)

    assert other_branch_supervisor.get(f"/transactions/{transaction_id}").status_code == 404


def test_history_requires_token(client, transaction_id):
    paths = ["/transactions", "/transactions/summary", f"/transactions/{transaction_id}"]

    assert [client.get(path).status_code for path in paths] == [401, 401, 401]
