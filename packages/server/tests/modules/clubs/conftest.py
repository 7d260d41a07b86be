import pytest

from tests.support.clubs import create_club
from tests.support.factories import UserFactory


@pytest.fixture
def admin(app):
    return UserFactory(display_name="Mina Park")


@pytest.fixture
def club(admin):
    return create_club(admin)
