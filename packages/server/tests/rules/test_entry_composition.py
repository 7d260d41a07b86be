import pytest

from featherline.rules.disciplines import Discipline
from featherline.rules.entry_composition import has_gender_mismatch


@pytest.mark.parametrize(
    ("discipline", "genders", "expected_mismatch"),
    [
        ("MS", ["f"], True),
        ("WD", ["f", "m"], True),
        ("XD", ["m", "m"], True),
        ("XD", ["m", "f"], False),
        ("WD", ["other", None], False),
        ("team", ["m", "m", "m"], False),
    ],
)
def test_gender_mismatch_depends_on_the_discipline(discipline, genders, expected_mismatch):
    assert has_gender_mismatch(Discipline(discipline), genders) is expected_mismatch
