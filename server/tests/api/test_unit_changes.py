"""A result that is replaced after the catalogue changed the unit of its analyte."""

import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.data import get_analyte
from tests.support.responses import read_body, read_invalid_paths


def save_creatinine(lab, order, **overrides):
    entry = build_entry(order["samples"][0], analysisCode="CHEM-SA", analyteCode="CREA")
    return lab.save_results(order, entry | overrides)


@pytest.fixture
def order(orders):
    sample = build_sample(species="dog", analysisCodes=["CHEM-SA"])
    return orders.create_in_progress(samples=[sample])


@pytest.fixture
def version(lab, factory, order):
    """The version of a result that was saved before the unit changed."""
    [result] = read_body(save_creatinine(lab, order, value="1.8"))
    analyte = get_analyte("CHEM-SA", "CREA").model_copy(update={"unit": "µmol/L"})
    factory.edit_analysis("CHEM-SA", analytes=[analyte])
    return result["version"]


def test_replacing_the_value_is_422(lab, order, version):
    response = save_creatinine(lab, order, value="1.6", version=version)

    assert read_invalid_paths(response) == ["entries.0.value"]


def test_cleared_result_takes_a_value_in_the_new_unit(lab, order, version):
    read_body(save_creatinine(lab, order, value=None, version=version))

    [result] = read_body(save_creatinine(lab, order, value="141"))

    assert result["unit"] == "µmol/L"
