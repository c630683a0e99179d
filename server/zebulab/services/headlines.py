"""The summary of a set of samples, for a report or for one animal's part of it."""

from collections.abc import Sequence

from zebulab.domain.enums import SampleStatus
from zebulab.domain.findings import summarise_flags
from zebulab.schemas.reports import ReportHeadline
from zebulab.schemas.samples import SampleDetail


def build_headline(samples: Sequence[SampleDetail]) -> ReportHeadline:
    final_samples = [sample for sample in samples if sample.status == SampleStatus.FINAL]
    flags_by_sample = [
        [result.flag for result in sample.results if result.value is not None]
        for sample in final_samples
    ]
    has_untested = len(final_samples) < len(samples) or any(
        result.value is None for sample in final_samples for result in sample.results
    )
    animal_refs = {sample.animal_ref for sample in samples}
    return ReportHeadline(
        species=samples[0].species,
        animal_ref=animal_refs.pop() if len(animal_refs) == 1 else None,
        sample_count=len(samples),
        finding=summarise_flags(flags_by_sample, has_untested=has_untested),
    )
