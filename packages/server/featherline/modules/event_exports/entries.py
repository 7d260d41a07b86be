"""The entries export. Its headings are those that the import recognises."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entry_lists.category_labels import format_qualified_name
from featherline.modules.entry_management.responses import load_emails
from featherline.modules.event_exports.writers import Table
from featherline.modules.events.models import Category, Event

ENTRY_HEADINGS = ("Category", "Status", "Seed", "Paid", "Team")
MEMBER_HEADINGS = ("Name", "Gender", "Birth year", "Phone", "Email", "Club")


def build_entries_table(event: Event) -> Table:
    statement = select(Entry).join(Category).where(Entry.event_id == event.id).options(selectinload(Entry.members))
    entries = db.session.scalars(statement.order_by(Category.position, Entry.created_at)).all()
    emails_by_user_id = load_emails({user_id for entry in entries for user_id in entry.user_ids})
    labels_by_category = build_category_labels(event.categories)
    headings = list_headings(max((len(entry.members) for entry in entries), default=1))

    table = [headings]
    for entry in entries:
        row = format_entry_cells(entry, labels_by_category[entry.category])
        for member in entry.members:
            row += format_member_cells(member, emails_by_user_id.get(member.player.user_id))
        table.append(row + [""] * (len(headings) - len(row)))
    return table


def build_category_labels(categories: list[Category]) -> dict[Category, str]:
    name_counts = Counter(category.name.casefold() for category in categories)
    return {
        category: category.name if name_counts[category.name.casefold()] == 1 else format_qualified_name(category)
        for category in categories
    }


def list_headings(member_count: int) -> list[str]:
    prefixes = ["Partner" if number == 2 else f"Player {number}" for number in range(2, member_count + 1)]
    further_headings = [f"{prefix} {heading.lower()}" for prefix in prefixes for heading in MEMBER_HEADINGS]
    return [*ENTRY_HEADINGS, *MEMBER_HEADINGS, *further_headings]


def format_entry_cells(entry: Entry, category_label: str) -> list[str]:
    status = entry.status.replace("_", " ").capitalize()
    return [category_label, status, str(entry.seed or ""), "Yes" if entry.is_paid else "No", entry.team_name or ""]


def format_member_cells(member: EntryMember, email: str | None) -> list[str]:
    player, form_data = member.player, member.form_data
    club = form_data.get("club") or player.club_name
    values = (player.name, form_data.get("gender"), form_data.get("birthYear"), form_data.get("phone"), email, club)
    return [str(value or "") for value in values]
