"""Matches the category text of a file to the event's categories."""

import re
from collections.abc import Sequence
from uuid import UUID

from featherline.modules.events.models import Category
from featherline.rules.person_identity import build_name_key

DISCIPLINE_PATTERNS = {
    "ws": r"\b(womens?|ladies) singles?\b",
    "wd": r"\b(womens?|ladies) doubles?\b",
    "ms": r"\bmens? singles?\b",
    "md": r"\bmens? doubles?\b",
    "xd": r"\bmixed( doubles?)?\b",
}


def format_qualified_name(category: Category) -> str:
    """Return a label that tells apart categories of one name and different disciplines."""
    return f"{category.name} ({category.discipline})"


def build_label_key(label: str) -> str:
    """Make "Men's Singles A - Main Draw", "ms-a" and "MSA" equal."""
    key = build_name_key(label.replace("_", " ")).removesuffix(" main draw")
    for abbreviation, pattern in DISCIPLINE_PATTERNS.items():
        key = re.sub(pattern, abbreviation, key)
    return key.replace(" ", "")


class CategoryMatcher:
    def __init__(self, categories: Sequence[Category], chosen_ids: dict[str, UUID]) -> None:
        self.keys_by_category = {
            category: {build_label_key(category.name), build_label_key(format_qualified_name(category))}
            for category in categories
        }
        self.matches_by_label = {
            label: [category for category in categories if category.id == category_id]
            for label, category_id in chosen_ids.items()
        }

    def find_category(self, label: str) -> Category | None:
        matches = self.list_matches(label)
        return matches[0] if len(matches) == 1 else None

    def list_matches(self, label: str) -> list[Category]:
        if label not in self.matches_by_label:
            label_key = build_label_key(label)
            matches = [category for category, keys in self.keys_by_category.items() if label_key in keys]
            exact_matches = [category for category in matches if category.name.casefold() == label.casefold()]
            self.matches_by_label[label] = exact_matches or matches
        return self.matches_by_label[label]

    def describe_problem(self, label: str) -> str:
        if not label:
            return "The category is missing"
        if self.list_matches(label):
            return f"More than one category is called “{label}”"
        return f"This event has no category called “{label}”"
