"""Checks the listed entries against the event and against each other. Nothing is written."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.entrants.name_only_players import list_event_players
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry, EntryMember, EntryStatus
from featherline.modules.entry_lists.matching import match_people
from featherline.modules.entry_lists.parsing import ListedEntry
from featherline.modules.entry_lists.people import Person, PersonIndex, build_identity
from featherline.modules.entry_lists.schemas import RowOutcome
from featherline.modules.event_listing.queries import load_categories
from featherline.modules.event_listing.schemas import CategoryResponse
from featherline.modules.events.models import Category
from featherline.rules.person_identity import PersonIdentity


@dataclass(frozen=True)
class StoredEntry:
    status: EntryStatus
    identities: frozenset[PersonIdentity]

    def is_compatible(self, identities: frozenset[PersonIdentity]) -> bool:
        return all(any(identity.is_compatible(other) for other in self.identities) for identity in identities)


def build_lineup_key(identities: frozenset[PersonIdentity]) -> frozenset[str]:
    return frozenset(identity.name_key for identity in identities)


@dataclass
class CategoryPlan:
    """One category's stored entries, and the listed entries that it has accepted so far."""

    category: CategoryResponse
    accepted_count: int = 0
    used_seeds: set[int | None] = field(default_factory=set)
    entered_people: set[Person] = field(default_factory=set)
    accepted_entries: dict[Person, ListedEntry] = field(default_factory=dict)
    stored_entries: dict[frozenset[str], list[StoredEntry]] = field(default_factory=lambda: defaultdict(list))

    def add_stored_entry(self, status: EntryStatus, seed: int | None, people: list[Person]) -> None:
        identities = frozenset(person.identity for person in people)
        self.stored_entries[build_lineup_key(identities)].append(StoredEntry(status, identities))
        if status in ACTIVE_ENTRY_STATUSES:
            self.used_seeds.add(seed)
            self.entered_people.update(people)

    def skip_if_stored(self, entry: ListedEntry) -> None:
        """Skip an entry that the event has in any status, so that a second import does not undo a withdrawal."""
        identities = frozenset(build_identity(form) for form in entry.forms)
        unmatched = self.stored_entries[build_lineup_key(identities)]
        if matches := [stored for stored in unmatched if stored.is_compatible(identities)]:
            match = max(matches, key=lambda item: (item.identities == identities, item.status in ACTIVE_ENTRY_STATUSES))
            unmatched.remove(match)
            is_active = match.status in ACTIVE_ENTRY_STATUSES
            entry.set_outcome(
                RowOutcome.SKIPPED, "Already entered" if is_active else f"Already entered, and {match.status}"
            )

    def accept_if_valid(self, entry: ListedEntry, index: PersonIndex) -> None:
        seed = next((seed for seed in entry.seed_range if seed not in self.used_seeds), None)
        if problem := self.find_player_problem(entry, index) or self.find_category_problem(entry, seed):
            entry.set_outcome(RowOutcome.PROBLEM, problem)
            return

        entry.seed = seed
        self.used_seeds.add(seed)
        self.accepted_count += 1
        self.accepted_entries.update(dict.fromkeys(entry.people, entry))

    def find_player_problem(self, entry: ListedEntry, index: PersonIndex) -> str | None:
        for person in entry.people:
            name = person.form_data["name"]
            account_holders = [other for other in index.list_compatible_people(person.identity) if other.has_account]
            if entry.people.count(person) > 1:
                return f"{name} is in this entry twice"
            if self.entered_people.intersection([person, *account_holders]):
                return f"{name} is already entered in {self.category.name}"
            if earlier_entry := self.accepted_entries.get(person):
                location = describe_location(earlier_entry, entry)
                is_repeat = set(earlier_entry.people) == set(entry.people)
                return f"Repeats {location}" if is_repeat else f"{name} is also in {self.category.name} on {location}"
        return None

    def find_category_problem(self, entry: ListedEntry, seed: int | None) -> str | None:
        category = self.category
        if category.has_published_draw:
            return f"The draw for {category.name} is already published"
        if category.entry_count + self.accepted_count >= category.max_entries:
            return f"{category.name} is full. Its limit is {category.max_entries}."
        if entry.seed_range and seed is None:
            return f"Another entry in {category.name} is already seed {entry.seed_range[0]}"
        return None


def plan_import(event_id: UUID, entries: list[ListedEntry], answers: dict[str, str]) -> None:
    """Decide the outcome, people and seed of each of `entries`."""
    people_by_player_id = {item.player.id: Person.from_event_player(item) for item in list_event_players(event_id)}
    index = PersonIndex(people_by_player_id.values())
    plans = load_category_plans(event_id, people_by_player_id)
    planned_entries = [(plans[entry.source.category.id], entry) for entry in entries if entry.source.category]

    for plan, entry in planned_entries:
        if entry.is_ready:
            plan.skip_if_stored(entry)
    match_people([entry for entry in entries if entry.is_ready], index, answers)
    for plan, entry in planned_entries:
        if entry.is_ready:
            plan.accept_if_valid(entry, index)


def load_category_plans(event_id: UUID, people_by_player_id: dict[UUID, Person]) -> dict[UUID, CategoryPlan]:
    plans = {category.id: CategoryPlan(category) for category in load_categories(Category.event_id == event_id)}
    statement = (
        select(Entry.category_id, Entry.status, Entry.seed, func.array_agg(EntryMember.player_id))
        .outerjoin(EntryMember)
        .where(Entry.event_id == event_id)
        .group_by(Entry.id)
    )
    for category_id, status, seed, player_ids in db.session.execute(statement):
        people = [people_by_player_id[player_id] for player_id in player_ids if player_id in people_by_player_id]
        plans[category_id].add_stored_entry(status, seed, people)
    return plans


def describe_location(entry: ListedEntry, referring_entry: ListedEntry) -> str:
    layout = entry.source.layout
    return f"row {entry.row_number}" + ("" if layout is referring_entry.source.layout else f" of “{layout.name}”")
