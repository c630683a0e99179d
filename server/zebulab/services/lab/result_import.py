"""Previews a result table. `result_entry.save_results` saves the previewed entries."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.order_status import get_edit_refusal, get_result_entry_refusal
from zebulab.domain.result_import.mapper import map_table
from zebulab.domain.result_import.model import (
    MappedValue,
    OrderedAnalyte,
    OrderedSample,
    TableRow,
    TargetOrder,
)
from zebulab.models.orders import Order
from zebulab.models.samples import Sample
from zebulab.schemas.result_entry import MAX_ENTRY_COUNT, ResultEntry
from zebulab.schemas.result_import import ImportPreview, ImportTable, ImportValue
from zebulab.services.lab.worksheet import Cell, load_cells, load_order, load_order_samples


async def preview_import(
    session: AsyncSession, *, order_id: UUID, table: ImportTable
) -> ImportPreview:
    order = await load_order(session, order_id=order_id)
    if refusal := get_edit_refusal(order.work_status):
        return build_refused_preview(refusal)

    samples = await load_order_samples(session, order_id=order_id)
    cells = await load_cells(session, samples=samples)
    rows = [TableRow(row.line_number, row.cells) for row in table.rows]
    target_order = build_target_order(order, samples, cells)
    mapping = await asyncio.to_thread(map_table, rows, table.delimiter, target_order, table.answers)
    if len(mapping.values) > MAX_ENTRY_COUNT:
        return build_refused_preview(f"Import at most {MAX_ENTRY_COUNT:,} values at a time.")

    cells_by_key = {
        (cell.sample.index, cell.analysis_code, cell.analyte.code): cell for cell in cells
    }
    values = []
    for value in mapping.values:
        key = value.sample.index, value.analyte.analysis_code, value.analyte.definition.code
        values.append(build_import_value(value, cells_by_key[key]))
    return ImportPreview(
        refusal=mapping.refusal,
        questions=list(mapping.questions.values()),
        values=values,
        exclusions=mapping.exclusions,
    )


def build_refused_preview(refusal: str) -> ImportPreview:
    return ImportPreview(refusal=refusal, questions=[], values=[], exclusions=[])


def build_target_order(
    order: Order, samples: Sequence[Sample], cells: Sequence[Cell]
) -> TargetOrder:
    analysis_names = {analysis["code"]: analysis["name"] for analysis in order.analyses}
    analytes: dict[int, dict[str, OrderedAnalyte]] = defaultdict(dict)
    for cell in cells:
        code = cell.analysis_code
        analyte = OrderedAnalyte(code, analysis_names[code], cell.analyte)
        analytes[cell.sample.index][analyte.key] = analyte
    return TargetOrder(
        order.code,
        {
            sample.index: OrderedSample(
                index=sample.index,
                animal_ref=sample.animal_ref,
                species=sample.species,
                entry_refusal=get_result_entry_refusal(sample.status),
                analytes=analytes[sample.index],
            )
            for sample in samples
        },
    )


def build_import_value(mapped: MappedValue, cell: Cell) -> ImportValue:
    saved_value = (cell.result["value"] or "Not tested") if cell.result else None
    return ImportValue(
        line_number=mapped.line_number,
        sample_index=cell.sample.index,
        animal_ref=cell.sample.animal_ref,
        analysis_name=mapped.analyte.analysis_name,
        analyte_name=cell.analyte.name,
        value=mapped.value.text,
        unit=cell.analyte.unit,
        flag=mapped.value.flag,
        replaced_value=None if saved_value == mapped.value.text else saved_value,
        entry=ResultEntry(
            sample_id=cell.sample.id,
            analysis_code=cell.analysis_code,
            analyte_code=cell.analyte.code,
            version=cell.result["version"] if cell.result else None,
            value=mapped.source_text,
        ),
    )
