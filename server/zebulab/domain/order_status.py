"""Which action each order status allows. A refusal is a sentence for the user, or None."""

from collections.abc import Iterable

from zebulab.domain.enums import OrderStatus, Role, SampleStatus
from zebulab.domain.wording import format_count

MAX_SAMPLE_COUNT = 200
MAX_DISPATCH_DELAY_DAYS = 30

# Customers see both as "Pending". No sample has been received in either.
PENDING_STATUSES = (OrderStatus.AWAITING_APPROVAL, OrderStatus.PENDING)
FINISHED_SAMPLE_STATUSES = (SampleStatus.FINAL, SampleStatus.NOT_TESTED)


def get_initial_status(role: Role) -> OrderStatus:
    return OrderStatus.AWAITING_APPROVAL if role == Role.VET else OrderStatus.PENDING


def is_allowed_to_cancel(role: Role, *, is_creator: bool) -> bool:
    return role == Role.CLIENT or (role == Role.VET and is_creator)


def get_cancel_refusal(status: OrderStatus) -> str | None:
    if status in PENDING_STATUSES:
        return None
    if status in (OrderStatus.CANCELLED, OrderStatus.REJECTED):
        return f"This order has already been {status}."
    return "This order can no longer be cancelled: the lab has received a sample."


def get_approval_refusal(status: OrderStatus) -> str | None:
    """Return why the client can neither approve nor reject the order."""
    if status == OrderStatus.AWAITING_APPROVAL:
        return None
    if status in (OrderStatus.CANCELLED, OrderStatus.REJECTED):
        return f"This order has already been {status}."
    return "This order no longer needs approval."


def get_work_status(status: OrderStatus, amendment_reason: str | None) -> OrderStatus:
    """Return the status that lab actions check. An order under amendment counts as in progress."""
    return status if amendment_reason is None else OrderStatus.IN_PROGRESS


def get_amendment_refusal(status: OrderStatus, amendment_reason: str | None) -> str | None:
    if status != OrderStatus.DELIVERED:
        return "Only a published report can be amended."
    if amendment_reason is not None:
        return "This report is already being amended."
    return None


def get_receive_refusal(status: OrderStatus, business_name: str) -> str | None:
    if status == OrderStatus.AWAITING_APPROVAL:
        return f"This order is awaiting approval. Contact {business_name} before testing."
    if status in (OrderStatus.CANCELLED, OrderStatus.REJECTED):
        return f"This order was {status}. Contact {business_name} about these samples."
    if status == OrderStatus.DELIVERED:
        return "This order’s report is already published."
    return None


def get_edit_refusal(status: OrderStatus) -> str | None:
    """Return why the lab cannot change the order's results, samples or report."""
    if status == OrderStatus.IN_PROGRESS:
        return None
    if status == OrderStatus.DELIVERED:
        return "This order’s report is already published."
    return "No sample of this order has been received."


def get_publish_refusal(status: OrderStatus, sample_statuses: Iterable[SampleStatus]) -> str | None:
    if refusal := get_edit_refusal(status):
        return refusal
    unfinished_count = sum(item not in FINISHED_SAMPLE_STATUSES for item in sample_statuses)
    if unfinished_count:
        samples = format_count(unfinished_count, "sample")
        return f"{samples} still to mark final or close as not tested."
    return None


def get_result_entry_refusal(sample_status: SampleStatus) -> str | None:
    """Return why a sample in an editable order takes no results and cannot become final."""
    match sample_status:
        case SampleStatus.EXPECTED:
            return "This sample has not been received."
        case SampleStatus.NOT_TESTED:
            return "This sample is closed as not tested."
        case SampleStatus.FINAL:
            return "This sample is final. Reopen it to change a result."
        case SampleStatus.RECEIVED | SampleStatus.PROCESSING:
            return None
