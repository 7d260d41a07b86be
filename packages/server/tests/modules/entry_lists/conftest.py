import pytest

from tests.support.entry_lists import EntryListClient


@pytest.fixture
def organiser(client):
    return EntryListClient(client)
