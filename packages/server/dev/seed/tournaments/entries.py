from itertools import product
from random import Random

from dev.seed.people import get_sample_user
from dev.seed.tournaments.definitions import SampleCategory
from featherline.modules.accounts.models import Gender, User
from featherline.modules.entrants.schemas import AddEntryRequest, EntrantInput
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management.service import add_entry
from featherline.modules.events.models import Category
from featherline.modules.registration.invite_answers import accept_invite
from featherline.rules.disciplines import Discipline

SEED_COUNT = 2

FIRST_NAMES = {
    Gender.MALE: ["Callum", "Idris", "Mateo", "Hugo", "Kwame", "Rohan", "Felix", "Jun", "Owen", "Emil", "Tariq", "Leo"],
    Gender.FEMALE: ["Amara", "Bea", "Chloe", "Dina", "Elin", "Farah", "Greta", "Ines", "Jia", "Niamh", "Rosa", "Tess"],
}
SURNAMES = [
    "Ashby", "Baptiste", "Chaudhry", "Doyle", "Eriksen", "Fontaine", "Gill", "Holloway", "Iqbal", "Jansen", "Kowal",
    "Lindqvist", "Mensah", "Nakamura", "O’Rourke", "Pereira", "Quinlan", "Rahman", "Sandhu", "Tan", "Underhill",
]  # fmt: skip
CLUB_NAMES = ["Avon Valley", "Mendip Aces", "Kingswood", "Cotswold Clears", "Redland Racquets", "Weston Flyers"]

PLAYER_GENDERS = {
    Discipline.MS: [Gender.MALE],
    Discipline.WS: [Gender.FEMALE],
    Discipline.MD: [Gender.MALE] * 2,
    Discipline.WD: [Gender.FEMALE] * 2,
    Discipline.XD: [Gender.FEMALE, Gender.MALE],
    Discipline.TEAM: [Gender.MALE, Gender.FEMALE] * 3,
}


class EntryBuilder:
    """Adds approved entries. No two name-only players get the same name."""

    def __init__(self, organiser: User, random: Random) -> None:
        self.organiser = organiser
        self.random = random
        self.unused_names = {
            gender: [" ".join(parts) for parts in product(first_names, SURNAMES)]
            for gender, first_names in FIRST_NAMES.items()
        }

    def add_entries(self, category: Category, sample: SampleCategory) -> list[Entry]:
        """Return the approved entries, strongest first."""
        return [self.add_entry(category, sample, index) for index in range(sample.entry_count)]

    def add_entry(self, category: Category, sample: SampleCategory, index: int) -> Entry:
        club_name = CLUB_NAMES[index % len(CLUB_NAMES)]
        if index < len(sample.account_entries):
            users = map(get_sample_user, sample.account_entries[index].split("/"))
            players = [EntrantInput(player_id=user.player_id) for user in users]
        else:
            players = [self.build_entrant(gender, club_name) for gender in PLAYER_GENDERS[sample.discipline]]

        request = AddEntryRequest(
            players=players,
            seed=index + 1 if index < SEED_COUNT else None,
            team_name=club_name if sample.discipline is Discipline.TEAM else None,
            is_paid=self.random.random() < 0.9,
        )
        entry = add_entry(category.id, self.organiser, request)
        for invite in entry.open_invites:
            accept_invite(invite.id, invite.invitee)
        return entry

    def build_entrant(self, gender: Gender, club_name: str) -> EntrantInput:
        names = self.unused_names[gender]
        name = names.pop(self.random.randrange(len(names)))
        return EntrantInput(name=name, gender=gender, club=club_name, birth_year=self.random.randint(1980, 2007))
