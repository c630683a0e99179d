"""Which samples come from the same animal. Samples of one animal share an `animal_id`."""

import re
from uuid import UUID, uuid5

from zebulab.domain.enums import Species

TAG_COUNTRY_CODES = (
    "at|be|bg|ch|cy|cz|de|dk|ee|el|es|fi|fr|gb|hr|hu|ie|it|lt|lu|lv|mt|nl|no|pl|pt|ro|se|si|sk"
    "|uk|xi"
)
# An ISO 11784 transponder number, or a country code followed by the national number.
OFFICIAL_TAG_PATTERN = re.compile(rf"[0-9]{{15}}|(?:{TAG_COUNTRY_CODES})[0-9]{{8,14}}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9](?:[.,][0-9]+)?e\+[0-9]+|[0-9][.,][0-9]+e[0-9]+")

# These are collected from a group, never from one animal.
POOLED_SAMPLE_TYPES = frozenset(
    {"bulk_tank_milk", "boot_swab", "dust", "oral_fluid", "processing_fluid"}
)


def normalise_animal_ref(animal_ref: str) -> str:
    return "".join(animal_ref.split()).casefold()


def reject_scientific_notation(animal_ref: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(animal_ref.casefold()):
        raise ValueError(
            f"A spreadsheet has shortened “{animal_ref}” and lost its digits. Enter the full ID."
        )
    return animal_ref


def derive_tagged_animal_id(farm_id: UUID, species: Species, animal_ref: str) -> UUID | None:
    """Return the stable ID of an official tag or microchip, or None for any other reference."""
    tag = normalise_animal_ref(animal_ref)
    return uuid5(farm_id, f"{species}:{tag}") if OFFICIAL_TAG_PATTERN.fullmatch(tag) else None
