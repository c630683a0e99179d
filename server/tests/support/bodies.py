"""Valid request bodies. Keyword arguments override fields by their JSON names."""

from uuid import uuid4

from tests.support.clock import START_TIME


def build_farm(**overrides):
    return {"name": "Hill Farm", "species": ["pig", "cattle"]} | overrides


def build_sample(**overrides):
    """PRRS-AB has one analyte, RATIO: negative up to 0.39, positive from 0.40."""
    defaults = {
        "species": "pig",
        "animalRef": "Sow 12",
        "sampleType": "serum",
        "analysisCodes": ["PRRS-AB"],
    }
    return defaults | overrides


def build_samples(sample_count, **overrides):
    return [
        build_sample(**{"animalRef": f"Sow {index}"} | overrides)
        for index in range(1, sample_count + 1)
    ]


def build_order(farm, **overrides):
    defaults = {
        "idempotencyKey": str(uuid4()),
        "farmId": farm["id"],
        "dispatchDate": START_TIME.date().isoformat(),
        "samples": build_samples(2),
    }
    return defaults | overrides


def build_entry(sample, **overrides):
    defaults = {
        "sampleId": sample["id"],
        "analysisCode": "PRRS-AB",
        "analyteCode": "RATIO",
        "version": None,
        "value": "0.87",
    }
    return defaults | overrides
