import pytest

from featherline.core.http import MEGABYTE
from tests.support.factories import UserFactory


@pytest.mark.parametrize(
    "body",
    ['{"displayName": ', "[]", "null", '"Mina"', b"\xff\xfe\xfd", pytest.param("[" * 100_000, id="deeply-nested")],
)
def test_body_that_is_not_a_json_object_returns_422(client, body):
    response = client.patch("/me", user=UserFactory(), data=body, content_type="application/json")

    assert (response.status_code, response.json["fields"]) == (422, {"body": "Send the body as a JSON object"})


@pytest.mark.parametrize("content_type", ["application/x-www-form-urlencoded", "multipart/form-data"])
def test_form_sent_to_json_route_returns_422(client, content_type):
    response = client.patch("/me", user=UserFactory(), data={"displayName": "Mina"}, content_type=content_type)

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


def test_empty_body_is_accepted_with_any_content_type(client):
    environ = {"CONTENT_TYPE": "application/x-www-form-urlencoded", "CONTENT_LENGTH": "0"}

    assert client.patch("/me", user=UserFactory(), environ_overrides=environ).status_code == 200


def test_missing_body_names_required_fields(client):
    assert client.post("/auth/verify").json["fields"] == {"email": "This is required", "code": "This is required"}


@pytest.mark.parametrize("display_name", ["Mi\0na", "Mi\ud800na"], ids=["nul", "lone-surrogate"])
def test_unstorable_character_in_body_returns_422(client, display_name):
    response = client.patch("/me", user=UserFactory(), json={"displayName": display_name})

    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


def test_name_of_separator_characters_is_missing(client):
    response = client.patch("/me", user=UserFactory(), json={"displayName": "\x1f"})

    assert (response.status_code, response.json["fields"]) == (422, {"displayName": "This is required"})


def test_nul_character_in_query_returns_422(client):
    response = client.get("/events", query_string={"query": "Op\0en"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["query"])


def test_body_over_one_megabyte_returns_413(client):
    response = client.post("/auth/code", json={"email": "a" * MEGABYTE})

    assert (response.status_code, response.json["message"]) == (413, "That is too large. The limit is 1 MB.")
