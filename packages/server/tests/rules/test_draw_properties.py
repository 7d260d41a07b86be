"""Plays categories of 2 to 128 entries at random, on the rules alone."""

from copy import copy
from itertools import combinations
from random import Random

import pytest

from featherline.rules.advancement import (
    DrawState,
    Participant,
    find_blocking_match,
    has_started,
    plan_group,
    plan_knockout,
)
from featherline.rules.groups import draw_groups, suggest_group_count
from featherline.rules.knockout import arrange_qualifiers, draw_knockout
from featherline.rules.score_totals import compute_game_totals
from featherline.rules.standings import Group, GroupMatch, list_qualified_entry_ids
from featherline.rules.team_ties import MatchResult
from tests.support.draw_properties import assert_consistent_knockout, build_random_result, is_playable
from tests.support.entrants import build_entrants

KNOCKOUT = "knockout"
ENTRY_COUNTS = [*range(2, 19), 23, 31, 32, 33, 47, 64, 65, 100, 127, 128]


class StartedMatchError(Exception):
    pass


class CategoryModel:
    """An immutable category. A draw's id is its group index or `KNOCKOUT`."""

    def __init__(self, category_format, entry_count):
        self.entrants = build_entrants(entry_count, seed_count=entry_count // 4)
        self.games, self.states, self.withdrawn_ids, self.qualifiers = {}, {}, frozenset(), []
        group_count = suggest_group_count(entry_count, has_knockout=True)

        if category_format == "knockout":
            draws = {KNOCKOUT: draw_knockout(self.entrants, entry_count)}
        else:
            draws = dict(enumerate(draw_groups(self.entrants, group_count, entry_count)))
        self.slots = {key: [slot and Participant(slot.entry_id) for slot in slots] for key, slots in draws.items()}
        if category_format == "groups_knockout":
            self.qualifiers = arrange_qualifiers(group_count, 2)
            self.slots[KNOCKOUT] = [qualifier and Participant(is_pending=True) for qualifier in self.qualifiers]
        self.recompute_draws(list(self.slots))

    def recompute_draws(self, draw_ids):
        self.states, self.slots = dict(self.states), dict(self.slots)
        for draw_id in draw_ids:
            draw = DrawState(self.slots[draw_id], self.states.get(draw_id, {}), self.withdrawn_ids)
            plan = plan_knockout(draw, has_third_place_match=True) if draw_id == KNOCKOUT else plan_group(draw)
            if find_blocking_match(draw, plan):
                raise StartedMatchError
            self.states[draw_id] = {key: planned.state for key, planned in plan.items()}
            if draw_id != KNOCKOUT and self.qualifiers:
                self.update_qualifiers(draw_id)
        return self

    def update_qualifiers(self, group_index):
        matches = [
            GroupMatch(state, compute_game_totals(self.games.get((group_index, key), ())))
            for key, state in self.states[group_index].items()
        ]
        entry_ids = list_qualified_entry_ids(Group([slot.entry_id for slot in self.slots[group_index]], matches))

        slots = list(self.slots[KNOCKOUT])
        for index, qualifier in enumerate(self.qualifiers):
            if qualifier and qualifier.group_index == group_index:
                slots[index] = Participant(entry_ids[qualifier.rank - 1]) if entry_ids else Participant(is_pending=True)
        if slots != self.slots[KNOCKOUT]:
            self.slots[KNOCKOUT] = slots
            self.recompute_draws([KNOCKOUT])

    def apply_result(self, match_id, result):
        draw_id, key = match_id
        state = self.states[draw_id][key]._replace(status=result.status, winner=result.winner)
        model = copy(self)
        model.games = self.games | {match_id: result.games}
        model.states = self.states | {draw_id: self.states[draw_id] | {key: state}}
        return model.recompute_draws([draw_id])

    def apply_withdrawal(self, entry_id):
        model = copy(self)
        model.withdrawn_ids = self.withdrawn_ids | {entry_id}
        return model.recompute_draws(list(self.slots))

    def list_match_ids(self, predicate):
        return [(draw_id, key) for draw_id, states in self.states.items() for key in states if predicate(states[key])]


def apply_random_correction(model, random):
    match_id = random.choice(model.list_match_ids(lambda state: has_started(state, model.withdrawn_ids)) or [None])
    try:
        result = random.choice([MatchResult(), build_random_result(random)])
        return model.apply_result(match_id, result) if match_id else model
    except StartedMatchError:
        return model


def assert_consistent_category(model):
    for draw_id, states in model.states.items():
        entry_ids = [slot and slot.entry_id for slot in model.slots[draw_id]]
        if draw_id == KNOCKOUT:
            assert_consistent_knockout(entry_ids, states)
        else:
            assert {state.entry_ids for state in states.values()} == set(combinations(entry_ids, 2))

    assert model.list_match_ids(lambda state: is_playable(state) and model.withdrawn_ids & set(state.entry_ids)) == []


@pytest.mark.parametrize("entry_count", ENTRY_COUNTS)
@pytest.mark.parametrize("category_format", ["knockout", "groups", "groups_knockout"])
def test_random_play_is_reversible_and_ends_in_a_consistent_draw(category_format, entry_count):
    random = Random(entry_count)
    model = CategoryModel(category_format, entry_count)

    while match_ids := model.list_match_ids(is_playable):
        match_id = random.choice(match_ids)
        previous_model, model = model, model.apply_result(match_id, build_random_result(random))
        restored_model = model.apply_result(match_id, MatchResult())
        assert (restored_model.states, restored_model.slots) == (previous_model.states, previous_model.slots)

        if random.random() < 0.3:
            model = apply_random_correction(model, random)
        if random.random() < 0.1:
            model = model.apply_withdrawal(random.choice(model.entrants).entry_id)
        assert_consistent_category(model)

    assert model.list_match_ids(lambda state: not state.status.is_complete) == []
