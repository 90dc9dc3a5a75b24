import pytest

from fieldteller.agents.models import AgentRole
from fieldteller.audit.service import record_audit_event
from fieldteller.live.service import TopicPoller


class Subscribers:
    """The sessions in and around the default branch, by their relation to `agent`."""

    def __init__(self, factory):
        other_branch = factory.create_branch()
        self.factory = factory
        self.devices = {
            "agent": factory.create_device(),
            "other_agent": factory.create_device(),
            "supervisor": factory.create_supervisor_device(),
            "covering_supervisor": factory.create_supervisor_device(branch=other_branch),
            "other_supervisor": factory.create_supervisor_device(branch=other_branch),
        }
        self.agent_id = self.devices["agent"].agent.id
        covering_id = self.devices["covering_supervisor"].agent.id
        factory.update_record(factory.default_branch, covering_supervisor_id=covering_id)
        self.poller = TopicPoller(factory.database)
        self.poll_topics()

    def record_event(self, action, **values):
        defaults = {
            "actor_id": self.devices["supervisor"].agent.id,
            "branch_id": self.factory.default_branch.id,
        }
        with self.factory.database.write() as db:
            record_audit_event(db, action, **{**defaults, **values})

    def poll_topics(self):
        """Return the topics of each session that receives any."""
        names = {device.session_id: name for name, device in self.devices.items()}
        return {names[id_]: topics for id_, topics in self.poller.poll_topics(list(names)).items() if topics}


@pytest.fixture
def subscribers(factory):
    return Subscribers(factory)


def test_collection_reaches_its_agent_and_supervisors_only(account, subscribers):
    subscribers.devices["agent"].collect_cash(account)

    assert subscribers.poll_topics() == {
        "agent": {"transactions", "cash"},
        "supervisor": {"transactions", "cash"},
        "covering_supervisor": {"cash"},
    }


def test_reversal_reaches_agent_named_in_details(subscribers):
    subscribers.record_event("transaction.reversed", details={"agentId": subscribers.agent_id})

    assert subscribers.poll_topics()["agent"] == {"transactions", "cash"}


def test_submission_reaches_its_agent_and_approvers_only(subscribers):
    subscribers.record_event(
        "submission.submitted", details={"kind": "loan", "agentId": subscribers.agent_id}
    )

    assert subscribers.poll_topics() == {
        "agent": {"submissions"},
        "supervisor": {"approvals", "submissions"},
        "covering_supervisor": {"approvals", "submissions"},
    }


@pytest.mark.parametrize(
    ("action", "kind", "expected_topics"),
    [
        ("submission.approved", "account_opening", {"submissions", "customers"}),
        ("submission.rejected", "account_opening", {"submissions"}),
        ("submission.approved", "merchant", {"submissions", "merchants"}),
        ("submission.approved", "reversal", {"submissions", "transactions", "cash"}),
        ("submission.rejected", "handover", {"submissions", "cash"}),
    ],
)
def test_decision_reports_what_it_changed_to_agent(subscribers, action, kind, expected_topics):
    subscribers.record_event(action, details={"kind": kind, "agentId": subscribers.agent_id})

    assert subscribers.poll_topics()["agent"] == expected_topics


@pytest.mark.parametrize("action", ["account.frozen", "customer.updated"])
def test_customer_change_reaches_its_branch(subscribers, action):
    subscribers.record_event(action)

    assert subscribers.poll_topics() == {
        name: {"customers"} for name in ("agent", "other_agent", "supervisor")
    }


def test_agent_change_reaches_that_agent_only(subscribers):
    subscribers.record_event("agent.updated", subject_id=subscribers.agent_id)

    assert subscribers.poll_topics() == {"agent": {"profile"}}


def test_branch_change_refreshes_covering_supervisors_approvals(subscribers):
    subscribers.record_event("branch.updated")

    assert subscribers.poll_topics()["covering_supervisor"] == {"approvals", "cash"}


def test_bank_change_reaches_every_session(subscribers):
    subscribers.record_event("bank.updated", branch_id=None)

    assert subscribers.poll_topics() == {name: {"branding", "profile"} for name in subscribers.devices}


def test_routine_events_reach_no_session(subscribers):
    for action in ("agent.signed_in", "customer.registered", "administrator.signed_in"):
        subscribers.record_event(action)

    assert subscribers.poll_topics() == {}


def test_demoted_supervisor_receives_no_branch_events(factory, account, subscribers):
    factory.update_record(subscribers.devices["supervisor"].agent, role=AgentRole.AGENT)

    subscribers.devices["agent"].collect_cash(account)

    assert "supervisor" not in subscribers.poll_topics()
