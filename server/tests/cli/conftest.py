import pytest

from tests.support.databases import create_empty_database
from tests.support.production import create_environment


@pytest.fixture
def environment(settings):
    """Valid production settings for the migrated database of `context`."""
    return create_environment(settings.data_directory, settings.get_database_url())


@pytest.fixture
def empty_environment(tmp_path):
    """Valid production settings for a database that has not been migrated."""
    with create_empty_database(tmp_path) as database_url:
        yield create_environment(tmp_path, database_url)
