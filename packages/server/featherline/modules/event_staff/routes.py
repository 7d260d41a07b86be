from http import HTTPStatus
from uuid import UUID

import limits
from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.core.rate_limits import consume_rate_limit
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.event_staff import queries, service
from featherline.modules.event_staff.schemas import AddStaffRequest, StaffPage, StaffResponse
from featherline.modules.events.models import StaffRole
from featherline.modules.events.permissions import get_managed_event

# Each addition emails an address of the owner's choice.
ADD_STAFF_LIMIT = limits.parse("100 per hour")

blueprint = Blueprint("event_staff", __name__, url_prefix="/organiser")


@blueprint.get("/events/<uuid:event_id>/staff")
@require_sign_in
@api_endpoint()
def list_staff(event_id: UUID, query: PageQuery) -> StaffPage:
    get_managed_event(event_id, StaffRole.OWNER)
    return queries.list_staff(event_id, query)


@blueprint.post("/events/<uuid:event_id>/staff")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def add_staff_member(event_id: UUID, json: AddStaffRequest) -> StaffResponse:
    get_managed_event(event_id, StaffRole.OWNER)
    consume_rate_limit(ADD_STAFF_LIMIT, f"add-staff:{get_current_user().id}", "Too many staff added")
    return queries.load_staff_member(service.add_staff_member(event_id, get_current_user(), json))


@blueprint.delete("/events/<uuid:event_id>/staff/<uuid:user_id>")
@require_sign_in
@api_endpoint()
def remove_staff_member(event_id: UUID, user_id: UUID) -> None:
    is_own_role = user_id == get_current_user().id
    get_managed_event(event_id, StaffRole.SCORER if is_own_role else StaffRole.OWNER)
    service.remove_staff_member(event_id, user_id)
