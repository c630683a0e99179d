"""The result form of one sample."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.codes import format_sample_code
from zebulab.domain.flags import describe_reference
from zebulab.domain.order_status import (
    FINISHED_SAMPLE_STATUSES,
    get_edit_refusal,
    get_result_entry_refusal,
)
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.schemas.result_entry import ResultField, SampleSheet
from zebulab.schemas.samples import SampleSummary
from zebulab.services.lab.worksheet import Cell, load_cells
from zebulab.services.queries import build_not_found_error


def get_analysis_name(order: Order, analysis_code: str) -> str:
    return next(str(item["name"]) for item in order.analyses if item["code"] == analysis_code)


def build_sample_summary(order: Order, sample: Sample) -> SampleSummary:
    return SampleSummary(**vars(sample), code=format_sample_code(order.code, sample.index))


def build_result_field(order: Order, cell: Cell) -> ResultField:
    analyte, result = cell.analyte, cell.result
    return ResultField(
        analysis_code=cell.analysis_code,
        analysis_name=get_analysis_name(order, cell.analysis_code),
        analyte_code=analyte.code,
        analyte_name=analyte.name,
        result_type=analyte.result_type,
        is_required=analyte.is_required,
        # A saved value is shown with the unit and range that it was flagged by.
        unit=result["unit"] if result else analyte.unit,
        reference_text=(
            result["reference_text"] if result else describe_reference(analyte, cell.sample.species)
        ),
        options=[option.value for option in analyte.options],
        result=result,
    )


async def get_sample_sheet(session: AsyncSession, *, sample_id: UUID) -> SampleSheet:
    result = await session.execute(
        select(Sample, Order)
        .join(Order)
        .where(Sample.id == sample_id)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise build_not_found_error("sample")
    sample, order = row

    cells = await load_cells(session, samples=[sample])
    order_refusal = get_edit_refusal(order.work_status)
    is_finished = sample.status in FINISHED_SAMPLE_STATUSES
    return SampleSheet(
        order_id=order.id,
        sample=build_sample_summary(order, sample),
        fields=[build_result_field(order, cell) for cell in cells],
        missing_value_count=sum(cell.is_missing for cell in cells),
        edit_refusal=order_refusal or get_result_entry_refusal(sample.status),
        can_close_as_not_tested=not order_refusal and not is_finished,
        can_reopen=not order_refusal and is_finished,
    )
