import pytest

from tests.support.match_day import MatchDay, UmpirePad


@pytest.fixture
def match_day(client, time_machine):
    return MatchDay(client, time_machine)


@pytest.fixture
def pad(match_day):
    return UmpirePad(match_day)
