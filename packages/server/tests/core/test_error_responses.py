import pytest
from redis import ConnectionError as RedisConnectionError

from featherline.core.resources import get_redis, get_settings


@pytest.fixture
def fail_redis_ping(app, monkeypatch):
    def fail_with(error):
        def raise_error():
            raise error

        monkeypatch.setattr(get_redis(), "ping", raise_error)

    return fail_with


@pytest.mark.parametrize("path", ["/unknown", "/events/not-a-uuid"])
def test_unknown_route_returns_json_404(client, path):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(("method", "expected_status"), [("OPTIONS", 204), ("GET", 404)])
def test_browser_can_read_the_404_of_a_malformed_id(client, method, expected_status):
    origin = get_settings().public_origin
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}

    response = client.open("/players/junk", method=method, headers=headers)

    assert (response.status_code, response.access_control_allow_origin) == (expected_status, origin)


def test_unsupported_method_returns_405_with_allowed_methods(client):
    response = client.delete("/health")

    assert (response.status_code, response.json["code"], "GET" in response.allow) == (405, "method_not_allowed", True)


def test_redis_outage_returns_503(client, fail_redis_ping):
    fail_redis_ping(RedisConnectionError())

    assert client.get("/health/ready").status_code == 503


def test_unhandled_error_hides_its_message(client, fail_redis_ping):
    fail_redis_ping(RuntimeError("internal detail"))

    response = client.get("/health/ready")

    assert (response.status_code, response.json["message"]) == (500, "Something went wrong on our side. Try again.")
