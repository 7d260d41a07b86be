"""An invented tournament: its calendar entry, its detail and its match records."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import zip_longest
from random import Random
from uuid import NAMESPACE_OID, uuid5

from dev.bwf_samples.players import Document, build_side
from featherline.modules.bwf_import.records import DISCIPLINES_BY_TYPE_NAME
from featherline.rules.scoring import ScoringFormat

TYPE_NAMES = {discipline.value: name for name, discipline in DISCIPLINES_BY_TYPE_NAME.items()}
DISCIPLINES = list(TYPE_NAMES)
UNPLAYED_FIELDS: Document = {"winner": 0, "matchStatus": "N", "score": [], "duration": None}
COURT_COUNT = 4
MATCH_INTERVAL = timedelta(minutes=40)


@dataclass
class SampleTournament:
    id: int
    name: str
    start_date: date
    day_count: int = 6
    level: str = "Super 1000"
    location: str = "Tromsø, Norway"
    venue: str = "Aurora Arena"

    def __post_init__(self) -> None:
        self.code = str(uuid5(NAMESPACE_OID, str(self.id))).upper()
        self.random = Random(self.id)
        self.match_counts_by_day = [0] * self.day_count

    def build_calendar_entry(self) -> Document:
        return {
            "id": self.id,
            "code": self.code,
            "name": self.name,
            "start_date": f"{self.start_date} 00:00:00",
            "end_date": f"{self.start_date + timedelta(days=self.day_count - 1)} 00:00:00",
            "location": self.location,
            "category": f"BWF {self.level}",
            "status": {"code": "normal"},
        }

    def build_detail(self) -> Document:
        return {"results": self.build_calendar_entry() | {"venue_name": self.venue}}

    def build_match(self, discipline: str, side_a: Document, side_b: Document, winner: int, day_index: int) -> Document:
        """Return a finished match, or a tie if `discipline` is `team`, on the next free court of its day."""
        time_index, court_index = divmod(self.match_counts_by_day[day_index], COURT_COUNT)
        self.match_counts_by_day[day_index] += 1
        match_number = sum(self.match_counts_by_day)
        starts_at = datetime.combine(self.start_date + timedelta(day_index), time(9)) + time_index * MATCH_INTERVAL
        match = {
            "id": self.id * 10_000 + match_number,
            "code": str(match_number),
            "tournamentCode": self.code,
            "tournamentName": self.name,
            "isTeamMatch": discipline == "team",
            "scoreStatus": 0,
            "scoreStatusValue": "Normal",
            "winner": winner,
            "team1": side_a,
            "team2": side_b,
            "matchTime": str(starts_at + timedelta(hours=1)),
            "matchTimeUtc": str(starts_at),
            "matchStatus": "F",
            "matchStatusValue": "Finished",
            "oopRound": str(time_index + 1),
            "oopText": "Followed by",
            "eventName": discipline,
            "courtName": f"Court {court_index + 1}",
            "courtIndex": court_index,
            "locationName": self.venue,
        }
        if discipline == "team":
            return match | self.build_tie_result(side_a, side_b, winner, day_index)
        return match | self.build_match_result(discipline, winner)

    def build_match_result(self, discipline: str, winner: int) -> Document:
        games = []
        for game_number, game_winner in enumerate(self.generate_winners(winner, win_count=2), start=1):
            losing_points = self.random.randint(9, 21)
            points = [max(ScoringFormat.game_target, losing_points + 2), losing_points]
            home, away = points if game_winner == 1 else reversed(points)
            games.append({"set": game_number, "home": home, "away": away, "lastPointWinner": None, "serve": None})
        return {
            "matchTypeId": DISCIPLINES.index(discipline) + 1,
            "matchTypeValue": TYPE_NAMES[discipline],
            "duration": len(games) * self.random.randint(17, 25),
            "score": games,
            "matches": [],
        }

    def build_tie_result(self, team_a: Document, team_b: Document, winner: int, day_index: int) -> Document:
        """The rubbers after the deciding one stay unplayed."""
        winners = self.generate_winners(winner, win_count=3)
        rubbers = []
        for discipline, rubber_winner in zip_longest(DISCIPLINES, winners):
            side_a, side_b = (build_side(discipline, team["teamId"] - 1) for team in (team_a, team_b))
            rubber = self.build_match(discipline, side_a, side_b, rubber_winner or winner, day_index)
            rubbers.append(rubber if rubber_winner else rubber | UNPLAYED_FIELDS)
        return {"score": [{"home": winners.count(1), "away": winners.count(2)}], "matches": rubbers}

    def generate_winners(self, winner: int, win_count: int) -> list[int]:
        """Return the winner, 1 or 2, of each game or rubber of a contest that `winner` takes."""
        winners = [winner] * (win_count - 1) + [3 - winner] * self.random.randrange(win_count)
        self.random.shuffle(winners)
        return [*winners, winner]


def build_calendar(tournaments: list[SampleTournament]) -> Document:
    return {"results": [{"tournaments": [tournament.build_calendar_entry() for tournament in tournaments]}]}
