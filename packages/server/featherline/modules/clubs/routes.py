from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, get_optional_user, require_sign_in
from featherline.modules.accounts.models import User
from featherline.modules.clubs import applications, membership, queries, service
from featherline.modules.clubs.models import Club
from featherline.modules.clubs.permissions import get_managed_application, get_managed_club
from featherline.modules.clubs.schemas import (
    ClubApplicationPage,
    ClubApplicationResponse,
    ClubListQuery,
    ClubMemberPage,
    ClubPage,
    ClubRankingPage,
    ClubResponse,
    CreateClubApplicationRequest,
    CreateClubRequest,
    UpdateClubRequest,
)
from featherline.modules.clubs.win_counts import refresh_stale_win_counts

blueprint = Blueprint("clubs", __name__)


@blueprint.get("/clubs")
@allow_guests
@api_endpoint()
def list_clubs(query: ClubListQuery) -> ClubPage:
    refresh_stale_win_counts()
    return queries.list_clubs(get_optional_user(), query)


@blueprint.post("/clubs")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_club(json: CreateClubRequest) -> ClubResponse:
    club = service.create_club(get_current_user(), json)
    return queries.load_club(club.id, get_current_user())


@blueprint.get("/clubs/<uuid:club_id>")
@allow_guests
@api_endpoint()
def get_club(club_id: UUID) -> ClubResponse:
    refresh_stale_win_counts()
    return queries.load_club(club_id, get_optional_user())


@blueprint.patch("/clubs/<uuid:club_id>")
@require_sign_in
@api_endpoint()
def update_club(club_id: UUID, json: UpdateClubRequest) -> ClubResponse:
    service.update_club(get_managed_club(club_id), get_current_user(), json)
    return queries.load_club(club_id, get_current_user())


@blueprint.get("/clubs/<uuid:club_id>/members")
@allow_guests
@api_endpoint()
def list_club_members(club_id: UUID, query: PageQuery) -> ClubMemberPage:
    return queries.list_members(get_or_404(Club, club_id).id, query)


@blueprint.get("/clubs/<uuid:club_id>/ranking")
@allow_guests
@api_endpoint()
def list_club_ranking(club_id: UUID, query: PageQuery) -> ClubRankingPage:
    return queries.list_ranking(get_or_404(Club, club_id).id, query)


@blueprint.delete("/clubs/<uuid:club_id>/membership")
@require_sign_in
@api_endpoint()
def leave_club(club_id: UUID) -> ClubResponse:
    membership.leave_club(club_id, get_current_user())
    return queries.load_club(club_id, get_current_user())


@blueprint.delete("/clubs/<uuid:club_id>/members/<uuid:user_id>")
@require_sign_in
@api_endpoint()
def remove_club_member(club_id: UUID, user_id: UUID) -> ClubResponse:
    membership.remove_member(get_managed_club(club_id).id, get_or_404(User, user_id))
    return queries.load_club(club_id, get_current_user())


@blueprint.put("/clubs/<uuid:club_id>/admins/<uuid:user_id>")
@require_sign_in
@api_endpoint()
def appoint_club_admin(club_id: UUID, user_id: UUID) -> ClubResponse:
    membership.appoint_admin(get_managed_club(club_id).id, get_or_404(User, user_id))
    return queries.load_club(club_id, get_current_user())


@blueprint.get("/clubs/<uuid:club_id>/applications")
@require_sign_in
@api_endpoint()
def list_club_applications(club_id: UUID, query: PageQuery) -> ClubApplicationPage:
    return queries.list_pending_applications(get_managed_club(club_id).id, query)


@blueprint.post("/clubs/<uuid:club_id>/applications")
@require_sign_in
@api_endpoint(HTTPStatus.CREATED)
def create_club_application(club_id: UUID, json: CreateClubApplicationRequest) -> ClubApplicationResponse:
    application = applications.create_application(club_id, get_current_user(), json.message)
    return ClubApplicationResponse.model_validate(application)


@blueprint.delete("/clubs/<uuid:club_id>/applications/mine")
@require_sign_in
@api_endpoint()
def withdraw_club_application(club_id: UUID) -> ClubResponse:
    applications.withdraw_application(club_id, get_current_user())
    return queries.load_club(club_id, get_current_user())


@blueprint.post("/club-applications/<uuid:application_id>/approve")
@require_sign_in
@api_endpoint()
def approve_club_application(application_id: UUID) -> ClubApplicationResponse:
    application = applications.approve_application(get_managed_application(application_id))
    return ClubApplicationResponse.model_validate(application)


@blueprint.post("/club-applications/<uuid:application_id>/reject")
@require_sign_in
@api_endpoint()
def reject_club_application(application_id: UUID) -> ClubApplicationResponse:
    application = applications.reject_application(get_managed_application(application_id))
    return ClubApplicationResponse.model_validate(application)
