"""One animal's published results, from the latest revision of each report that the viewer reads."""

from functools import cache
from itertools import groupby
from operator import attrgetter, itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.codes import format_sample_code
from zebulab.domain.enums import Role
from zebulab.domain.order_status import MAX_SAMPLE_COUNT
from zebulab.models.businesses import Farm
from zebulab.models.orders import Order
from zebulab.models.reports import PublishedSample, Report, ReportRevision
from zebulab.schemas.history import AnimalHistory, AnimalReport
from zebulab.schemas.samples import SampleDetail
from zebulab.services.access import Actor, select_visible_reports
from zebulab.services.headlines import build_headline
from zebulab.services.queries import AnySelect, Row, build_not_found_error, fetch_rows
from zebulab.services.revisions import IS_LATEST_REVISION

# The size of the largest order, so that the latest report is always complete.
MAX_HISTORY_SAMPLE_COUNT = MAX_SAMPLE_COUNT


def select_visible_samples(role: Role, *columns: Any) -> AnySelect:
    """Select the published samples that the viewer may read, joined to their report and order."""
    return (
        select_visible_reports(role, *columns)
        .join(ReportRevision, IS_LATEST_REVISION)
        .join(PublishedSample, PublishedSample.revision_id == ReportRevision.id)
        .join(Order, Order.id == Report.order_id)
    )


@cache
def select_animal_samples(role: Role) -> AnySelect:
    return (
        select_visible_samples(
            role,
            *PublishedSample.__table__.columns,
            Report.id.label("report_id"),
            Report.order_id,
            Report.business_id,
            Report.farm_id,
            Report.revision_number,
            Farm.name.label("farm_name"),
            Order.code.label("order_code"),
            Order.analyses,
            # A sample that never arrived has no receipt.
            func.coalesce(PublishedSample.received_at, Order.created_at).label("dated_at"),
        )
        .join(Farm, Farm.id == Report.farm_id)
        .where(PublishedSample.animal_id == bindparam("animal_id"))
        .order_by(Order.number.desc(), PublishedSample.index)
        .limit(MAX_HISTORY_SAMPLE_COUNT + 1)
    )


def build_animal_report(rows: list[Row]) -> AnimalReport:
    samples = [
        SampleDetail(**row, code=format_sample_code(row["order_code"], row["index"]))
        for row in rows
    ]
    return AnimalReport(
        **rows[0] | {"received_at": min(row["dated_at"] for row in rows)},
        finding=build_headline(samples).finding,
        samples=samples,
    )


async def get_animal_history(
    session: AsyncSession, *, actor: Actor, animal_id: UUID
) -> AnimalHistory:
    parameters = {"viewer_id": actor.id, "animal_id": animal_id}
    rows = await fetch_rows(session, select_animal_samples(actor.role), parameters)
    if not rows:
        raise build_not_found_error("history")
    groups = [list(group) for _, group in groupby(rows, itemgetter("report_id"))]
    is_truncated = len(rows) > MAX_HISTORY_SAMPLE_COUNT
    if is_truncated:
        # The limit may have cut off some samples of the oldest report.
        groups.pop()
    reports = sorted(map(build_animal_report, groups), key=attrgetter("received_at"), reverse=True)
    return AnimalHistory(**rows[0], reports=reports, is_truncated=is_truncated)
