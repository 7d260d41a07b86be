"""The invented people of the sample data. Each signs in as `<first name>@example.com`."""

import json
from pathlib import Path

from anyascii import anyascii

from featherline.modules.accounts.models import User
from featherline.modules.accounts.service import get_or_create_user

TEST_LOGINS: dict[str, str] = json.loads(Path(__file__).with_name("test_logins.json").read_text())

ORGANISER_NAME = "Olivia Grant"

WOMEN = [
    "Mina Park", "Lena Vogt", "Priya Nair", "Sofia Reyes", "Ada Lund", "Kim Tran", "Eve Walsh", "Hana Cho",
    "Freja Falk", "Isha Roy", "Noor Sato", "Carla Díaz", "Maya Brandt", "Zoë Adeyemi", "Ruth Okafor",
    "Alexandra Featherstonehaugh-Montgomerie",
]  # fmt: skip

MEN = [
    "Jon Keller", "Theo Marsh", "Rafi Hadi", "Omar Aziz", "Dan Osei", "Yuto Mori", "Ken Ito", "Luka Novak",
    "Arun Shah", "Nils Berg", "Tiago Costa", "Ben Whitlock", "Sam Ferreira", "Wei Lim", "Józef Król", "Ali Demir",
]  # fmt: skip


def get_sample_user(name: str) -> User:
    return get_or_create_user(f"{anyascii(name.split()[0]).lower()}@example.com")
