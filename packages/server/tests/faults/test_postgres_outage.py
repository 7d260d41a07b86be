import psycopg
import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError


def test_first_request_after_restart_succeeds(deployment, server):
    deployment.postgres.kill()
    deployment.postgres.start()

    assert server.send_request("GET", "/events").status_code == 200


def test_write_that_waits_for_a_lock_times_out_with_503(deployment, server, sample_data):
    path = f"/organiser/events/{sample_data.event_id}/schedule/jobs"

    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("SELECT 1 FROM events FOR UPDATE")
        response = server.send_request("POST", path, sample_data.organiser_token)

    assert response.status_code == 503


def test_handshake_that_cannot_be_verified_is_refused(deployment, sample_data, connect_socket):
    with deployment.postgres.simulate_crash(), pytest.raises(SocketConnectionError):
        connect_socket(sample_data.organiser_token)


def test_failed_subscription_closes_socket(deployment, sample_data, connect_socket):
    socket = connect_socket()

    with deployment.postgres.simulate_crash():
        socket.emit("subscribe", {"room": f"event:{sample_data.event_id}"})

        assert socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT
