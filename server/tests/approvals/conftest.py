import pytest

from tests.support.submissions import submit_opening


@pytest.fixture
def outside_supervisor(factory):
    """A supervisor of another branch, who does not cover the default one."""
    return factory.create_supervisor_device(branch=factory.create_branch())


@pytest.fixture
def covering_supervisor(factory, outside_supervisor):
    factory.update_record(factory.default_branch, covering_supervisor_id=outside_supervisor.agent.id)
    return outside_supervisor


@pytest.fixture
def opening(factory, device):
    return submit_opening(device, factory.create_customer(full_name="Winnie Akinyi").id)
