"""The people of the scenario. Each has one relation to its data, so no permission can hide behind another."""

GUEST = {"guest"}
# Signed in, and follows the member and the event.
STRANGER = {"stranger"}
# Plays in the event, and belongs to the captain's entry, the session and the club.
MEMBER = {"member"}
# Submitted the entry.
CAPTAIN = {"captain"}
HOST = {"host"}
CLUB_ADMIN = {"club_admin"}
# Administers the platform.
ADMIN = {"admin"}

OWNER = {"owner"}
ORGANISERS = OWNER | {"organiser"}
STAFF = ORGANISERS | {"scorer"}

SIGNED_IN = STRANGER | MEMBER | CAPTAIN | HOST | CLUB_ADMIN | ADMIN | STAFF
EVERYONE = GUEST | SIGNED_IN

# Accounts that send no request: one in the captain's entry, and one that has not answered its invite by email.
ACCOUNT_NAMES = sorted(SIGNED_IN | {"teammate", "invitee"})


def build_personal_data(account_name):
    """Return values that no other account has, and that occur in a response only if they have leaked."""
    index = ACCOUNT_NAMES.index(account_name)
    return {"email": f"person{index}@example.com", "phone": f"077009001{index:02}", "birth_year": 1911 + index}
