"""Invented players, as they appear in matches and in player summaries."""

from typing import Any, NamedTuple

Document = dict[str, Any]

IMAGE_URL = "https://images.example.com/image/upload/v1600000000/assets"


class Country(NamedTuple):
    code: str
    name: str
    # Comma-separated, four of each.
    women: str
    men: str
    family_names: str
    is_family_name_first: bool = False


COUNTRIES = [
    Country("KOR", "Korea", "Ha Rin,Seo Ah,Da On,Ye Sol", "Do Hun,Si Woo,Tae Oh,Ha Jun", "Pyo,Ok,Maeng,Gil", True),
    Country("DEN", "Denmark", "Alma,Thyra,Liva,Asta", "Asger,Villads,Eskil,Troels", "Nørlund,Havskov,Egeby,Lyngdal"),
    Country("CHN", "China", "Ruo Lan,Mu Qing,Xi Yao,An Ke", "Bo Ran,Yi Mo,Zi Qian,Kai Ze", "Qu,Rong,Mi,Zhai", True),
    Country("JPN", "Japan", "Koharu,Tsumugi,Himari,Suzu", "Itsuki,Minato,Asahi,Ritsu", "Kirino,Amagi,Shiomi,Tachiki"),
    Country(
        "INA", "Indonesia", "Kirana,Laras,Sekar,Wulan", "Bayu,Galih,Damar,Raka", "Baskara,Nirwana,Samudra,Lazuardi"
    ),
    Country("IND", "India", "Avni,Meher,Ira,Charvi", "Vihaan,Reyan,Advik,Ojas", "Kelkar,Barve,Thampi,Sarang"),
    Country(
        "THA", "Thailand", "Malai,Dara,Kanya,Anong", "Niran,Kiet,Decha,Sakda", "Rattanakul,Saelim,Thongdee,Boonmee"
    ),
    Country("FRA", "France", "Maëlle,Océane,Inès,Solène", "Loïc,Bastien,Aurèle,Côme", "Varenne,Delorme,Aubrac,Lavigne"),
    Country("MAS", "Malaysia", "Alya,Damia,Qistina,Hana", "Irfan,Zafran,Rayyan,Luqman", "Jalil,Mokhtar,Nordin,Sabri"),
    Country("ENG", "England", "Imogen,Tamsin,Elsie,Wren", "Alfie,Rowan,Jude,Barnaby", "Ashcombe,Thorley,Penhale,Wick"),
    Country(
        "TPE", "Chinese Taipei", "Pin Yu,Yu An,Tzu Ling,Wan Ju", "Po Yen,Yu Che,Cheng En,Pin Jui", "Ku,Tu,Jao,Pai", True
    ),
    Country(
        "CAN", "Canada", "Maren,Teagan,Noelle,Sloane", "Beckett,Callum,Remy,Nolan", "Larocque,Tolmie,Birks,Garneau"
    ),
]
NAME_COUNT = 4


def get_country(index: int) -> Country:
    return COUNTRIES[index % len(COUNTRIES)]


def build_player(country: Country, squad_index: int, *, is_woman: bool) -> Document:
    """The first 16 values of `squad_index` give distinct names."""
    quotient, remainder = divmod(squad_index, NAME_COUNT)
    first_name = (country.women if is_woman else country.men).split(",")[(quotient + 2 * remainder) % NAME_COUNT]
    last_name = country.family_names.split(",")[(quotient + remainder + is_woman) % NAME_COUNT].upper()
    initials = " ".join(word[0] for word in first_name.split())
    name_template = "{1} {0}" if country.is_family_name_first else "{0} {1}"
    name = name_template.format(first_name, last_name)
    player_id = 9_000_000 + (squad_index * len(COUNTRIES) + COUNTRIES.index(country)) * 2 + is_woman
    return {
        "id": str(player_id),
        "nameDisplay": name,
        "nameType": int(country.is_family_name_first),
        "firstName": first_name,
        "lastName": last_name,
        "initials": first_name[0] + last_name[0],
        "nameShort": name_template.format(initials, last_name),
        "nameShort2": last_name,
        "slug": name.lower().replace(" ", "-"),
        "countryCode": country.code,
        "countryName": country.name,
        "countryFlagUrl": f"{IMAGE_URL}/flags/{country.code}.png",
        "avatar": {"title": name, "thumbnailUrl": f"{IMAGE_URL}/players/thumbnail/{player_id}.jpg"},
    }


def build_side(discipline: str, entry_index: int) -> Document:
    """Return a player or a pair. Within a discipline, different values of `entry_index` share no player."""
    country = get_country(entry_index)
    squad_index = entry_index // len(COUNTRIES) * 4
    if discipline == "XD":
        members = [(squad_index + 3, False), (squad_index + 3, True)]
    else:
        offsets = [0] if discipline.endswith("S") else [1, 2]
        members = [(squad_index + offset, discipline.startswith("W")) for offset in offsets]
    return {
        "countryCode": country.code,
        "countryFlagUrl": f"{IMAGE_URL}/flags/{country.code}.png",
        "teamId": None,
        "teamName": None,
        "players": [build_player(country, index, is_woman=is_woman) for index, is_woman in members],
        "linkName": None,
    }


def build_team(team_index: int) -> Document:
    country = get_country(team_index)
    return {"countryCode": country.code, "teamId": team_index + 1, "teamName": country.name, "players": []}


def build_player_summary(player: Document, **biography: str | None) -> Document:
    summary = {
        "id": int(player["id"]),
        "name_display": player["nameDisplay"],
        "nationality": player["countryCode"],
        "bio_model": biography or None,
    }
    return {"results": summary, "drawCount": 1}
