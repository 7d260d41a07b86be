import pytest

from featherline.core.database import commit_transaction
from featherline.core.openapi import build_openapi_document
from featherline.core.response_cache import delete_cached_responses
from tests.support.client import build_auth_headers
from tests.support.list_rows import ListRows

ROW_COUNT = 4

# By operation id: the URL, the method that adds a row, and the most queries allowed, including the one for the token.
LIST_ROUTES = {
    "get_career_stats": ("/players/{0.user.player_id}/career-stats", ListRows.add_result, 3),
    "get_head_to_head": ("/head-to-head?sideA={0.user.player_id}&sideB={0.opponent.id}", ListRows.add_result, 4),
    "get_session_summary": ("/sessions/{0.session.id}/summary", ListRows.add_session_match, 4),
    "list_audit_records": ("/organiser/events/{0.event.id}/audit-log", ListRows.add_audit_record, 7),
    "list_blocked_players": ("/me/blocks", ListRows.add_block, 2),
    "list_bwf_imports": ("/admin/bwf-imports", ListRows.add_bwf_import, 2),
    "list_category_draws": ("/categories/{0.category.id}/draws", ListRows.add_group, 10),
    "list_club_applications": ("/clubs/{0.club.id}/applications", ListRows.add_club_application, 4),
    "list_club_members": ("/clubs/{0.club.id}/members", ListRows.add_club_member, 2),
    "list_club_ranking": ("/clubs/{0.club.id}/ranking", ListRows.add_club_member, 2),
    "list_clubs": ("/clubs", ListRows.add_club, 3),
    "list_event_matches": ("/events/{0.event.id}/matches", ListRows.add_result, 3),
    "list_events": ("/events", ListRows.add_event, 1),
    "list_feed_items": ("/feed", ListRows.add_followed_player, 3),
    "list_flagged_subjects": ("/admin/flagged-subjects", ListRows.add_flagged_subject, 4),
    "list_followed_events": ("/me/follows/events", ListRows.add_event, 2),
    "list_followed_players": ("/me/follows/players", ListRows.add_followed_player, 2),
    "list_live_matches": ("/matches/live", ListRows.add_followed_player, 3),
    "list_managed_draws": ("/organiser/categories/{0.category.id}/draws", ListRows.add_group, 14),
    "list_managed_entries": ("/organiser/events/{0.event.id}/entries", ListRows.add_entry, 10),
    "list_managed_events": ("/organiser/events", ListRows.add_event, 2),
    "list_my_sessions": ("/me/sessions", ListRows.add_session, 2),
    "list_notifications": ("/me/notifications", ListRows.add_notification, 2),
    "list_own_entries": ("/me/entries", ListRows.add_own_entry, 6),
    "list_own_matches": ("/me/matches?period=past", ListRows.add_result, 3),
    "list_ownerless_events": ("/admin/ownerless-events", ListRows.add_event, 2),
    "list_partner_candidates": ("/categories/{0.category.id}/partner-candidates", ListRows.add_club_member, 4),
    "list_player_matches": ("/players/{0.user.player_id}/matches", ListRows.add_result, 3),
    "list_players": ("/players?query=user", ListRows.add_club_member, 1),
    "list_received_invites": ("/me/invites", ListRows.add_invite, 5),
    "list_recent_results": ("/matches/recent", ListRows.add_result, 2),
    "list_reserves": ("/organiser/categories/{0.category.id}/reserves", ListRows.add_entry, 8),
    "list_rubbers": ("/matches/{0.tie.id}/rubbers", ListRows.add_rubber, 5),
    "list_session_matches": ("/sessions/{0.session.id}/matches", ListRows.add_session_match, 5),
    "list_session_reports": ("/sessions/{0.session.id}/reports", ListRows.add_session_report, 4),
    "list_sessions": ("/sessions?lat=51&lng=-2", ListRows.add_session, 2),
    "list_staff": ("/organiser/events/{0.event.id}/staff", ListRows.add_staff, 4),
    "list_suggested_players": ("/players/suggestions", ListRows.add_club_member, 2),
    "list_team_ties": ("/events/{0.event.id}/team-ties", ListRows.add_tie, 5),
    "list_todos": ("/me/todos", ListRows.add_todos, 9),
    "search_event_players": ("/organiser/events/{0.event.id}/entrants", ListRows.add_entry, 5),
}


def test_every_list_route_has_a_query_limit(app):
    document = build_openapi_document()
    schemas = document["components"]["schemas"]
    page_references = [
        {"application/json": {"schema": {"$ref": f"#/components/schemas/{name}"}}}
        for name, schema in schemas.items()
        if "nextCursor" in schema.get("properties", {})
    ]
    operations = [path_item["get"] for path_item in document["paths"].values() if "get" in path_item]

    operation_ids = {
        operation["operationId"]
        for operation in operations
        if operation["responses"]["200"].get("content") in page_references
    }

    assert operation_ids == LIST_ROUTES.keys()


@pytest.mark.parametrize(("url_template", "add_row", "max_query_count"), LIST_ROUTES.values(), ids=LIST_ROUTES)
def test_query_count_is_independent_of_row_count(client, record_queries, url_template, add_row, max_query_count):
    rows = ListRows()
    url, headers = url_template.format(rows), build_auth_headers(rows.user)

    def count_items_and_queries():
        commit_transaction()
        delete_cached_responses(str(rows.event.id))
        with record_queries() as statements:
            page = client.get(url, headers=headers).json
        return len(page.get("matches") or page["items"]), len(statements)

    add_row(rows)
    initial_item_count, initial_query_count = count_items_and_queries()
    for _ in range(ROW_COUNT - 1):
        add_row(rows)
    item_count, query_count = count_items_and_queries()

    assert item_count - initial_item_count >= ROW_COUNT - 1
    assert query_count == initial_query_count <= max_query_count
