"""Serves public event reads from the response cache, keyed by `Event.revision`."""

from collections.abc import Callable
from functools import wraps
from uuid import UUID

from flask import Response
from sqlalchemy import Select, bindparam, select

from featherline.core.api import View
from featherline.core.database import commit_transaction, db
from featherline.core.errors import NotFoundError
from featherline.core.response_cache import CachedBody, serve_cached_response
from featherline.modules.events.models import Category, Event, EventStatus
from featherline.modules.events.permissions import get_visible_event

SELECT_REVISION = select(Event.id, Event.status, Event.revision)
BY_EVENT_ID = SELECT_REVISION.where(Event.id == bindparam("event_id"))
BY_CATEGORY_ID = SELECT_REVISION.join(Category).where(Category.id == bindparam("category_id"))


def cache_event_response(
    revision_statement: Select[UUID, EventStatus, int],
    compute_version: Callable[[int], int] = lambda revision: revision,
    update_body: Callable[[UUID, CachedBody], bytes | None] = lambda _event_id, _body: None,
) -> Callable[[View], View]:
    """Check that the event is visible, then serve the view's body from the cache.

    `revision_statement` finds the event from the route's path parameters. The body must be the same for every viewer.
    `compute_version` maps the event's revision to the body's version, for a body that depends on the clock.
    `update_body` derives the current body from an outdated one, or returns `None` to have the view render it.
    """

    def decorate(view: View) -> View:
        @wraps(view)
        def serve_response(**path_parameters: UUID) -> Response:
            event = db.session.execute(revision_statement, path_parameters).first()
            if event is None:
                raise NotFoundError
            if event.status is EventStatus.DRAFT:
                get_visible_event(event.id)
                return view(**path_parameters)

            def render_body(outdated_body: CachedBody | None) -> bytes:
                updated_body = update_body(event.id, outdated_body) if outdated_body else None
                return updated_body or view(**path_parameters).get_data()

            # Frees the connection while this request waits for another one's render.
            commit_transaction()
            return serve_cached_response(str(event.id), compute_version(event.revision), render_body)

        return serve_response

    return decorate
