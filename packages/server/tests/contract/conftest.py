"""These tests act as an outside script: they reach the server only through HTTP, WebSocket and email."""

import pytest

from tests.contract.deployment import run_deployment
from tests.contract.tournament import Tournament
from tests.support.storage import clear_storage


@pytest.fixture(scope="package")
def deployment(migrated_app):
    with migrated_app.app_context():
        clear_storage()
    with run_deployment() as deployment:
        yield deployment


@pytest.fixture
def guest(deployment):
    return deployment.guest


@pytest.fixture
def user(deployment):
    return deployment.create_user("Mina Park")


@pytest.fixture
def other_user(deployment):
    return deployment.create_user("Theo Marsh")


@pytest.fixture
def tournament(deployment):
    return Tournament(deployment.create_user("Olivia Grant"))


@pytest.fixture
def subscribe_to_room(deployment):
    sockets = []

    def subscribe(api_user, room):
        sockets.append(api_user.connect_socket())
        assert sockets[-1].subscribe_to_room(room)
        return sockets[-1]

    yield subscribe
    for socket in sockets:
        socket.disconnect()
