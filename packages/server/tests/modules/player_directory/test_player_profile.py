from uuid import uuid4

import pytest

from featherline.modules.events.models import EventStatus
from featherline.rules.scoring import MatchStatus
from tests.support.clubs import create_club
from tests.support.factories import MatchFactory, PlayerFactory, UserFactory


def test_profile_has_public_fields_only(client):
    user = UserFactory(display_name="Lena Vogt", phone="+447700900001", birth_year=1990)
    club = create_club(user, "Harbour Shuttlers")
    user.player.bio_text = "Left-handed."

    assert client.get(f"/players/{user.player_id}").json == {
        "id": str(user.player_id),
        "userId": str(user.id),
        "source": "platform",
        "externalId": None,
        "name": "Lena Vogt",
        "shortName": None,
        "nationality": None,
        "avatarUrl": None,
        "bioText": "Left-handed.",
        "anonymised": False,
        "clubId": str(club.id),
        "clubName": "Harbour Shuttlers",
    }


def test_unsearchable_player_has_profile(client):
    assert client.get(f"/players/{PlayerFactory(is_searchable=False).id}").status_code == 200


@pytest.mark.parametrize("suffix", ["", "/matches", "/career-stats"])
def test_unknown_player_returns_404(client, suffix):
    assert client.get(f"/players/{uuid4()}{suffix}").status_code == 404


def test_history_pages_newest_first(client):
    player = PlayerFactory()
    matches = MatchFactory.create_batch(3, sides=([player], [PlayerFactory()]), finished=True)
    MatchFactory(finished=True)
    path = f"/players/{player.id}/matches?limit=2"

    first_page = client.get(path).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json

    match_ids = [match["id"] for match in first_page["items"] + second_page["items"]]
    assert match_ids == [str(match.id) for match in reversed(matches)]


@pytest.mark.parametrize(
    ("attributes", "expected_count"),
    [
        ({"status": MatchStatus.WALKOVER}, 1),
        ({"is_published": False}, 0),
        ({"category__event__is_public": False}, 0),
        ({"category__event__status": EventStatus.DRAFT}, 0),
    ],
)
def test_history_has_listed_matches_only(client, attributes, expected_count):
    player = PlayerFactory()
    MatchFactory(sides=([player], [PlayerFactory()]), **attributes)

    assert len(client.get(f"/players/{player.id}/matches").json["items"]) == expected_count
