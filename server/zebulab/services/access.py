"""Who may see what. Every list, detail, count and file starts from these statements.

They depend on the role alone, so callers build their statements once and cache them. The user
is the bound parameter "viewer_id", and executing a statement without it raises.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased

from zebulab.domain.enums import ReportStatus, Role, VetLinkStatus
from zebulab.models.accounts import User
from zebulab.models.businesses import Business, VetLink
from zebulab.models.orders import Order
from zebulab.models.reports import Report, ReportShare
from zebulab.services.queries import AnySelect

VIEWER_ID = bindparam("viewer_id", type_=Uuid())

# Aliases keep these subqueries from correlating with a caller's own use of the tables.
Viewer = aliased(User, name="viewer")
OwnBusiness = aliased(Business, name="own_business")
OwnLink = aliased(VetLink, name="own_link")
OwnShare = aliased(ReportShare, name="own_share")

IS_SHARED = exists().where(OwnShare.report_id == Report.id, OwnShare.vet_user_id == VIEWER_ID)


@dataclass(frozen=True)
class Actor:
    """The user on whose behalf a service runs."""

    id: UUID
    role: Role
    display_name: str


def select_linked_business_ids() -> AnySelect:
    return select(OwnLink.business_id).where(
        OwnLink.vet_user_id == VIEWER_ID, OwnLink.status == VetLinkStatus.ACTIVE
    )


def is_business_visible(role: Role, business_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    match role:
        case Role.CLIENT:
            own_business_id = select(OwnBusiness.id).where(OwnBusiness.owner_user_id == VIEWER_ID)
            return business_id == own_business_id.scalar_subquery()
        case Role.VET:
            return business_id.in_(select_linked_business_ids())
        case Role.LAB:
            return true()


def has_result_access(role: Role) -> ColumnElement[bool]:
    """Whether the viewer may see the results of `Report`, provisional or published."""
    is_visible = is_business_visible(role, Report.business_id)
    if role != Role.VET:
        return is_visible
    # Publication turns auto-sharing into a share, which the client can then remove.
    is_auto_shared_draft = and_(
        Report.status == ReportStatus.DRAFT,
        Report.business_id.in_(select_linked_business_ids().where(OwnLink.auto_share)),
    )
    return and_(is_visible, or_(IS_SHARED, is_auto_shared_draft))


def select_visible_orders(role: Role, *columns: Any) -> AnySelect:
    """Select orders whose status and samples the viewer may see. This grants no results."""
    return select(*columns).select_from(Order).where(is_business_visible(role, Order.business_id))


def select_visible_reports(role: Role, *columns: Any) -> AnySelect:
    """Select published reports that the viewer may read."""
    statement = (
        select(*columns)
        .select_from(Report)
        .where(Report.published_at.is_not(None), is_business_visible(role, Report.business_id))
    )
    # Under the OR of has_result_access, the planner may hash all of the viewer's shares.
    return statement.where(IS_SHARED) if role == Role.VET else statement


def select_visible_links(role: Role, *columns: Any) -> AnySelect:
    """Select open invitations and active links. An invitation belongs to its address."""
    if role == Role.VET:
        viewer_email = select(Viewer.email).where(Viewer.id == VIEWER_ID).scalar_subquery()
        is_visible = VetLink.email == viewer_email
    else:
        is_visible = is_business_visible(role, VetLink.business_id)
    return (
        select(*columns)
        .select_from(VetLink)
        .where(is_visible, VetLink.status != VetLinkStatus.REVOKED)
    )


# The inverse of select_visible_orders: the customers who may see each of "order_ids".
SELECT_ORDER_AUDIENCE = (
    select(
        Report.order_id,
        Report.id.label("report_id"),
        Business.owner_user_id,
        select(func.array_agg(VetLink.vet_user_id))
        .where(VetLink.business_id == Business.id, VetLink.status == VetLinkStatus.ACTIVE)
        .label("vet_user_ids"),
    )
    .join(Business, Business.id == Report.business_id)
    .where(Report.order_id == any_(bindparam("order_ids")))
)
