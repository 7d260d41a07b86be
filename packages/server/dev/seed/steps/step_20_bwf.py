from datetime import timedelta

from dev.bwf_samples.draws import play_group_category, play_open_category
from dev.bwf_samples.files import build_source_file
from dev.bwf_samples.players import Document, build_player_summary, build_side
from dev.bwf_samples.tournaments import DISCIPLINES, SampleTournament, build_calendar
from dev.seed.people import ORGANISER_NAME, get_sample_user
from featherline.core.clock import get_current_time
from featherline.modules.bwf_import.importer import import_files
from featherline.modules.platform_admins.service import add_platform_admin

BIOGRAPHIES = {
    "WS": {
        "bwf_bio": "<p>A patient rallier who turns defence into attack, and rarely loses a deciding game.</p>",
        "pob": "Jeonju, Korea",
        "height": "169.00",
        "plays": "1",
        "begin_sport": "She followed her older brother to a school club at the age of seven.",
        "memorable_achievements": "Winning her first tour title at 18, as a qualifier.",
        "sporting_ambitions": "To win every Super 1000 event in one season.",
    },
    "MS": {
        "pob": "Busan, Korea",
        "height": "183.00",
        "plays": "2",
        "languages": "Korean, English",
        "begin_sport": "He began at nine, in the hall where his parents played on Sundays.",
        "style_of_play": "Steep smashes, and a fast follow-up at the net.",
    },
}


def create_sample_data() -> None:
    add_platform_admin(str(get_sample_user(ORGANISER_NAME).email))

    documents = build_documents()
    report = import_files(build_source_file(f"{index}.json", document) for index, document in enumerate(documents))
    if report.skipped_files or report.warnings:
        raise RuntimeError(f"the BWF sample did not import cleanly: {report.skipped_files + report.warnings}")


def build_tournament(tournament_id: int, name: str, start_offset_days: int, *details: str) -> SampleTournament:
    """`details` are the level, the location and the venue."""
    start_date = get_current_time().date() + timedelta(days=start_offset_days)
    day_count = 6 if name.endswith("Open") else 5
    return SampleTournament(tournament_id, f"{name} {start_date.year}", start_date, day_count, *details)


def build_documents() -> list[Document]:
    open_event = build_tournament(90_001, "Northern Lights Open", -6, "Super 1000", "Tromsø, Norway", "Aurora Arena")
    finals = build_tournament(90_002, "Meridian Tour Finals", -30, "World Tour Finals", "Porto, Portugal", "Tide Hall")
    team_cup = build_tournament(90_003, "Compass Team Cup", -60, "Grade 1", "Graz, Austria", "Compass Dome")
    upcoming = build_tournament(90_004, "Coral Coast Open", 24, "Super 500", "Cairns, Australia", "Reef Arena")
    tournaments = [open_event, finals, team_cup, upcoming]

    draws = [draw for discipline in DISCIPLINES for draw in play_open_category(open_event, discipline)]
    record_retirement(draws[0].matches[2])
    draws += [draw for discipline in DISCIPLINES for draw in play_group_category(finals, discipline)]
    draws += play_group_category(team_cup, "team")

    return [
        build_calendar(tournaments),
        *(tournament.build_detail() for tournament in tournaments),
        *(draw.build_document() for draw in draws),
        *(
            build_player_summary(build_side(discipline, 0)["players"][0], **biography)
            for discipline, biography in BIOGRAPHIES.items()
        ),
    ]


def record_retirement(match: Document) -> None:
    score = [match["score"][0], {"set": 2, "home": 7, "away": 4}]
    match.update(scoreStatus=2, scoreStatusValue="Retired", score=score, duration=27)
