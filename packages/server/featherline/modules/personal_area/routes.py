from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.matches.schemas import MatchPage
from featherline.modules.personal_area import entry_queries, match_queries, todos
from featherline.modules.personal_area.schemas import (
    OwnEntriesQuery,
    OwnEntryPage,
    OwnMatchesQuery,
    ReceivedInvitePage,
    TodoPage,
)

blueprint = Blueprint("personal_area", __name__, url_prefix="/me")


@blueprint.get("/entries")
@require_sign_in
@api_endpoint()
def list_own_entries(query: OwnEntriesQuery) -> OwnEntryPage:
    return entry_queries.list_own_entries(get_current_user(), query)


@blueprint.get("/invites")
@require_sign_in
@api_endpoint()
def list_received_invites(query: PageQuery) -> ReceivedInvitePage:
    return entry_queries.list_received_invites(get_current_user(), query)


@blueprint.get("/todos")
@require_sign_in
@api_endpoint()
def list_todos(query: PageQuery) -> TodoPage:
    return todos.list_todos(get_current_user(), query)


@blueprint.get("/matches")
@require_sign_in
@api_endpoint()
def list_own_matches(query: OwnMatchesQuery) -> MatchPage:
    return match_queries.list_own_matches(get_current_user(), query)
