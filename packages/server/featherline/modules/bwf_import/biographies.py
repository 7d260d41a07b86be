"""BWF's player summary, and the plain-text biography that is made from it."""

from html.parser import HTMLParser
from typing import Annotated

from pydantic import Field

from featherline.core.schemas import collapse_whitespace
from featherline.modules.bwf_import.records import ExternalId, Prose, Record, RequiredText, Text

BLOCK_TAGS = {"p", "br", "div", "li", "tr", "h1", "h2", "h3", "h4", "h5", "h6"}
HANDEDNESS_BY_CODE = {"1": "Right-handed", "2": "Left-handed"}

# Health, family and social media fields are left out.
FACT_LABELS = {
    "nickname": "Nickname",
    "pob": "Born in",
    "current_residence": "Lives in",
    "height": "Height",
    "plays": "Plays",
    "languages": "Languages",
    "club": "Club",
    "coach": "Coach",
    "start_playing_competitively": "First competed",
    "international_debut": "International debut",
    "member_national_team_since": "National team since",
}
PARAGRAPH_LABELS = {
    "begin_sport": "How it began",
    "style_of_play": "Style of play",
    "memorable_achievements": "Career highlights",
    "previous_olympics": "Olympic Games",
    "sporting_awards": "Awards",
    "most_influential_person": "Greatest influence",
    "sporting_hero": "Sporting hero",
    "sporting_philosophy": "Philosophy",
    "sporting_ambitions": "Ambitions",
    "hobbies": "Away from the court",
}


class PlayerSummaryRecord(Record):
    id: ExternalId
    name_display: Annotated[RequiredText, Field(alias="name_display")]
    nationality: Text | None = None
    bio_model: dict[Text, Prose | None] | None = None


class HtmlTextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text = ""
        self.is_in_script = False

    def handle_starttag(self, tag: str, attrs: object) -> None:
        self.handle_endtag(tag)
        self.is_in_script = tag in self.CDATA_CONTENT_ELEMENTS

    def handle_endtag(self, tag: str) -> None:
        self.is_in_script = False
        if tag in BLOCK_TAGS:
            self.text += "\n"

    def handle_data(self, data: str) -> None:
        if not self.is_in_script:
            self.text += data


def convert_html_to_text(html: str) -> str:
    extractor = HtmlTextExtractor()
    # HTMLParser raises AssertionError for an unknown marked section, but skips the same text as a declaration.
    extractor.feed(html.replace("<![", "<! ["))
    extractor.close()
    return "\n\n".join(filter(None, map(collapse_whitespace, extractor.text.splitlines())))


def format_biography(summary: PlayerSummaryRecord) -> str | None:
    """Return paragraphs separated by blank lines, or `None` when the summary has no details."""
    values = {name: convert_html_to_text(value) for name, value in (summary.bio_model or {}).items() if value}
    height_cm = values.get("height", "").partition(".")[0].lstrip("0")
    values["height"] = f"{height_cm} cm" if height_cm.isdecimal() else ""
    values["plays"] = HANDEDNESS_BY_CODE.get(values.get("plays", ""), "")

    def format_fields(labels: dict[str, str]) -> list[str]:
        return [f"{label}: {values[name]}" for name, label in labels.items() if values.get(name)]

    paragraphs = [values.get("bwf_bio"), "\n".join(format_fields(FACT_LABELS)), *format_fields(PARAGRAPH_LABELS)]
    return "\n\n".join(filter(None, paragraphs)) or None
