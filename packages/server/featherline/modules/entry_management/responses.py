"""Entries as their event's organisers see them, with the entrants' personal details."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.entries.forms import list_missing_fields
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entries.responses import ENTRY_LOAD_OPTIONS, collect_entry_fields
from featherline.modules.entry_management.guards import IS_IN_PUBLISHED_DRAW
from featherline.modules.entry_management.schemas import ManagedEntryResponse, ManagedMemberResponse
from featherline.rules.entry_composition import has_gender_mismatch


def load_managed_entries(entry_ids: Sequence[UUID], organiser: User) -> list[ManagedEntryResponse]:
    """Return the entries in the order of `entry_ids`, with a fixed number of queries."""
    statement = select(Entry, IS_IN_PUBLISHED_DRAW).where(Entry.id.in_(entry_ids)).options(*ENTRY_LOAD_OPTIONS)
    rows = db.session.execute(statement).all()
    emails_by_user_id = load_emails({user_id for entry, _ in rows for user_id in entry.user_ids})

    responses_by_id = {}
    for entry, is_in_published_draw in rows:
        members = [build_managed_member(member, emails_by_user_id) for member in entry.members]
        genders = [member.form_data.gender for member in members if member.form_data]
        responses_by_id[entry.id] = ManagedEntryResponse(
            **collect_entry_fields(entry, organiser, entry.members),
            members=members,
            seed=entry.seed,
            is_paid=entry.is_paid,
            has_gender_mismatch=entry.is_active and has_gender_mismatch(entry.category.discipline, genders),
            is_in_published_draw=is_in_published_draw,
        )
    return [responses_by_id[entry_id] for entry_id in entry_ids if entry_id in responses_by_id]


def load_emails(user_ids: set[UUID]) -> dict[UUID | None, str | None]:
    return {row.id: row.email for row in db.session.execute(select(User.id, User.email).where(User.id.in_(user_ids)))}


def build_managed_member(
    member: EntryMember, emails_by_user_id: dict[UUID | None, str | None]
) -> ManagedMemberResponse:
    return ManagedMemberResponse(
        player=member.player,
        form_data=member.form_data,
        has_account=member.player.user_id is not None,
        email=emails_by_user_id.get(member.player.user_id),
        missing_fields=list_missing_fields(member),
    )
