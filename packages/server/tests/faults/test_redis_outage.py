import pytest

from tests.faults.processes import wait_until

PUBLIC_PATHS = [
    "/events",
    "/events/{event_id}",
    "/events/{event_id}/matches",
    "/events/{event_id}/estimates",
    "/matches/{match_id}",
    "/sessions",
    "/clubs",
]


@pytest.mark.parametrize("fault_name", ["simulate_crash", "simulate_hang"])
def test_public_reads_continue(deployment, server, sample_data, fault_name):
    paths = [path.format(**vars(sample_data)) for path in PUBLIC_PATHS]

    with getattr(deployment.redis, fault_name)():
        status_codes = {path: server.send_request("GET", path).status_code for path in paths}

    assert status_codes == dict.fromkeys(paths, 200)


def test_sign_in_returns_503_without_its_rate_limit(deployment, server):
    with deployment.redis.simulate_crash():
        response = server.send_request("POST", "/auth/verify", json={"email": "mina@example.com", "code": "000000"})

    assert response.status_code == 503


@pytest.mark.parametrize("fault_name", ["simulate_crash", "simulate_hang"])
def test_spectator_is_told_to_refetch_and_receives_later_scores(
    deployment, sample_data, rally_writer, connect_socket, fault_name
):
    socket = connect_socket()
    with getattr(deployment.redis, fault_name)():
        rally_writer.send_write()
    socket.wait_for_event("sync:required")
    socket.subscribe_to_room(f"match:{sample_data.match_id}")

    def has_received_new_score():
        rally_writer.send_write()
        return not socket.payload_queues["match:update"].empty()

    wait_until(has_received_new_score)


def test_signed_in_socket_connects_during_outage(deployment, account, connect_socket):
    with deployment.redis.simulate_crash():
        assert connect_socket(account.token).subscribe_to_room(f"user:{account.id}") is True


def test_sign_out_during_outage_closes_only_its_socket(deployment, server, sample_data, account, connect_socket):
    revoked_socket, other_socket = connect_socket(account.token), connect_socket(sample_data.organiser_token)

    with deployment.redis.simulate_crash():
        server.send_request("POST", "/auth/sign-out", account.token)

    assert revoked_socket.wait_for_event("disconnect") == revoked_socket.reason.SERVER_DISCONNECT
    assert other_socket.subscribe_to_room("live") is True
