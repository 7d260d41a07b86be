"""Plays small categories at random through the services, and checks the draws that spectators get."""

from contextlib import suppress
from random import Random

import pytest
from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.draws.responses import load_draw_responses
from featherline.modules.draws.state import get_match_state
from featherline.modules.events.models import CategoryFormat
from featherline.modules.matches.models import Match
from featherline.modules.results.service import clear_result
from tests.support.draw_properties import assert_consistent_knockout, build_random_result, is_playable
from tests.support.draws import create_published_draw


def load_draws(drawn):
    return load_draw_responses([draw.id for draw in drawn.draws])


def serialize_without_versions(draws):
    return [draw.model_dump(exclude={"matches": {"__all__": {"version"}}}) for draw in draws]


def list_matches(predicate):
    statement = select(Match).join(Draw).order_by(Draw.position, Match.round_number, Match.position)
    return [match for match in db.session.scalars(statement) if predicate(get_match_state(match))]


def assert_consistent_draws(draws):
    players_by_entry_id = {slot.entry_id: slot.players for draw in draws for slot in draw.slots} | {None: []}
    for match in (match for draw in draws for match in draw.matches):
        assert match.side_a == players_by_entry_id[match.entry_a_id]
        assert match.side_b == players_by_entry_id[match.entry_b_id]

    *groups, last_draw = draws
    if last_draw.draw_type is DrawType.KNOCKOUT:
        states = {(match.round_number, match.position): get_match_state(match) for match in last_draw.matches}
        assert_consistent_knockout([slot.entry_id for slot in last_draw.slots], states)
        qualified_ids = {row.entry_id for group in groups for row in group.standings if row.is_qualified}
        assert {slot.entry_id for slot in last_draw.slots if slot.placeholder and slot.entry_id} == qualified_ids


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("entry_count", [2, 5, 11])
@pytest.mark.parametrize("category_format", CategoryFormat)
def test_random_play_is_reversible_and_ends_in_a_consistent_draw(category_format, entry_count):
    random = Random(entry_count)
    options = {"has_third_place_match": True, "group_count": max(1, entry_count // 3)}
    drawn = create_published_draw(entry_count, format=category_format, options=options)
    draws = load_draws(drawn)

    while matches := list_matches(is_playable):
        match = random.choice(matches)
        drawn.save_result(match, build_random_result(random))
        clear_result(match, drawn.organiser, match.version)
        assert serialize_without_versions(load_draws(drawn)) == serialize_without_versions(draws)

        drawn.save_result(match, build_random_result(random))
        corrected_match = random.choice(list_matches(lambda state: state.status.is_complete))
        with suppress(ConflictError), db.session.begin_nested():
            drawn.save_result(corrected_match, build_random_result(random))
        if random.random() < 0.2:
            withdraw_entry(random.choice(drawn.entries).id, drawn.organiser)
        draws = load_draws(drawn)
        assert_consistent_draws(draws)

    assert list_matches(lambda state: not state.status.is_complete) == []
