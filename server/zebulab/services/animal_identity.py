"""Assigns `animal_id` to the samples of a new order."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.animals import (
    POOLED_SAMPLE_TYPES,
    derive_tagged_animal_id,
    normalise_animal_ref,
)
from zebulab.domain.enums import Species
from zebulab.errors import InvalidFieldsError
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.models.samples import Sample
from zebulab.schemas.order_submission import SampleRequest
from zebulab.services.revisions import IS_LATEST_REVISION


async def load_known_animals(
    session: AsyncSession, *, farm_id: UUID, animal_ids: set[UUID]
) -> set[tuple[UUID | None, Species, str]]:
    if not animal_ids:
        return set()
    working_animals = (
        select(Sample.animal_id, Sample.species, Sample.animal_ref)
        .join(Order)
        .where(Sample.animal_id.in_(animal_ids), Order.farm_id == farm_id)
    )
    # During an amendment, customers still know an animal by its published identity.
    published_animals = (
        select(PublishedSample.animal_id, PublishedSample.species, PublishedSample.animal_ref)
        .join(ReportRevision, ReportRevision.id == PublishedSample.revision_id)
        .join(Report, IS_LATEST_REVISION)
        .where(PublishedSample.animal_id.in_(animal_ids), Report.farm_id == farm_id)
    )
    rows = await session.execute(working_animals.union(published_animals))
    return {(animal_id, species, normalise_animal_ref(ref)) for animal_id, species, ref in rows}


async def assign_animal_ids(
    session: AsyncSession, *, farm_id: UUID, samples: Sequence[SampleRequest]
) -> list[UUID | None]:
    """Return each sample's animal ID: an earlier one, a new one, or None for a lot."""
    known_animals = await load_known_animals(
        session, farm_id=farm_id, animal_ids={item.animal_id for item in samples if item.animal_id}
    )
    refs = [normalise_animal_ref(sample.animal_ref) for sample in samples]
    tube_counts = Counter(
        (sample.species, sample.sample_type, ref) for sample, ref in zip(samples, refs, strict=True)
    )

    animal_ids: list[UUID | None] = []
    for index, (sample, ref) in enumerate(zip(samples, refs, strict=True)):
        if sample.is_lot or sample.sample_type in POOLED_SAMPLE_TYPES:
            animal_ids.append(None)
        elif tagged_animal_id := derive_tagged_animal_id(farm_id, sample.species, ref):
            animal_ids.append(tagged_animal_id)
        elif sample.animal_id is None:
            # Several tubes of one type under one name come from a lot.
            is_repeated = tube_counts[sample.species, sample.sample_type, ref] > 1
            animal_ids.append(None if is_repeated else uuid4())
        elif (sample.animal_id, sample.species, ref) in known_animals:
            animal_ids.append(sample.animal_id)
        else:
            message = f"“{sample.animal_ref}” is not a known animal of this farm. Add it again."
            raise InvalidFieldsError({f"samples.{index}.animalRef": message})
    return animal_ids
