from dev.seed.people import get_sample_user
from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.membership import lock_membership, set_user_club
from featherline.modules.clubs.schemas import CreateClubRequest
from featherline.modules.clubs.service import create_club

# The first member of each club is its admin.
CLUBS = [
    ("Riverside Smash", "Bristol", ["Mina", "Theo", "Dan", "Hana", "Isha", "Ben", "Wei", "Alexandra"]),
    ("Harbour Shuttlers", "Bristol", ["Jon", "Lena", "Sofia", "Yuto", "Ada", "Eve"]),
    ("Eastside", "Bristol", ["Priya", "Omar", "Rafi", "Kim", "Arun"]),
    ("Abbey Feathers", "Bath", ["Freja", "Nils", "Ken", "Noor"]),
    ("Clifton Drop Shots", "Bristol", ["Carla", "Tiago", "Luka"]),
    ("Severn Racquets", "Portishead", ["Maya", "Józef", "Zoë"]),
]

PENDING_APPLICATIONS = {
    "Riverside Smash": [
        ("Ruth", "I’ve just moved to Bristol and played county doubles at university. I’d love to join."),
        ("Sam", None),
    ]
}


def create_sample_data() -> None:
    for name, city, member_names in CLUBS:
        admin, *members = map(get_sample_user, member_names)
        club = create_club(admin, CreateClubRequest(name=name, city=city))

        # Without an application each, which would fill the admin's inbox.
        for member in members:
            lock_membership(member, club.id)
            set_user_club(member, club)

        for applicant_name, message in PENDING_APPLICATIONS.get(name, []):
            create_application(club.id, get_sample_user(applicant_name), message)
