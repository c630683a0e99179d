"""The checks that a new order must pass."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import get_today
from zebulab.domain.enums import Role, VetLinkStatus
from zebulab.domain.order_status import MAX_DISPATCH_DELAY_DAYS
from zebulab.errors import ForbiddenError, InvalidFieldsError
from zebulab.models.businesses import Farm, VetLink
from zebulab.schemas.catalogue import AnalysisSummary
from zebulab.schemas.order_submission import DispatchOptions, OrderRequest, SampleRequest
from zebulab.services.access import VIEWER_ID, Actor, is_business_visible
from zebulab.services.queries import build_not_found_error
from zebulab.settings import Settings

SELECT_FARM_BUSINESS = select(Farm.business_id).where(Farm.id == bindparam("farm_id"))
SELECT_OWN_FARM = SELECT_FARM_BUSINESS.where(is_business_visible(Role.CLIENT, Farm.business_id))
SELECT_LINKED_FARM = (
    SELECT_FARM_BUSINESS.join(VetLink, VetLink.business_id == Farm.business_id)
    .where(VetLink.vet_user_id == VIEWER_ID, VetLink.status == VetLinkStatus.ACTIVE)
    # The share lock makes a concurrent unlink wait, so that it sees and cancels this order.
    .with_for_update(of=VetLink, read=True)
)


def get_dispatch_options(settings: Settings) -> DispatchOptions:
    today = get_today(settings.lab_time_zone)
    return DispatchOptions(
        earliest_date=today,
        latest_date=today + timedelta(days=MAX_DISPATCH_DELAY_DAYS),
        lab_name=settings.lab_name,
        lab_address=settings.lab_address,
    )


async def authorise_farm(session: AsyncSession, *, actor: Actor, farm_id: UUID) -> UUID:
    """Return the farm's business ID when `actor` may order for it."""
    statement = SELECT_LINKED_FARM if actor.role == Role.VET else SELECT_OWN_FARM
    business_id = await session.scalar(statement, {"viewer_id": actor.id, "farm_id": farm_id})
    if business_id is not None:
        return business_id
    if actor.role == Role.VET:
        raise ForbiddenError(
            "link_not_active", "You are not linked to this business, so you cannot order for it."
        )
    raise build_not_found_error("farm")


def find_analysis_error(
    sample: SampleRequest, analyses: Mapping[str, AnalysisSummary]
) -> str | None:
    for code in sample.analysis_codes:
        analysis = analyses.get(code)
        if analysis is None or not analysis.active:
            return f"The lab no longer offers {analysis.name if analysis else code}."
        if sample.species not in analysis.species:
            return f"{analysis.name} is not offered for this species."
        if sample.sample_type not in analysis.sample_types:
            return f"{analysis.name} cannot be run on this sample type."
    return None


def validate_order(
    settings: Settings, request: OrderRequest, analyses: Mapping[str, AnalysisSummary]
) -> None:
    errors = {
        f"samples.{index}.analysisCodes": error
        for index, sample in enumerate(request.samples)
        if (error := find_analysis_error(sample, analyses))
    }
    options = get_dispatch_options(settings)
    if not options.earliest_date <= request.dispatch_date <= options.latest_date:
        errors["dispatchDate"] = (
            f"Choose a dispatch date from today to {MAX_DISPATCH_DELAY_DAYS} days ahead."
        )
    if errors:
        raise InvalidFieldsError(errors)
