"""For each result of a report, the same animal's value in the closest earlier report."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, column, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import JSONB, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from zebulab.domain.enums import Role
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.schemas.history import PreviousValue, PreviousValues
from zebulab.services.access import Actor, select_visible_reports
from zebulab.services.animal_history import select_visible_samples
from zebulab.services.queries import AnySelect, fetch_row, fetch_rows
from zebulab.services.revisions import IS_LATEST_REVISION

MAX_EARLIER_SAMPLE_COUNT = 50

CurrentSample = aliased(PublishedSample, name="current_sample")


@cache
def select_current_revision(role: Role) -> AnySelect:
    return (
        select_visible_reports(
            role,
            Report.business_id,
            Report.order_id,
            ReportRevision.id.label("revision_id"),
            Order.number.label("order_number"),
        )
        .join(ReportRevision, IS_LATEST_REVISION)
        .join(Order, Order.id == Report.order_id)
        .where(Report.id == bindparam("report_id"))
    )


def select_earlier_samples(role: Role) -> AnySelect:
    """Select the samples that precede CurrentSample in other reports, the latest first."""
    order_number = bindparam("order_number", type_=Order.number.type)
    return (
        select_visible_samples(
            role,
            Report.id.label("report_id"),
            Report.order_id,
            Order.number,
            PublishedSample.index,
            PublishedSample.received_at,
            PublishedSample.results,
        )
        .where(
            PublishedSample.animal_id == CurrentSample.animal_id,
            PublishedSample.analysis_codes.op("&&", is_comparison=True)(
                CurrentSample.analysis_codes
            ),
            Order.number != order_number,
            tuple_(PublishedSample.received_at, Order.number)
            < tuple_(CurrentSample.received_at, order_number),
        )
        .order_by(PublishedSample.received_at.desc(), Order.number.desc())
        .limit(MAX_EARLIER_SAMPLE_COUNT)
        .correlate(CurrentSample)
    )


@cache
def select_previous_values(role: Role) -> AnySelect:
    earlier = select_earlier_samples(role).lateral("earlier_sample")
    results = func.jsonb_array_elements(earlier.c.results).table_valued(column("value", JSONB))
    result = results.c.value
    analysis_code, analyte_code = result["analysisCode"].astext, result["analyteCode"].astext
    key = (CurrentSample.id, analysis_code, analyte_code)
    return (
        select(
            CurrentSample.id.label("sample_id"),
            earlier.c.report_id,
            earlier.c.order_id,
            earlier.c.received_at,
            result.label("result"),
        )
        .select_from(CurrentSample)
        .join(earlier, true())
        .join(results, result["value"].astext.is_not(None))
        .where(
            CurrentSample.revision_id == bindparam("revision_id"),
            analysis_code == func.any(CurrentSample.analysis_codes),
        )
        .ext(distinct_on(*key))
        .order_by(
            *key, earlier.c.received_at.desc(), earlier.c.number.desc(), earlier.c.index.desc()
        )
    )


async def get_previous_values(
    session: AsyncSession, *, actor: Actor, report_id: UUID
) -> PreviousValues:
    parameters = {"viewer_id": actor.id, "report_id": report_id}
    report = await fetch_row(
        session, select_current_revision(actor.role), parameters, object_name="report"
    )
    rows = await fetch_rows(session, select_previous_values(actor.role), parameters | report)
    return PreviousValues(**report, items=[PreviousValue(**row, **row["result"]) for row in rows])
