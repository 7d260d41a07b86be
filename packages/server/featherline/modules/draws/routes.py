from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.draws import generation, publication, queries
from featherline.modules.draws.schemas import DrawPage, GenerateDrawsRequest, ManagedDrawPage
from featherline.modules.events.caching import BY_CATEGORY_ID, cache_event_response
from featherline.modules.events.models import StaffRole
from featherline.modules.events.permissions import get_managed_category
from featherline.modules.matches.live_scores import update_live_scores

blueprint = Blueprint("draws", __name__)


@blueprint.get("/categories/<uuid:category_id>/draws")
@allow_guests
@cache_event_response(BY_CATEGORY_ID, update_body=update_live_scores)
@api_endpoint()
def list_category_draws(category_id: UUID, query: PageQuery) -> DrawPage:
    return queries.list_published_draws(category_id, query)


@blueprint.get("/organiser/categories/<uuid:category_id>/draws")
@require_sign_in
@api_endpoint()
def list_managed_draws(category_id: UUID, query: PageQuery) -> ManagedDrawPage:
    return queries.list_managed_draws(get_managed_category(category_id, StaffRole.SCORER), query)


@blueprint.post("/organiser/categories/<uuid:category_id>/draws")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def generate_draws(category_id: UUID, json: GenerateDrawsRequest) -> ManagedDrawPage:
    category = get_managed_category(category_id)
    generation.generate_draws(category, get_current_user(), json)
    return queries.list_managed_draws(category)


@blueprint.delete("/organiser/categories/<uuid:category_id>/draws")
@require_sign_in
@api_endpoint()
def delete_draws(category_id: UUID) -> None:
    generation.delete_draws(get_managed_category(category_id), get_current_user())


@blueprint.post("/organiser/categories/<uuid:category_id>/draws/publish")
@require_sign_in
@api_endpoint()
def publish_draws(category_id: UUID) -> ManagedDrawPage:
    category = get_managed_category(category_id)
    publication.publish_draws(category, get_current_user())
    return queries.list_managed_draws(category)


@blueprint.post("/organiser/categories/<uuid:category_id>/draws/unpublish")
@require_sign_in
@api_endpoint()
def unpublish_draws(category_id: UUID) -> ManagedDrawPage:
    category = get_managed_category(category_id)
    publication.unpublish_draws(category, get_current_user())
    return queries.list_managed_draws(category)
