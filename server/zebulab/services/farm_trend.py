"""A farm's positive samples for one analysis, in each report that the viewer reads."""

from functools import cache
from operator import attrgetter
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    bindparam,
    func,
    literal,
    literal_column,
    null,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.enums import Flag, Role
from zebulab.models.businesses import Farm
from zebulab.models.catalogue import Analysis
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.schemas.history import FarmTrend, TrendReport
from zebulab.services.access import Actor, is_business_visible, select_visible_reports
from zebulab.services.queries import AnySelect, fetch_row, fetch_rows
from zebulab.services.revisions import IS_LATEST_REVISION

MAX_TREND_REPORT_COUNT = 50
ANALYSIS_CODE = bindparam("analysis_code", type_=Text())


def has_result(
    field_name: str, value: ColumnElement[str] | ColumnElement[None]
) -> ColumnElement[bool]:
    """Whether PublishedSample has a result of the analysis with `value` at key `field_name`."""
    result = func.jsonb_build_object("analysisCode", ANALYSIS_CODE, field_name, value)
    return PublishedSample.results.contains(func.jsonb_build_array(result))


def has_flag(flag: Flag) -> ColumnElement[bool]:
    return has_result("flag", literal(flag.value))


@cache
def select_trend_subject(role: Role) -> AnySelect:
    return (
        select(Farm.business_id, Farm.name.label("farm_name"), Analysis.name.label("analysis_name"))
        .join(Analysis, Analysis.code == ANALYSIS_CODE)
        .where(Farm.id == bindparam("farm_id"), is_business_visible(role, Farm.business_id))
    )


@cache
def select_trend_reports(role: Role) -> AnySelect:
    # Without any of these flags, a count of zero would read as "no positive samples".
    is_classified = or_(*map(has_flag, (Flag.POSITIVE, Flag.NEGATIVE, Flag.INCONCLUSIVE)))
    counts = (
        select(
            func.min(PublishedSample.received_at).label("received_at"),
            func.count().label("sample_count"),
            func.count().filter(has_flag(Flag.POSITIVE)).label("positive_count"),
            func.count()
            .filter(has_flag(Flag.INCONCLUSIVE), ~has_flag(Flag.POSITIVE))
            .label("inconclusive_count"),
        )
        .where(
            PublishedSample.revision_id == ReportRevision.id,
            has_result("notTestedReason", null()),
        )
        .having(func.bool_or(is_classified))
        .correlate(ReportRevision)
        .lateral("counts")
    )
    ordered_analysis = func.jsonb_build_array(func.jsonb_build_object("code", ANALYSIS_CODE))
    # This subquery reads the index on (farm_id, number) in order, and LATERAL with LIMIT keeps
    # that order. So the scan stops at the last report, even if the farm's size is underestimated.
    farm_orders = (
        select(Order.number)
        .where(Order.farm_id == bindparam("farm_id"))
        .order_by(Order.number.desc())
        .subquery("farm_orders")
    )
    report = (
        select_visible_reports(
            role,
            Report.id.label("report_id"),
            Report.order_id,
            Report.revision_number,
            Order.code.label("order_code"),
            counts,
        )
        .join(Order, Order.id == Report.order_id)
        .join(ReportRevision, IS_LATEST_REVISION)
        .join(counts, true())
        .where(Order.number == farm_orders.c.number, Order.analyses.contains(ordered_analysis))
        .limit(literal_column("1"))
        .correlate(farm_orders)
        .lateral("report")
    )
    return (
        select(report)
        .join_from(farm_orders, report, true())
        .order_by(farm_orders.c.number.desc())
        .limit(MAX_TREND_REPORT_COUNT + 1)
    )


async def get_farm_trend(
    session: AsyncSession, *, actor: Actor, farm_id: UUID, analysis_code: str
) -> FarmTrend:
    parameters = {"viewer_id": actor.id, "farm_id": farm_id, "analysis_code": analysis_code}
    subject = await fetch_row(
        session, select_trend_subject(actor.role), parameters, object_name="trend"
    )
    rows = await fetch_rows(session, select_trend_reports(actor.role), parameters)
    reports = [TrendReport(**row) for row in rows[:MAX_TREND_REPORT_COUNT]]
    return FarmTrend(
        **subject,
        reports=sorted(reports, key=attrgetter("received_at"), reverse=True),
        is_truncated=len(rows) > MAX_TREND_REPORT_COUNT,
    )
