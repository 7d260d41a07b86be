import pytest

from featherline.core.database import commit_transaction
from featherline.rules.scoring import MatchStatus
from tests.support.client import build_auth_headers
from tests.support.factories import MatchFactory, PlayerFactory
from tests.support.follows import create_follower


@pytest.mark.parametrize(
    ("path_template", "expected_count"),
    [
        ("/players", 1),
        ("/players?query=player", 1),
        ("/players/suggestions", 2),
        ("/players/{0}", 1),
        ("/players/{0}/matches", 3),
        ("/players/{0}/career-stats", 3),
        ("/head-to-head?sideA={0}&sideB={1}", 4),
        ("/me/follows", 3),
        ("/me/follows/players", 2),
        ("/me/follows/events", 2),
        ("/matches/live", 3),
        ("/matches/recent", 2),
        ("/feed", 3),
    ],
)
def test_read_uses_fixed_number_of_queries(client, record_queries, path_template, expected_count):
    players = PlayerFactory.create_batch(4)
    sides = (players[:1], players[1:2])
    matches = MatchFactory.create_batch(3, sides=sides, finished=True)
    MatchFactory.create_batch(3, sides=sides, status=MatchStatus.LIVE)
    headers = build_auth_headers(create_follower(*players[:2], *(match.event for match in matches)))
    path = path_template.format(*(player.id for player in players))
    commit_transaction()

    with record_queries() as statements:
        response = client.get(path, headers=headers)

    assert (response.status_code, len(statements)) == (200, expected_count)
