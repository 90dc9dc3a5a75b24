import pytest

from fieldteller.audit.models import AuditEvent
from tests.support.back_office import get_field_errors, get_row_titles, reload_record


@pytest.fixture
def branch(factory):
    return factory.create_branch()


@pytest.fixture
def supervisor(factory):
    return factory.create_agent(role="supervisor")


def assign_covering_supervisor(browser, branch, agent):
    return browser.post(f"/branches/{branch.id}", name=branch.name, covering_supervisor_id=agent.id)


def test_added_branch_is_listed(browser):
    assert get_row_titles(browser.post("/branches/new", name=" Old Town ")) == ["Old Town"]


def test_name_that_differs_only_in_case_or_punctuation_is_refused(browser):
    browser.post("/branches/new", name="Old Town")

    assert list(get_field_errors(browser.post("/branches/new", name="old-town"))) == ["name"]


def test_rename_is_audited(browser, branch, factory):
    browser.post(f"/branches/{branch.id}", name="New Town", covering_supervisor_id="")

    assert (
        factory.count_rows(
            AuditEvent, AuditEvent.action == "branch.updated", AuditEvent.branch_id == branch.id
        )
        == 1
    )


def test_supervisor_of_another_branch_can_cover(browser, branch, supervisor, factory):
    assign_covering_supervisor(browser, branch, supervisor)

    assert reload_record(factory, branch).covering_supervisor_id == supervisor.id


def test_supervisor_cannot_cover_their_own_branch(browser, supervisor, factory):
    assert "covering_supervisor_id" in get_field_errors(
        assign_covering_supervisor(browser, factory.default_branch, supervisor)
    )


def test_agent_cannot_cover(browser, branch, factory):
    assert "covering_supervisor_id" in get_field_errors(
        assign_covering_supervisor(browser, branch, factory.create_agent())
    )


def test_deactivation_unassigns_the_covering_supervisor(browser, branch, supervisor, factory):
    assign_covering_supervisor(browser, branch, supervisor)

    browser.post(f"/agents/{supervisor.id}/deactivate")

    assert reload_record(factory, branch).covering_supervisor_id is None


def test_demotion_unassigns_the_covering_supervisor(browser, branch, supervisor, factory):
    assign_covering_supervisor(browser, branch, supervisor)
    fields = {"name": supervisor.name, "email": supervisor.email, "branch_id": supervisor.branch_id}

    browser.post(f"/agents/{supervisor.id}/edit", role="agent", **fields)

    assert reload_record(factory, branch).covering_supervisor_id is None
