import pytest

from tests.support.factories import UserFactory


@pytest.fixture
def admin(app):
    return UserFactory(is_platform_admin=True)
