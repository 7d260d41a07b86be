import pytest

from tests.support.scheduling import ScheduleClient, create_one_day_draw


@pytest.fixture
def drawn(app):
    """A published knockout of two semi-finals and a final."""
    return create_one_day_draw()


@pytest.fixture
def schedule(client, drawn):
    return ScheduleClient(client, drawn)
