import re
from uuid import uuid4

import pytest

from featherline.modules.events.models import EventStatus
from tests.support.clubs import create_club
from tests.support.factories import EventFactory, MatchFactory, PlayerFactory
from tests.support.play_sessions import create_session


def create_named_match(**attributes):
    return MatchFactory(sides=([PlayerFactory(name="Mina Park")], [PlayerFactory(name="Lena Vogt")]), **attributes)


@pytest.mark.parametrize(
    ("collection", "create_subject", "expected_title"),
    [
        ("events", lambda: EventFactory(name="Winter Open"), "Winter Open"),
        ("matches", create_named_match, "Mina Park v Lena Vogt"),
        ("players", lambda: PlayerFactory(name="Lena Vogt"), "Lena Vogt"),
        ("sessions", lambda: create_session(title="Club night"), "Club night"),
        ("clubs", lambda: create_club(name="Harbour Shuttlers"), "Harbour Shuttlers"),
    ],
)
def test_page_names_subject_and_links_to_app(client, collection, create_subject, expected_title):
    subject_path = f"{collection}/{create_subject().id}"

    html = client.get(f"/share/{subject_path}").text

    assert f"<h1>{expected_title}</h1>" in html
    assert f'href="featherline://{subject_path}"' in html


def test_open_graph_tags_have_result_and_public_url(client):
    path = f"/share/matches/{create_named_match(finished=True).id}"

    tags = dict(re.findall(r'property="og:(\w+)" content="(.*)"', client.get(path).text))

    assert tags["url"] == f"http://localhost:8080{path}"
    assert tags["description"].startswith("Score: 21–15, 21–18 · Winner: Mina Park")


def test_user_text_is_escaped(client):
    event = EventFactory(name='"><b>Open', venue="<b>Hall")

    assert "<b>" not in client.get(f"/share/events/{event.id}").text


def test_content_security_policy_allows_own_styles_only(client):
    response = client.get(f"/share/players/{PlayerFactory().id}")

    [nonce] = re.findall(r'<style nonce="(.+)">', response.text)

    assert response.headers["Content-Security-Policy"].startswith(f"default-src 'none'; style-src 'nonce-{nonce}';")


def test_unlisted_event_has_page(client):
    assert client.get(f"/share/events/{EventFactory(is_public=False).id}").status_code == 200


@pytest.mark.parametrize(
    "build_path",
    [
        lambda: f"events/{EventFactory(status=EventStatus.DRAFT).id}",
        lambda: f"matches/{MatchFactory(category__event__status=EventStatus.DRAFT).id}",
        lambda: f"matches/{MatchFactory(is_published=False).id}",
        lambda: f"players/{uuid4()}",
        lambda: f"entries/{uuid4()}",
        lambda: "players/1f87",
    ],
)
def test_hidden_or_unknown_subject_returns_404_page(client, build_path):
    response = client.get(f"/share/{build_path()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
