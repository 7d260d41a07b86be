import pytest

from featherline.rules.person_identity import PersonIdentity


@pytest.mark.parametrize(
    ("first", "second", "expected_compatibility"),
    [
        (("Róisín O’Neill", None, None), ("ROISIN  O'NEILL", 1990, "Mill Lane"), True),
        (("Ivo Lang", 1990, None), ("Ivo Lang", None, "Mill Lane"), True),
        (("Ivo Lang", 1990, None), ("Ivo Lang", 2004, None), False),
        (("Ivo Lang", None, "Herons"), ("Ivo Lang", None, "Mill Lane"), False),
        (("王伟", None, None), ("王薇", None, None), False),
    ],
)
def test_identities_are_compatible_unless_a_name_or_a_shared_detail_differs(first, second, expected_compatibility):
    first_identity, second_identity = PersonIdentity.from_details(*first), PersonIdentity.from_details(*second)

    assert first_identity.is_compatible(second_identity) is expected_compatibility
