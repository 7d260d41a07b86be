import pytest

from tests.support.live_servers import SocketClient, run_live_server


@pytest.fixture(scope="module")
def live_servers(migrated_app):
    """Two API instances on the test database and Redis index."""
    with run_live_server() as first_server, run_live_server() as second_server:
        yield first_server, second_server


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(server, **connect_options):
        sockets.append(SocketClient(server, **connect_options))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.disconnect()
