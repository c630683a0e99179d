"""Compares a report with its previous revision. Callers check access to the report first."""

from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.order_status import FINISHED_SAMPLE_STATUSES
from zebulab.models.reports import ReportRevision
from zebulab.schemas.report_changes import DisplayValue, ReportChange
from zebulab.schemas.reports import ReportDetail
from zebulab.schemas.samples import ResultDetail, SampleDetail
from zebulab.services.queries import fetch_row
from zebulab.services.samples import SELECT_SAMPLES_WITH_RESULTS, fetch_sample_rows

# (label, previous, current)
Difference = tuple[str, DisplayValue, DisplayValue]

SELECT_REVISION = select(ReportRevision.id, ReportRevision.comments).where(
    ReportRevision.report_id == bindparam("report_id"), ReportRevision.number == bindparam("number")
)


async def load_revision_content(
    session: AsyncSession, *, report_id: UUID, number: int, order_code: str
) -> tuple[str, list[SampleDetail]]:
    """Return the comments and the samples of revision `number`."""
    parameters = {"report_id": report_id, "number": number}
    revision = await fetch_row(session, SELECT_REVISION, parameters, object_name="report")
    rows = await fetch_sample_rows(
        session, SELECT_SAMPLES_WITH_RESULTS, {"revision_id": revision["id"]}, order_code=order_code
    )
    return revision["comments"], [SampleDetail(**row) for row in rows]


async def attach_changes(session: AsyncSession, report: ReportDetail) -> None:
    """Set `report.changes`. Revision 1 has none and needs no query."""
    if report.revision_number == 1:
        return
    comments, samples = await load_revision_content(
        session,
        report_id=report.id,
        number=report.revision_number - 1,
        order_code=report.order_code,
    )
    analysis_names = {analysis.code: analysis.name for analysis in report.analyses}
    report.changes = [
        build_change(difference, current)
        for previous, current in zip(samples, report.samples, strict=True)
        for difference in compare_samples(previous, current, analysis_names)
    ] + [build_change(difference) for difference in compare_report_fields(comments, report)]


def build_change(difference: Difference, sample: SampleDetail | None = None) -> ReportChange:
    label, previous, current = difference
    return ReportChange(
        sample_index=sample.index if sample else None,
        animal_ref=sample.animal_ref if sample else None,
        label=label,
        previous=previous,
        current=current,
    )


def compare_texts(label: str, previous: str, current: str) -> Iterator[Difference]:
    if previous != current:
        yield label, DisplayValue(text=previous or "None"), DisplayValue(text=current or "None")


def compare_report_fields(previous_comments: str, report: ReportDetail) -> Iterator[Difference]:
    yield from compare_texts("Lab comments", previous_comments, report.comments)
    for attachment in report.attachments:
        if attachment.revision_number == report.revision_number:
            yield from compare_texts("Attachment", "", attachment.file_name)


def compare_samples(
    previous: SampleDetail, current: SampleDetail, analysis_names: Mapping[str, str]
) -> Iterator[Difference]:
    yield from compare_texts("Animal ID", previous.animal_ref, current.animal_ref)
    yield from compare_texts("Species", previous.species.capitalize(), current.species.capitalize())
    yield from compare_texts("Sample status", format_status(previous), format_status(current))
    # A preview omits the results of an unfinished sample, which does not mean that they changed.
    if current.status in FINISHED_SAMPLE_STATUSES:
        yield from compare_results(previous.results, current.results, analysis_names)


def compare_results(
    previous: Sequence[ResultDetail],
    current: Sequence[ResultDetail],
    analysis_names: Mapping[str, str],
) -> Iterator[Difference]:
    """Ignores `entered_at`, so a value that was entered again unchanged is no difference."""
    previous_by_key = {(item.analysis_code, item.analyte_code): item for item in previous}
    current_by_key = {(item.analysis_code, item.analyte_code): item for item in current}
    for key, result in (previous_by_key | current_by_key).items():
        label = result.analyte_name
        if len(analysis_names) > 1:
            label += f" ({analysis_names[result.analysis_code]})"
        old, new = previous_by_key.get(key), current_by_key.get(key)
        old_value, new_value = format_result(old), format_result(new)
        if old_value != new_value:
            yield label, old_value, new_value
        if old and new:
            yield from compare_texts(f"{label}: reference", old.reference_text, new.reference_text)


def format_status(sample: SampleDetail) -> str:
    reason = sample.not_tested_reason
    return f"Not tested: {reason}" if reason else sample.status.capitalize()


def format_result(result: ResultDetail | None) -> DisplayValue:
    if result is None:
        return DisplayValue(text="No result")
    if result.value is None:
        return DisplayValue(text=f"Not tested: {result.not_tested_reason}")
    return DisplayValue(text=f"{result.value} {result.unit}".strip(), flag=result.flag)
