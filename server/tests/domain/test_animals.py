from uuid import uuid4

import pytest

from zebulab.domain.animals import derive_tagged_animal_id, reject_scientific_notation

FARM_ID = uuid4()


@pytest.mark.parametrize("animal_ref", ["UK 123456 700412", "982 000123456789", "pl005123456789"])
def test_derive_animal_id_for_official_tag(animal_ref):
    assert derive_tagged_animal_id(FARM_ID, "cattle", animal_ref) is not None


@pytest.mark.parametrize("animal_ref", ["Bella", "412", "700412", "Lot 20270301", "20270301"])
def test_derive_animal_id_for_name_or_number_is_none(animal_ref):
    assert derive_tagged_animal_id(FARM_ID, "cattle", animal_ref) is None


@pytest.mark.parametrize("animal_ref", ["9.82E+14", "9,82e+14", "1E+15", "9.82E14"])
def test_reject_scientific_notation_from_spreadsheet(animal_ref):
    with pytest.raises(ValueError, match="spreadsheet"):
        reject_scientific_notation(animal_ref)


@pytest.mark.parametrize("animal_ref", ["3E14", "E14", "9.82", "Pen 1E+"])
def test_reject_scientific_notation_accepts_similar_ids(animal_ref):
    assert reject_scientific_notation(animal_ref) == animal_ref
