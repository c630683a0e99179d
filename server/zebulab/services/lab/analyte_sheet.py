"""One analyte down all samples of an order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.order_status import get_edit_refusal, get_result_entry_refusal
from zebulab.schemas.bulk_results import (
    AnalyteKey,
    AnalyteSheet,
    AnalyteSheetRow,
    OrderAnalyte,
    OrderAnalytes,
)
from zebulab.services.lab.sample_sheet import (
    build_result_field,
    build_sample_summary,
    get_analysis_name,
)
from zebulab.services.lab.worksheet import Cell, load_order, load_order_cells
from zebulab.services.queries import build_not_found_error


def filter_analyte_cells(cells: Sequence[Cell], key: AnalyteKey) -> list[Cell]:
    """Raise NotFoundError when no cell matches `key`."""
    analyte_cells = [
        cell
        for cell in cells
        if cell.analysis_code == key.analysis_code and cell.analyte.code == key.analyte_code
    ]
    if not analyte_cells:
        raise build_not_found_error("analyte")
    return analyte_cells


async def list_order_analytes(session: AsyncSession, *, order_id: UUID) -> OrderAnalytes:
    order = await load_order(session, order_id=order_id)
    cells = await load_order_cells(session, order_id=order_id)
    names = {(cell.analysis_code, cell.analyte.code): cell.analyte.name for cell in cells}
    return OrderAnalytes(
        analytes=[
            OrderAnalyte(
                analysis_code=analysis_code,
                analysis_name=get_analysis_name(order, analysis_code),
                analyte_code=analyte_code,
                analyte_name=analyte_name,
            )
            for (analysis_code, analyte_code), analyte_name in names.items()
        ]
    )


async def get_analyte_sheet(
    session: AsyncSession, *, order_id: UUID, key: AnalyteKey
) -> AnalyteSheet:
    order = await load_order(session, order_id=order_id)
    cells = await load_order_cells(session, order_id=order_id)
    order_refusal = get_edit_refusal(order.work_status)
    return AnalyteSheet(
        rows=[
            AnalyteSheetRow(
                sample=build_sample_summary(order, cell.sample),
                field=build_result_field(order, cell),
                edit_refusal=order_refusal or get_result_entry_refusal(cell.sample.status),
            )
            for cell in filter_analyte_cells(cells, key)
        ]
    )
