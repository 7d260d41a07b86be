import pytest
from flask import Flask, request

from featherline.config import load_settings
from featherline.core.http import init_http


@pytest.fixture
def create_client(migrated_app, monkeypatch):
    """Takes settings, and returns the client of an application whose one route responds with the client's address."""

    def create(**environment):
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        app = Flask("test")
        app.add_url_rule("/", "get_address", lambda: request.remote_addr)
        init_http(app, load_settings())
        return app.test_client()

    return create


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_response_has_security_headers(client, path):
    expected_headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }

    assert dict(client.get(path).headers).items() >= expected_headers.items()


@pytest.mark.parametrize(("scheme", "expected_header"), [("https", "max-age=31536000"), ("http", None)])
def test_hsts_follows_scheme_of_public_url(create_client, scheme, expected_header):
    response = create_client(PUBLIC_URL=f"{scheme}://example.com").get("/")

    assert response.headers.get("Strict-Transport-Security") == expected_header


@pytest.mark.parametrize(
    ("cors_origins", "origin", "is_allowed"),
    [
        ("", "https://example.com", True),
        ("", "https://example.org", False),
        ("", "https://example.com.example.org", False),
        ("", "http://example.com", False),
        ("", "null", False),
        ("https://example.net, https://example.org/", "https://example.org", True),
    ],
)
def test_cors_allows_only_configured_origins(create_client, cors_origins, origin, is_allowed):
    client = create_client(PUBLIC_URL="https://example.com", CORS_ORIGINS=cors_origins)

    response = client.get("/", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == (origin if is_allowed else None)


@pytest.mark.parametrize(("proxy_count", "expected_address"), [("", "127.0.0.1"), ("1", "192.0.2.2")])
def test_forwarded_address_is_read_only_from_trusted_proxies(create_client, proxy_count, expected_address):
    client = create_client(TRUSTED_PROXY_COUNT=proxy_count)

    assert client.get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}).text == expected_address


def test_socket_handshake_refuses_other_origin(client):
    response = client.get("/socket.io/?EIO=4&transport=polling", headers={"Origin": "https://example.org"})

    assert (response.status_code, response.text) == (400, '"Not an accepted origin."')
