from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.partner_picker import queries
from featherline.modules.partner_picker.schemas import PartnerCandidatePage, PartnerCandidatesQuery
from featherline.modules.registration.permissions import get_visible_category

blueprint = Blueprint("partner_picker", __name__)


@blueprint.get("/categories/<uuid:category_id>/partner-candidates")
@require_sign_in
@api_endpoint()
def list_partner_candidates(category_id: UUID, query: PartnerCandidatesQuery) -> PartnerCandidatePage:
    return queries.list_partner_candidates(get_visible_category(category_id).id, get_current_user(), query)
