"""Published reports as their readers see them."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from zebulab.domain.enums import Role
from zebulab.models.accounts import User
from zebulab.models.businesses import Business, Farm
from zebulab.models.files import StoredFile
from zebulab.models.orders import Order
from zebulab.models.reports import Report, ReportRevision, ReportShare
from zebulab.schemas.common import Page
from zebulab.schemas.files import FileDownload
from zebulab.schemas.reports import ReportDetail, ReportQuery, ReportSummary
from zebulab.services.access import VIEWER_ID, Actor, select_visible_reports
from zebulab.services.attachments import REVISION_ATTACHMENTS
from zebulab.services.farm_filter import UNLIMITED_SCOPE, build_scope, get_filter_names
from zebulab.services.pagination import Keyset, fetch_page, select_merged_page_keys
from zebulab.services.queries import AnySelect, fetch_row
from zebulab.services.report_changes import attach_changes
from zebulab.services.revisions import IS_LATEST_REVISION, IS_REQUESTED_REVISION
from zebulab.services.samples import SELECT_SAMPLES_WITH_RESULTS, fetch_sample_rows

LATEST_FIRST = Keyset(Report.published_at, Report.id, is_descending=True)
LATEST_SHARED_FIRST = Keyset(ReportShare.published_at, ReportShare.report_id, is_descending=True)


def add_order_columns(statement: AnySelect) -> AnySelect:
    """Add the ReportSummary fields that no revision changes to a select from Report."""
    return (
        statement.add_columns(
            Report.id,
            Report.order_id,
            Order.code.label("order_code"),
            Report.business_id,
            Business.name.label("business_name"),
            Report.farm_id,
            Farm.name.label("farm_name"),
            Order.analyses,
        )
        .join(Order, Order.id == Report.order_id)
        .join(Business, Business.id == Report.business_id)
        .join(Farm, Farm.id == Report.farm_id)
    )


def add_customer_columns(statement: AnySelect) -> AnySelect:
    """Add the further ReportDetail fields that no revision changes, after add_order_columns."""
    creator = aliased(User, name="creator")
    return statement.add_columns(
        Business.tax_id.label("business_tax_id"),
        Farm.reg_code.label("farm_reg_code"),
        creator.display_name.label("ordered_by_name"),
        Order.created_at.label("ordered_at"),
        Order.dispatch_date,
    ).join(creator, creator.id == Order.created_by)


@cache
def select_report_summaries(role: Role, *, is_latest: bool = True) -> AnySelect:
    """Without `is_latest`, the parameter "revision_number" selects the revision."""
    statement = select_visible_reports(
        role,
        ReportRevision.headline,
        ReportRevision.number.label("revision_number"),
        ReportRevision.published_at,
    ).join(ReportRevision, IS_LATEST_REVISION if is_latest else IS_REQUESTED_REVISION)
    return add_order_columns(statement)


@cache
def select_report_page(role: Role, filter_names: tuple[str, ...], has_cursor: bool) -> AnySelect:
    """The page's IDs come from an index alone. Access is checked on the rows that they select."""
    model: type[Report | ReportShare]
    if role == Role.VET:
        model, keyset = ReportShare, LATEST_SHARED_FIRST
        rows = select().where(ReportShare.vet_user_id == VIEWER_ID)
        scope = build_scope(role, model, filter_names) if filter_names else UNLIMITED_SCOPE
    else:
        model, keyset = Report, LATEST_FIRST
        rows = select()
        scope = build_scope(role, model, filter_names)
    rows = rows.where(scope.is_owned, model.published_at.is_not(None)).correlate_except(model)
    report_ids = select_merged_page_keys(
        select().select_from(scope.owners), rows, keyset, has_cursor
    )
    return select_report_summaries(role).where(Report.id.in_(report_ids))


@cache
def select_report_detail(role: Role, *, is_latest: bool) -> AnySelect:
    return (
        add_customer_columns(select_report_summaries(role, is_latest=is_latest))
        .add_columns(
            Report.status,
            ReportRevision.id.label("revision_id"),
            ReportRevision.amendment_reason,
            (ReportRevision.number < Report.revision_number).label("is_superseded"),
            ReportRevision.comments,
            ReportRevision.herd_summaries,
            REVISION_ATTACHMENTS.label("attachments"),
            User.display_name.label("published_by_name"),
        )
        .join(User, User.id == ReportRevision.published_by)
        .where(Report.id == bindparam("report_id"))
    )


@cache
def select_report_pdf(role: Role, *, is_latest: bool) -> AnySelect:
    return (
        select_visible_reports(role, Order.code, StoredFile.media_type, StoredFile.content)
        .join(Order, Order.id == Report.order_id)
        .join(ReportRevision, IS_LATEST_REVISION if is_latest else IS_REQUESTED_REVISION)
        .join(StoredFile, StoredFile.id == ReportRevision.pdf_key)
        .where(Report.id == bindparam("report_id"))
    )


async def list_reports(
    session: AsyncSession, *, actor: Actor, query: ReportQuery
) -> Page[ReportSummary]:
    return await fetch_page(
        session,
        select_report_page(actor.role, get_filter_names(query), bool(query.cursor)),
        {**dict(query), "viewer_id": actor.id},
        keyset=LATEST_FIRST,
        query=query,
        item_type=ReportSummary,
    )


async def get_report(
    session: AsyncSession, *, actor: Actor, report_id: UUID, revision_number: int | None = None
) -> ReportDetail:
    """`revision_number` defaults to the latest revision."""
    parameters = {"viewer_id": actor.id, "report_id": report_id, "revision_number": revision_number}
    statement = select_report_detail(actor.role, is_latest=revision_number is None)
    report = await fetch_row(session, statement, parameters, object_name="report")
    samples = await fetch_sample_rows(
        session,
        SELECT_SAMPLES_WITH_RESULTS,
        {"revision_id": report["revision_id"]},
        order_code=report["order_code"],
    )
    detail = ReportDetail(**report, samples=samples)
    await attach_changes(session, detail)
    return detail


async def get_report_pdf(
    session: AsyncSession, *, actor: Actor, report_id: UUID, revision_number: int | None = None
) -> FileDownload:
    """`revision_number` defaults to the latest revision, whose file name has no number."""
    parameters = {"viewer_id": actor.id, "report_id": report_id, "revision_number": revision_number}
    statement = select_report_pdf(actor.role, is_latest=revision_number is None)
    row = await fetch_row(session, statement, parameters, object_name="report")
    suffix = "" if revision_number is None else f"-revision-{revision_number}"
    return FileDownload(f"{row['code']}{suffix}.pdf", row["media_type"], row["content"])
