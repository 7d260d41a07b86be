import pytest

from tests.support.factories import UserFactory
from tests.support.play_sessions import create_attendee, create_session


@pytest.fixture
def host(app):
    return UserFactory(display_name="Mina Park", gender="f")


@pytest.fixture
def play_session(host):
    return create_session(host, courtCount=2)


@pytest.fixture
def path(play_session):
    return f"/sessions/{play_session.id}"


@pytest.fixture
def opponent(play_session):
    return create_attendee(play_session, display_name="Ada Lund", gender="f")


@pytest.fixture
def build_match_body(host, opponent):
    """Builds a singles match of `host` against `opponent` from `(a, b)` scores."""

    def build_body(*scores, **fields):
        games = [{"a": a, "b": b} for a, b in scores]
        return {"discipline": "WS", "sideA": [host.player_id], "sideB": [opponent.player_id], "games": games} | fields

    return build_body


@pytest.fixture
def post_match(client, host, path, build_match_body):
    return lambda *scores, **fields: client.post(f"{path}/matches", user=host, json=build_match_body(*scores, **fields))
