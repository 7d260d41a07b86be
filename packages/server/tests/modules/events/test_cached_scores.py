import pytest

from featherline.core.database import commit_transaction
from featherline.core.response_cache import get_local_entry
from featherline.modules.event_listing import queries
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import CategoryFormat
from featherline.rules.scoring import GameScore, MatchStatus
from featherline.rules.team_ties import MatchResult
from tests.support.draws import create_published_draw
from tests.support.factories import EventFactory

PATH_TEMPLATES = ["/categories/{0.id}/draws", "/events/{0.event_id}/matches"]


def save_running_score(drawn, match_index, point_count):
    drawn.save_result(drawn.list_matches()[match_index], MatchResult(MatchStatus.LIVE, (GameScore(point_count, 0),)))


def create_draw_with_live_matches(**category_fields):
    drawn = create_published_draw(**category_fields)
    for match in drawn.list_matches()[:2]:
        drawn.start_match(match)
    return drawn


def render_uncached_body(client, drawn, path):
    lock_event(drawn.category.event_id)
    return client.get(path).data


@pytest.mark.parametrize("category_format", [CategoryFormat.KNOCKOUT, CategoryFormat.GROUPS])
@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_rallies_update_cached_body_in_two_queries(client, record_queries, path_template, category_format):
    drawn = create_draw_with_live_matches(format=category_format, name="Élite")
    path = path_template.format(drawn.category)
    client.get(path)
    for match_index in range(2):
        save_running_score(drawn, match_index, 7)
        commit_transaction()

    with record_queries() as statements:
        body = client.get(path).data

    assert (body, len(statements)) == (render_uncached_body(client, drawn, path), 2)


def rename_event(drawn):
    lock_event(drawn.category.event_id).name = "Renamed"


def finish_second_match(drawn):
    drawn.finish_match(drawn.list_matches()[1])


def save_rally(drawn):
    save_running_score(drawn, 0, 7)


@pytest.mark.parametrize(
    "transactions",
    [
        [[rename_event], [save_rally]],
        [[save_rally], [rename_event]],
        [[rename_event, save_rally]],
        [[save_rally, rename_event]],
        [[finish_second_match], [save_rally]],
    ],
)
def test_other_write_next_to_a_rally_reaches_cached_body(client, transactions):
    drawn = create_draw_with_live_matches()
    path = f"/categories/{drawn.category.id}/draws"
    client.get(path)

    for writes in transactions:
        for write in writes:
            write(drawn)
        commit_transaction()

    assert client.get(path).data == render_uncached_body(client, drawn, path)


def test_concurrent_misses_render_once(client, monkeypatch):
    event_id, rendered_ids, load_event = EventFactory().id, [], queries.load_event
    monkeypatch.setattr(queries, "load_event", lambda event_id: rendered_ids.append(event_id) or load_event(event_id))

    client.send_concurrently([("GET", f"/events/{event_id}", None, None)] * 8)

    assert rendered_ids == [event_id]


def test_process_without_local_copy_reads_body_from_redis(client, record_queries):
    path = f"/events/{EventFactory().id}"
    expected_body = client.get(path).data
    get_local_entry.cache_clear()

    with record_queries() as statements:
        body = client.get(path).data

    assert (body, len(statements)) == (expected_body, 1)
