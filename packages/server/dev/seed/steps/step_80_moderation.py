from datetime import timedelta

from sqlalchemy import select

from dev.seed.people import get_sample_user
from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.account_deletion.service import delete_account
from featherline.modules.accounts.service import get_or_create_user
from featherline.modules.event_management.schemas import CreateEventRequest, UpdateEventRequest
from featherline.modules.event_management.service import create_event, update_event
from featherline.modules.events.models import EventStatus
from featherline.modules.moderation.flags import create_flag
from featherline.modules.moderation.models import FlagReason, FlagSubjectType
from featherline.modules.moderation.schemas import CreateFlagRequest
from featherline.modules.session_reports.models import SessionReport

FLAGS = [
    ("Omar", FlagSubjectType.REPORT, FlagReason.OTHER, "The hall asks us not to post photos of its courts."),
    ("Freja", FlagSubjectType.CLUB, FlagReason.IMPERSONATION, "I don’t think this page is run by the real club."),
    ("Nils", FlagSubjectType.CLUB, FlagReason.SPAM, ""),
    ("Tiago", FlagSubjectType.PLAYER, FlagReason.HARASSMENT, "He keeps inviting me after I’ve said no."),
]


def create_sample_data() -> None:
    create_flags()
    create_ownerless_event()


def create_flags() -> None:
    subject_ids = {
        FlagSubjectType.REPORT: db.session.scalar(select(SessionReport.id).order_by(SessionReport.created_at).limit(1)),
        FlagSubjectType.CLUB: get_sample_user("Maya").club_id,
        FlagSubjectType.PLAYER: get_sample_user("Sam").player_id,
    }
    for name, subject_type, reason, note in FLAGS:
        request = CreateFlagRequest(
            subject_type=subject_type, subject_id=subject_ids[subject_type], reason=reason, note=note
        )
        create_flag(get_sample_user(name), request)


def create_ownerless_event() -> None:
    owner = get_or_create_user("former-organiser@example.com")
    start_date = get_current_time().date() + timedelta(weeks=6)
    request = CreateEventRequest(
        name="Mendip Spring Invitational",
        venue="Mendip Leisure Centre",
        start_date=start_date,
        end_date=start_date,
        time_zone="Europe/London",
        is_public=False,
    )
    update_event(create_event(owner, request).id, UpdateEventRequest(status=EventStatus.REGISTRATION_OPEN))
    delete_account(owner)
