"""Corrects the species or animal reference of a sample."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.animals import derive_tagged_animal_id, normalise_animal_ref
from zebulab.domain.enums import OrderEventType, SampleStatus, Species
from zebulab.domain.result_values import InvalidResultValueError
from zebulab.errors import ConflictError, InvalidFieldsError
from zebulab.models.samples import Result, Sample
from zebulab.schemas.sample_correction import SampleCorrection
from zebulab.services.access import Actor
from zebulab.services.catalogue import load_analyses
from zebulab.services.lab.locking import lock_editable_sample
from zebulab.services.lab.result_entry import build_result_row
from zebulab.services.lab.sample_changes import change_samples
from zebulab.services.lab.worksheet import Cell, load_cells
from zebulab.services.queries import Row, build_bulk_upsert
from zebulab.services.search_index import index_order


async def correct_sample(
    session: AsyncSession, *, actor: Actor, sample_id: UUID, correction: SampleCorrection
) -> UUID:
    """Return the order's ID. Unchanged values write nothing, so a retry is idempotent."""
    order, sample = await lock_editable_sample(session, actor=actor, sample_id=sample_id)
    if (sample.species, sample.animal_ref) == (correction.species, correction.animal_ref):
        return order.id
    if sample.status == SampleStatus.FINAL:
        raise ConflictError("sample_finished", "This sample is final. Reopen it to correct it.")
    has_new_species = sample.species != correction.species
    if has_new_species:
        await validate_species(session, sample=sample, species=correction.species)

    await change_samples(
        session,
        actor=actor,
        order=order,
        samples=[sample],
        values={
            "species": correction.species,
            "animal_ref": correction.animal_ref,
            "animal_id": derive_corrected_animal_id(order.farm_id, sample, correction),
        },
        event_type=OrderEventType.SAMPLE_CORRECTED,
        reason=correction.reason,
    )
    # Customers search this index, so an amendment updates it at publication.
    if order.amendment_reason is None:
        await index_order(session, order_id=order.id)
    if has_new_species:
        await session.refresh(sample)
        cells = await load_cells(session, samples=[sample])
        if rows := [rebuild_result_row(actor, cell, cell.result) for cell in cells if cell.result]:
            await session.execute(build_bulk_upsert(Result), {"rows": rows})
    return order.id


async def validate_species(session: AsyncSession, *, sample: Sample, species: Species) -> None:
    analyses = await load_analyses(session, codes=sample.analysis_codes)
    for code in sample.analysis_codes:
        if species not in analyses[code].species:
            message = f"{analyses[code].name} is not offered for this species."
            raise InvalidFieldsError({"species": message})


def derive_corrected_animal_id(
    farm_id: UUID, sample: Sample, correction: SampleCorrection
) -> UUID | None:
    """A lot keeps None. Only an official tag matches an earlier animal; a name gets a new ID."""
    old_identity = (sample.species, normalise_animal_ref(sample.animal_ref))
    new_identity = (correction.species, normalise_animal_ref(correction.animal_ref))
    if sample.animal_id is None or old_identity == new_identity:
        return sample.animal_id
    return derive_tagged_animal_id(farm_id, correction.species, correction.animal_ref) or uuid4()


def rebuild_result_row(actor: Actor, cell: Cell, result: Row) -> Row:
    """Flag `result` again. Raise when a catalogue edit would change its value, unit or type."""
    conflict = ConflictError(
        "analyte_changed",
        f"{result['analyte_name']} was changed in the catalogue after its result was saved."
        " Clear that result, correct the species, then enter it again.",
    )
    try:
        row = build_result_row(actor, cell, result["value"], result["not_tested_reason"])
    except InvalidResultValueError as error:
        raise conflict from error
    if any(row[column] != result[column] for column in ("value", "unit", "result_type")):
        raise conflict
    return row | {column: result[column] for column in ("analyte_name", "entered_by", "entered_at")}
