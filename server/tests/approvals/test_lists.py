from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import event

from tests.support.responses import list_item_ids
from tests.support.submissions import approve_submission, reject_submission, submit_loan, submit_merchant


@pytest.fixture
def submission_ids(device, account, opening):
    """An opening, a merchant and a loan, oldest first."""
    merchant = submit_merchant(device, account)
    return [opening["id"], merchant["id"], submit_loan(device, merchant["id"])["id"]]


def test_approvals_are_paged_oldest_first(supervisor, submission_ids):
    first_page = supervisor.get("/approvals", limit=2)
    second_page = supervisor.get("/approvals", limit=2, cursor=first_page.json()["nextCursor"])

    assert list_item_ids(first_page) + list_item_ids(second_page) == submission_ids


@pytest.mark.usefixtures("submission_ids")
def test_summaries_have_title_and_amount_of_their_kind(supervisor):
    items = supervisor.get("/approvals").json()["items"]

    assert [(item["title"], item["amountMinor"]) for item in items] == [
        ("Winnie Akinyi", None),
        ("Corner Grocers", None),
        ("Corner Grocers", 12_000_00),
    ]


def test_cursor_before_year_1_in_utc_is_refused(supervisor):
    cursor = urlsafe_b64encode(b'["0001-01-01T00:00:00+05:00", "id"]').decode()

    assert supervisor.get("/approvals", cursor=cursor).status_code == 422


def test_approvals_are_filtered_by_kind(supervisor, submission_ids):
    assert list_item_ids(supervisor.get("/approvals", kind="loan")) == submission_ids[2:]


def test_decided_submission_leaves_approvals(supervisor, opening, submission_ids):
    approve_submission(supervisor, opening)

    assert list_item_ids(supervisor.get("/approvals")) == submission_ids[1:]


def test_decided_list_is_paged_latest_decision_first(supervisor, submission_ids):
    for submission_id in (submission_ids[1], submission_ids[0]):
        reject_submission(supervisor, {"id": submission_id})

    first_page = supervisor.get("/approvals", isDecided=True, limit=1)
    second_page = supervisor.get("/approvals", isDecided=True, cursor=first_page.json()["nextCursor"])

    assert list_item_ids(first_page) + list_item_ids(second_page) == submission_ids[:2]


@pytest.mark.usefixtures("submission_ids")
def test_counts_cover_submitted_items_by_kind(supervisor, opening):
    approve_submission(supervisor, opening)

    assert supervisor.get("/approvals/counts").json() == {
        "totalCount": 2,
        "countsByKind": {"loan": 1, "merchant": 1},
    }


@pytest.mark.usefixtures("opening")
def test_approvals_exclude_another_branch(outside_supervisor):
    assert list_item_ids(outside_supervisor.get("/approvals")) == []


def test_approvals_include_covered_branch(covering_supervisor, opening):
    assert list_item_ids(covering_supervisor.get("/approvals")) == [opening["id"]]


def test_covering_supervisor_sees_personal_details(covering_supervisor, opening):
    approval = covering_supervisor.get(f"/approvals/{opening['id']}").json()

    assert approval["submission"]["personalDetails"] == opening["personalDetails"]


@pytest.mark.parametrize("path", ["/approvals", "/approvals/counts", "/approvals/{id}"])
def test_approvals_are_forbidden_to_agent(device, opening, path):
    assert device.get(path.format(id=opening["id"])).status_code == 403


@pytest.mark.parametrize("path", ["/approvals/{id}", "/submissions/{id}"])
def test_detail_is_hidden_from_supervisor_of_another_branch(outside_supervisor, opening, path):
    assert outside_supervisor.get(path.format(id=opening["id"])).status_code == 404


def test_detail_is_hidden_from_another_agent(factory, opening):
    assert factory.create_device().get(f"/submissions/{opening['id']}").status_code == 404


def test_agent_lists_only_own_submissions_newest_first(factory, device, account, submission_ids):
    submit_merchant(factory.create_device(), account)

    assert list_item_ids(device.get("/submissions")) == submission_ids[::-1]


def test_own_submissions_are_filtered_by_kind(device, submission_ids):
    assert list_item_ids(device.get("/submissions", kind="merchant")) == [submission_ids[1]]


@pytest.mark.usefixtures("submission_ids")
def test_approved_filter_shows_new_account_number(device, supervisor, opening):
    account_number = approve_submission(supervisor, opening).json()["accountNumber"]

    items = device.get("/submissions", status="approved").json()["items"]

    assert [item["accountNumber"] for item in items] == [account_number]


@pytest.mark.usefixtures("submission_ids")
@pytest.mark.parametrize(
    "path",
    [
        "/approvals",
        "/approvals?isDecided=true&kind=loan",
        "/approvals/counts",
        "/submissions?status=rejected",
        "/merchants?q=corner",
        "/customers/{customer_id}/business",
    ],
)
def test_list_scans_no_table(context, supervisor, account, path):
    if not context.database.is_sqlite:
        pytest.skip("PostgreSQL prefers a sequential scan of a small table")
    plan_steps = []

    @event.listens_for(context.database.read_engine, "before_cursor_execute")
    def record_plan(_connection, cursor, statement, parameters, *_):
        plan_steps.extend(row[3] for row in cursor.execute(f"EXPLAIN QUERY PLAN {statement}", parameters))

    supervisor.get(path.format(customer_id=account.customer_id)).raise_for_status()

    assert plan_steps
    assert [step for step in plan_steps if step.startswith("SCAN")] == []
