from featherline.modules.events.models import CategoryFormat
from tests.support.draws import create_draft_draw, create_published_draw


def post_swap(client, drawn, first_slot, second_slot):
    first, second = ({"drawId": slot.draw_id, "position": slot.position} for slot in (first_slot, second_slot))
    path = f"/organiser/categories/{drawn.category.id}/draws/swap"
    return client.post(path, user=drawn.organiser, json={"first": first, "second": second})


def test_swap_with_a_bye_moves_the_first_round_match(client):
    drawn = create_draft_draw(3)
    slots = drawn.draws[0].slots
    top_id, _, moved_id, bottom_id = (slot.entry_id for slot in slots)

    post_swap(client, drawn, slots[1], slots[2])

    expected_sides = [(top_id, moved_id), (None, bottom_id)]
    assert [(match.entry_a_id, match.entry_b_id) for match in drawn.list_matches()] == expected_sides


def test_two_byes_cannot_meet(client):
    drawn = create_draft_draw(6)
    slots = drawn.draws[0].slots

    assert post_swap(client, drawn, slots[0], slots[6]).json["code"] == "byes_meet"


def test_published_slots_can_be_swapped_and_other_results_stay(client):
    drawn = create_published_draw(8)
    played_match = drawn.finish_match(drawn.get_match(1, 1))
    slots = drawn.draws[0].slots
    moved_id = slots[7].entry_id

    post_swap(client, drawn, slots[2], slots[7])

    assert (drawn.get_match(1, 2).entry_a_id, drawn.get_match(2, 1).entry_a_id) == (moved_id, played_match.entry_a_id)


def test_slot_cannot_be_swapped_after_its_first_match_starts(client):
    drawn = create_published_draw()
    drawn.start_match(drawn.get_match(1, 1))
    slots = drawn.draws[0].slots

    assert post_swap(client, drawn, slots[0], slots[3]).json["code"] == "match_started"


def test_entries_can_change_groups(client):
    drawn = create_published_draw(6, format=CategoryFormat.GROUPS_KNOCKOUT)
    group_a, group_b, _ = drawn.draws
    moved_id = group_b.slots[0].entry_id

    post_swap(client, drawn, group_a.slots[0], group_b.slots[0])

    assert [match.entry_a_id for match in drawn.list_matches(draw_index=0)].count(moved_id) == 2


def test_qualifier_slots_swap_their_placeholders(client):
    drawn = create_draft_draw(4, format=CategoryFormat.GROUPS_KNOCKOUT)

    knockout = post_swap(client, drawn, *drawn.draws[-1].slots).json["items"][-1]

    assert knockout["slots"][0]["placeholder"] == knockout["matches"][0]["labelA"] == "Runner-up, Group A"


def test_group_slot_cannot_be_swapped_with_a_knockout_slot(client):
    drawn = create_draft_draw(4, format=CategoryFormat.GROUPS_KNOCKOUT)

    assert list(post_swap(client, drawn, *(draw.slots[0] for draw in drawn.draws)).json["fields"]) == ["second"]


def test_slot_of_another_category_is_refused(client):
    drawn, other_drawn = create_draft_draw(), create_draft_draw()

    response = post_swap(client, drawn, other_drawn.draws[0].slots[0], drawn.draws[0].slots[0])

    assert list(response.json["fields"]) == ["first"]
