"""Saves typed results, all or nothing."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_now
from zebulab.domain.enums import OrderEventType, SampleStatus
from zebulab.domain.flags import describe_reference
from zebulab.domain.order_status import get_result_entry_refusal
from zebulab.domain.result_values import InvalidResultValueError, parse_result_value
from zebulab.errors import ConflictError, InvalidFieldsError
from zebulab.models.samples import Result
from zebulab.schemas.result_entry import ResultEntry, SavedResult
from zebulab.services.access import Actor
from zebulab.services.lab.locking import load_samples, lock_editable_order
from zebulab.services.lab.sample_changes import change_samples
from zebulab.services.lab.worksheet import Cell, ResultKey, load_cells
from zebulab.services.queries import Row, build_bulk_upsert

RESULT_KEY = tuple_(Result.sample_id, Result.analysis_code, Result.analyte_code)


async def save_results(
    session: AsyncSession, *, actor: Actor, order_id: UUID, entries: Sequence[ResultEntry]
) -> list[SavedResult]:
    """Return the saved results in entry order. A cleared result has no item."""
    order = await lock_editable_order(session, actor=actor, order_id=order_id)
    sample_ids = {entry.sample_id for entry in entries}
    samples = await load_samples(session, order=order, sample_ids=sample_ids)
    for sample in samples:
        if refusal := get_result_entry_refusal(sample.status):
            raise ConflictError("sample_not_editable", f"S{sample.index}: {refusal}")

    cells = await load_cells(session, samples=samples)
    rows, cleared_keys = build_changes(actor, cells, entries)
    if cleared_keys:
        await session.execute(delete(Result).where(RESULT_KEY.in_(cleared_keys)))
    if rows:
        await session.execute(build_bulk_upsert(Result), {"rows": rows})
    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=samples,
        values={"status": SampleStatus.PROCESSING},
        event_type=OrderEventType.RESULTS_ENTERED,
    )
    return [SavedResult(**row) for row in rows]


def build_changes(
    actor: Actor, cells: Sequence[Cell], entries: Sequence[ResultEntry]
) -> tuple[list[Row], list[ResultKey]]:
    """Return the rows to write and the keys to delete, or raise with every invalid entry."""
    unused_cells = {cell.key: cell for cell in cells}
    rows: list[Row] = []
    cleared_keys: list[ResultKey] = []
    errors: dict[str, str] = {}
    for index, entry in enumerate(entries):
        cell = unused_cells.pop((entry.sample_id, entry.analysis_code, entry.analyte_code), None)
        if cell is None:
            errors[f"entries.{index}.value"] = "This value was not ordered, or is entered twice."
            continue
        validate_version(cell, entry.version)
        if entry.value is None and entry.not_tested_reason is None:
            cleared_keys.append(cell.key)
            continue
        try:
            if entry.value is not None:
                validate_unchanged_unit(cell)
            rows.append(build_result_row(actor, cell, entry.value, entry.not_tested_reason))
        except InvalidResultValueError as error:
            errors[f"entries.{index}.value"] = str(error)
    if errors:
        raise InvalidFieldsError(errors)
    return rows, cleared_keys


def validate_version(cell: Cell, version: UUID | None) -> None:
    if version != (cell.result["version"] if cell.result else None):
        raise ConflictError(
            "result_changed",
            f"{cell.analyte.name} of S{cell.sample.index} was changed in the meantime."
            " Check the saved value before you enter yours again.",
        )


def validate_unchanged_unit(cell: Cell) -> None:
    """The form shows a saved result's unit, but a new value is stored in the analyte's unit."""
    if cell.result and cell.result["unit"] != cell.analyte.unit:
        raise InvalidResultValueError(
            f"The unit of {cell.analyte.name} was changed in the catalogue."
            f" Clear the saved result of S{cell.sample.index}, then enter it in the new unit."
        )


def build_result_row(
    actor: Actor, cell: Cell, text: str | None, not_tested_reason: str | None = None
) -> Row:
    """Flag `text`, and copy the analyte's definition so that catalogue edits cannot change it."""
    analyte, species = cell.analyte, cell.sample.species
    value = None if text is None else parse_result_value(analyte, species, text)
    reference_range = analyte.find_reference_range(species)
    return {
        "sample_id": cell.sample.id,
        "analysis_code": cell.analysis_code,
        "analyte_code": analyte.code,
        "version": uuid4(),
        "value": value.text if value else None,
        "numeric_value": float(value.number) if value and value.number is not None else None,
        "flag": value.flag if value else None,
        "not_tested_reason": not_tested_reason,
        "analyte_name": analyte.name,
        "position": cell.position,
        "result_type": analyte.result_type,
        "unit": analyte.unit,
        "ref_low": reference_range.low if reference_range else None,
        "ref_high": reference_range.high if reference_range else None,
        "reference_text": describe_reference(analyte, species),
        "bands": analyte.bands,
        "entered_by": actor.id,
        "entered_at": get_now(),
    }
