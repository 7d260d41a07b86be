"""Decides which person each name in the file stands for. A name is never matched to an account."""

from featherline.modules.entries.forms import EntryForm
from featherline.modules.entry_lists.parsing import ListedEntry
from featherline.modules.entry_lists.people import Person, PersonIndex, build_identity
from featherline.modules.entry_lists.schemas import NamesakeCandidate, NamesakeQuestion, RowOutcome

NEW_PERSON_ANSWER = "new"
# Matching is quadratic in the number of namesakes, and this many means that a column is mapped wrongly.
MAX_NAMESAKE_COUNT = 20


def match_people(entries: list[ListedEntry], index: PersonIndex, answers: dict[str, str]) -> None:
    """Set `people` on each entry that stays ready, and `questions` on those with an ambiguous name."""
    mentions = [
        (entry, form, f"{entry.source.layout.sheet_index}:{entry.row_number}:{form_index}")
        for entry in entries
        for form_index, form in enumerate(entry.forms)
    ]
    # The most detailed mentions come first, so that the result does not depend on the order of the rows.
    people_by_mention_id = {
        mention_id: match_person(entry, form, mention_id, index, answers.get(mention_id))
        for entry, form, mention_id in sorted(mentions, key=lambda mention: count_missing_details(mention[1]))
    }
    for entry, _, mention_id in mentions:
        if person := people_by_mention_id[mention_id]:
            entry.people.append(person)


def count_missing_details(form: EntryForm) -> int:
    return [form.birth_year, form.club].count(None)


def match_person(
    entry: ListedEntry, form: EntryForm, mention_id: str, index: PersonIndex, answer: str | None
) -> Person | None:
    identity = build_identity(form)
    compatible_people = index.list_compatible_people(identity)
    candidates = [person for person in compatible_people if not person.has_account]
    if candidates != compatible_people and entry.is_ready:
        entry.message = f"{form.name} is added without an account, separately from the entrant of that name who has one"

    if len(candidates) > 1:
        question = build_question(mention_id, form, candidates, answer)
        entry.questions.append(question)
        if question.answer is None:
            entry.set_outcome(RowOutcome.QUESTION, f"More than one player is called {form.name}. Which one is this?")
            return None
        candidates = [person for person in candidates if person.id == answer]

    if not candidates and index.count_namesakes(identity) >= MAX_NAMESAKE_COUNT:
        entry.set_outcome(
            RowOutcome.PROBLEM, f"More than {MAX_NAMESAKE_COUNT} different players are called {form.name}"
        )
        return None

    person = candidates[0] if candidates else index.add_person(Person(mention_id, identity, {}))
    person.fill_missing_details(form, identity)
    return person


def build_question(mention_id: str, form: EntryForm, people: list[Person], answer: str | None) -> NamesakeQuestion:
    candidates = [NamesakeCandidate.model_validate(person.form_data | {"id": person.id}) for person in people]
    is_answered = answer in (NEW_PERSON_ANSWER, *(person.id for person in people))
    return NamesakeQuestion(
        id=mention_id, name=form.name, candidates=candidates, answer=answer if is_answered else None
    )
