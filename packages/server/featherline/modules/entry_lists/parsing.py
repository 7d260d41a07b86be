"""Parses a group of rows into an entry, or into the problem that keeps it out."""

import re
from dataclasses import dataclass, field

from pydantic import ValidationError

from featherline.core.validation_messages import format_message
from featherline.modules.entrants.schemas import MAX_SEED
from featherline.modules.entries.forms import EntryForm
from featherline.modules.entries.models import EntryStatus
from featherline.modules.entry_lists.category_labels import CategoryMatcher
from featherline.modules.entry_lists.grouping import RowGroup
from featherline.modules.entry_lists.layout import SheetLayout
from featherline.modules.entry_lists.people import Person
from featherline.modules.entry_lists.schemas import NamesakeQuestion, RowOutcome
from featherline.modules.entry_lists.sheets import SheetRow
from featherline.rules import entry_list_cells as cells
from featherline.rules.entry_composition import find_player_count_problem
from featherline.rules.entry_list_columns import NAME_FIELDS, ColumnField

MAX_TEAM_NAME_LENGTH = 100
PAIR_SEPARATOR = re.compile(r" [/&+] ")
INACTIVE_STATUS = re.compile(r"rejected|withdr[ae]wn?|cancell?ed|declined", re.IGNORECASE)
PENDING_STATUS = re.compile(r"pending|reserve|wait", re.IGNORECASE)


@dataclass
class ListedEntry:
    """An entry as the file lists it. Planning then fills in `people`, `questions` and `seed`."""

    source: RowGroup
    forms: list[EntryForm] = field(default_factory=list)
    seed_range: range = range(0)
    is_paid: bool = False
    status: EntryStatus = EntryStatus.APPROVED

    outcome: RowOutcome = RowOutcome.READY
    message: str | None = None
    people: list[Person] = field(default_factory=list)
    questions: list[NamesakeQuestion] = field(default_factory=list)
    seed: int | None = None

    @property
    def row_number(self) -> int:
        return self.source.rows[0].number

    @property
    def is_ready(self) -> bool:
        return self.outcome is RowOutcome.READY

    def set_outcome(self, outcome: RowOutcome, message: str) -> None:
        self.outcome, self.message = outcome, message


def parse_entry(group: RowGroup, matcher: CategoryMatcher) -> ListedEntry:
    entry = ListedEntry(group)
    try:
        read_values(entry)
        validate_composition(entry, matcher)
    except ValueError as error:
        entry.set_outcome(RowOutcome.PROBLEM, format_error(error))

    status_text = group.get_cell(ColumnField.STATUS)
    if INACTIVE_STATUS.match(status_text):
        entry.set_outcome(RowOutcome.SKIPPED, f"Marked “{status_text}” in the file")
    elif PENDING_STATUS.match(status_text):
        entry.status = EntryStatus.PENDING_REVIEW
    return entry


def read_values(entry: ListedEntry) -> None:
    group, layout = entry.source, entry.source.layout
    seed_text = group.get_cell(ColumnField.SEED)
    for row in group.rows:
        for player_number in layout.player_numbers:
            names_text, seed_suffix = cells.split_seed_suffix(read_full_name(layout, row, player_number))
            seed_text = seed_text or seed_suffix
            if names_text:
                append_forms(entry, row, player_number, names_text)

    entry.seed_range = cells.parse_seed_range(seed_text, MAX_SEED)
    entry.is_paid = cells.parse_paid_mark(group.get_cell(ColumnField.PAID))


def append_forms(entry: ListedEntry, row: SheetRow, player_number: int, names_text: str) -> None:
    """The first player's cell may name a whole side, as in "Ivo Lang / Noor Aziz". The details are the first name's."""
    name, *partner_names = PAIR_SEPARATOR.split(names_text, maxsplit=2) if player_number == 1 else [names_text]
    # Appended first, so that the preview shows the name also when one of the details is invalid.
    entry.forms.append(EntryForm(name=name))
    entry.forms[-1] = read_form(entry.source.layout, row, player_number, name)
    entry.forms.extend(EntryForm(name=partner_name) for partner_name in partner_names)


def read_full_name(layout: SheetLayout, row: SheetRow, player_number: int) -> str:
    """Beside only one of "First name" and "Surname", a "Name" column holds the other part."""
    name, first_name, last_name = (layout.get_cell(row, name_field, player_number) for name_field in NAME_FIELDS)
    if name and all(f" {part} " in f" {name} " for part in (first_name, last_name) if part):
        return name
    parts = (first_name, last_name) if first_name and last_name else (first_name, name, last_name)
    return " ".join(filter(None, parts))


def read_form(layout: SheetLayout, row: SheetRow, player_number: int, name: str) -> EntryForm:
    return EntryForm(
        name=name,
        gender=cells.parse_gender(layout.get_cell(row, ColumnField.GENDER, player_number)),
        birth_year=cells.parse_birth_year(layout.get_cell(row, ColumnField.BIRTH_YEAR, player_number)),
        phone=layout.get_cell(row, ColumnField.PHONE, player_number),
        club=layout.get_cell(row, ColumnField.CLUB, player_number),
    )


def validate_composition(entry: ListedEntry, matcher: CategoryMatcher) -> None:
    category = entry.source.category
    if not entry.forms:
        raise ValueError("The player’s name is missing")
    if category is None:
        raise ValueError(matcher.describe_problem(entry.source.category_label))
    if problem := find_player_count_problem(category.name, category.discipline, len(entry.forms)):
        raise ValueError(problem)
    if len(entry.source.team_name or "") > MAX_TEAM_NAME_LENGTH:
        raise ValueError(f"The team’s name is longer than {MAX_TEAM_NAME_LENGTH} characters")


def format_error(error: ValueError) -> str:
    if not isinstance(error, ValidationError):
        return str(error)
    detail = error.errors()[0]
    field_label = str(detail["loc"][0]).replace("_", " ").capitalize()
    return f"{field_label} “{detail['input']}” isn’t valid. {format_message(detail)}."
