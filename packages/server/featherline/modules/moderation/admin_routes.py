from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user
from featherline.modules.event_listing.schemas import EventPage
from featherline.modules.moderation import flag_queries, flags, ownerless_events
from featherline.modules.moderation.schemas import AssignOwnerRequest, FlaggedSubjectPage
from featherline.modules.platform_admins.access import require_platform_admin

blueprint = Blueprint("moderation_admin", __name__, url_prefix="/admin")


@blueprint.get("/flagged-subjects")
@require_platform_admin
@api_endpoint()
def list_flagged_subjects(query: PageQuery) -> FlaggedSubjectPage:
    return flag_queries.list_flagged_subjects(query)


@blueprint.post("/flagged-subjects/<uuid:subject_id>/dismiss")
@require_platform_admin
@api_endpoint()
def dismiss_flags(subject_id: UUID) -> None:
    flags.resolve_flags(subject_id, get_current_user(), should_remove_content=False)


@blueprint.post("/flagged-subjects/<uuid:subject_id>/remove")
@require_platform_admin
@api_endpoint()
def remove_flagged_content(subject_id: UUID) -> None:
    flags.resolve_flags(subject_id, get_current_user(), should_remove_content=True)


@blueprint.get("/ownerless-events")
@require_platform_admin
@api_endpoint()
def list_ownerless_events(query: PageQuery) -> EventPage:
    return ownerless_events.list_ownerless_events(query)


@blueprint.put("/events/<uuid:event_id>/owner")
@require_platform_admin
@api_endpoint()
def assign_event_owner(event_id: UUID, json: AssignOwnerRequest) -> None:
    ownerless_events.assign_event_owner(event_id, json.email)
