"""Drafts, draft draws and unlisted events appear in no list, search, feed, statistic, share page or room."""

import pytest

from tests.access.event_scenario import EVENT_NAME, NAME_ONLY_PLAYER_NAME
from tests.access.permission_table import ROWS, VERSION
from tests.access.roles import ADMIN, EVERYONE, GUEST, STAFF, STRANGER
from tests.support.results import A_WINS

DRAFT, UNLISTED = {"status": "draft"}, {"isPublic": False}
RESULT = VERSION | {"status": "finished", "games": A_WINS}
MATCH_IDS = ["$match", "$live_match", "$finished_match", "$tie", "$rubber"]
EVENT_MARKERS = [EVENT_NAME, NAME_ONLY_PLAYER_NAME, *MATCH_IDS]
EVENT_ROOMS = ["event:$event", *(f"match:{match_id}" for match_id in MATCH_IDS)]

READS = [
    *(row.request_line for row in ROWS if row.request_line.startswith("GET")),
    "GET /events?query=kestrel",
    "GET /events?status=draft",
    "GET /players?query=kestrel",
    "GET /categories/$draft_category/draws",
    "GET /events/$event/matches?categoryId=$draft_category",
]
READS_BY_ID = [line for line in READS if any(name in line for name in ("$event", "$category", *MATCH_IDS))]
LIST_READS = [line for line in READS if line not in READS_BY_ID]

for_each_hidden_state = pytest.mark.parametrize("changes", [DRAFT, UNLISTED], ids=["draft", "unlisted"])


@pytest.fixture
def update_event(sandbox):
    def send_changes(changes):
        assert sandbox.send_request("owner", "PATCH /organiser/events/$event", changes).status_code == 200

    with sandbox.roll_back_changes():
        yield send_changes


def find_markers(sandbox, roles, request_lines, markers):
    """Return the (role, request line, marker) of each of `markers` in each response."""
    bodies = {(role, line): sandbox.send_isolated_request(role, line).data for role in roles for line in request_lines}
    return [
        (*request, marker)
        for request, body in bodies.items()
        for marker in markers
        if sandbox.substitute_values(marker).encode() in body
    ]


def load_win_counts(sandbox):
    def get_json(path):
        return sandbox.send_isolated_request("guest", f"GET {path}").json

    return {
        "career": get_json("/players/$member_player/career-stats")["totals"]["won"],
        "head_to_head": get_json("/head-to-head?sideA=$member_player&sideB=$captain_player")["winsA"],
        "club": get_json("/clubs/$club")["winCount"],
        "club_ranking": sum(row["won"] for row in get_json("/clubs/$club/ranking")["items"]),
    }


def test_public_event_is_in_lists_search_and_feed(sandbox):
    request_lines = {line for _, line, _ in find_markers(sandbox, STRANGER, LIST_READS, EVENT_MARKERS)}

    assert request_lines >= {"GET /events?query=kestrel", "GET /feed", "GET /matches/live", "GET /matches/recent"}


@for_each_hidden_state
def test_hidden_event_is_in_no_list_search_or_feed(sandbox, update_event, changes):
    update_event(changes)

    assert find_markers(sandbox, GUEST | STRANGER | ADMIN, LIST_READS, EVENT_MARKERS) == (
        # A follower of an unlisted event has its link.
        [("stranger", "GET /me/follows/events", EVENT_NAME)] if changes is UNLISTED else []
    )


def test_public_event_is_in_every_statistic(sandbox):
    assert load_win_counts(sandbox) == {"career": 1, "head_to_head": 1, "club": 1, "club_ranking": 1}


@for_each_hidden_state
def test_hidden_event_is_in_no_statistic(sandbox, update_event, changes):
    update_event(changes)

    assert load_win_counts(sandbox) == {"career": 0, "head_to_head": 0, "club": 0, "club_ranking": 0}


def test_result_in_draft_event_reaches_no_earlier_subscriber(sandbox, update_event, socket_events):
    update_event(DRAFT)

    sandbox.send_request("scorer", "PUT /organiser/matches/$match/result", RESULT)

    assert {event.name for event in socket_events} == {"event:update"}


def test_result_in_unlisted_event_reaches_only_its_own_rooms(sandbox, update_event, socket_events):
    update_event(UNLISTED)

    sandbox.send_request("scorer", "PUT /organiser/matches/$match/result", RESULT)

    assert {room.partition(":")[0] for event in socket_events for room in event.rooms} == {"event", "match"}


def test_draft_event_is_missing_on_every_route_that_takes_an_id(sandbox, update_event):
    update_event(DRAFT)

    statuses = {line: sandbox.send_isolated_request("stranger", line).status_code for line in READS_BY_ID}

    assert statuses == dict.fromkeys(READS_BY_ID, 404)


@pytest.mark.parametrize(("changes", "expected_roles"), [(DRAFT, STAFF), (UNLISTED, EVERYONE)])
def test_rooms_of_hidden_event_admit_whoever_may_read_it(sandbox, update_event, changes, expected_roles):
    update_event(changes)

    roles_by_room = {room: {role for role in EVERYONE if sandbox.can_join_room(role, room)} for room in EVENT_ROOMS}

    assert roles_by_room == dict.fromkeys(EVENT_ROOMS, expected_roles)


def test_draft_draw_is_visible_only_to_staff(sandbox):
    roles = GUEST | STRANGER | {"member", "scorer"}

    assert {role for role, _, _ in find_markers(sandbox, roles, READS, ["$draft_draw", "$draft_match"])} == {"scorer"}
