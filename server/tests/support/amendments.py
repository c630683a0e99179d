from tests.support.bodies import build_entry
from tests.support.responses import read_body


def replace_value(lab, order, value):
    """Reopen the first sample of `order`, save `value` and finalise the sample."""
    sample = order["samples"][0]
    read_body(lab.reopen_sample(sample))
    [field] = lab.get_sample_sheet(sample)["fields"]
    entry = build_entry(sample, value=value, version=field["result"]["version"])
    read_body(lab.save_results(order, entry))
    read_body(lab.finalise_sample(sample))


def correct_identity(lab, order, *, animal_ref, species="pig"):
    """Leave the first sample of `order` reopened."""
    sample = order["samples"][0]
    read_body(lab.reopen_sample(sample))
    body = {"animalRef": animal_ref, "species": species, "reason": "Misread label"}
    read_body(lab.post(f"/lab/samples/{sample['id']}/correct", body))
