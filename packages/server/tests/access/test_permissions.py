import re

import pytest

from featherline.core.realtime import LIVE_ROOM, room_guards
from tests.access.permission_table import ROOM_ROLES, ROWS
from tests.access.roles import ACCOUNT_NAMES, EVERYONE, GUEST, ORGANISERS, STAFF, build_personal_data
from tests.access.routing import find_rule

ENTRANT_NAMES = {"captain", "member", "teammate"}
# The accounts whose address a role has typed, to invite them or to add them to the staff.
TYPED_ADDRESS_NAMES = {"captain": {"invitee"}, "owner": STAFF}


@pytest.fixture(scope="module", params=ROWS, ids=str)
def row(request):
    return request.param


@pytest.fixture(scope="module")
def responses(sandbox, row):
    return {role: sandbox.send_row_request(role, row) for role in sorted(EVERYONE)}


def list_expected_statuses(app, row, role):
    if role in row.allowed_roles:
        # A role can be permitted and still meet a conflict, like a member who applies to their own club.
        return (200, 201, 204, 409)
    view = app.view_functions[find_rule(app, row.request_line)[1].endpoint]
    return (401,) if role in GUEST and view.access_level == "user" else (403, 404)


def find_personal_data(text):
    """Return the (account name, field) of each planted value in `text`, other than as a part of an id or token."""
    return {
        (name, field)
        for name in ACCOUNT_NAMES
        for field, value in build_personal_data(name).items()
        if re.search(rf"(?<![\w.-]){re.escape(str(value))}(?![\w-])", text)
    }


def can_read_field(role, account_name, field):
    is_own_entrant = role in ORGANISERS and account_name in ENTRANT_NAMES
    is_typed_address = field == "email" and account_name in TYPED_ADDRESS_NAMES.get(role, ())
    return role == account_name or is_own_entrant or is_typed_address


def test_every_route_has_a_row(migrated_app):
    rules = migrated_app.url_map.iter_rules()
    routes = {f"{method} {rule}" for rule in rules for method in rule.methods - {"HEAD", "OPTIONS"}}

    listed_routes = {"{} {}".format(*find_rule(migrated_app, row.request_line)) for row in ROWS}

    assert routes - listed_routes == set()


def test_route_admits_exactly_the_listed_roles(sandbox, row, responses):
    unexpected_responses = {
        role: (response.status_code, response.text[:200])
        for role, response in responses.items()
        if response.status_code not in list_expected_statuses(sandbox.app, row, role)
    }

    assert unexpected_responses == {}


def test_row_succeeds_for_some_permitted_role(row, responses):
    assert any(response.status_code < 300 for response in responses.values()) == bool(row.allowed_roles)


def test_response_holds_only_personal_data_that_its_role_may_read(responses):
    leaks = [
        (role, account_name, field)
        for role, response in responses.items()
        for account_name, field in find_personal_data(response.get_data().decode(errors="ignore"))
        if not can_read_field(role, account_name, field)
    ]

    assert leaks == []


def test_organiser_reads_personal_data_of_entrants(sandbox):
    response = sandbox.send_isolated_request("organiser", "GET /organiser/entries/$entry")

    expected_data = {(name, field) for name in ENTRANT_NAMES for field in ("email", "phone", "birth_year")}
    assert find_personal_data(response.text) == expected_data


def test_every_room_has_a_row(migrated_app):
    assert {room.partition(":")[0] for room in ROOM_ROLES} == {LIVE_ROOM, *room_guards}


@pytest.mark.parametrize("room", ROOM_ROLES)
def test_room_admits_exactly_the_listed_roles(sandbox, room):
    assert {role for role in EVERYONE if sandbox.can_join_room(role, room)} == ROOM_ROLES[room]
