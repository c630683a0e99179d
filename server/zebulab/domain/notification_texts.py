"""The words of a notification, in the inbox, an alert or an e-mail. They hold no result."""

from zebulab.domain.enums import NotificationType

TITLES = {
    NotificationType.APPROVAL_NEEDED: "An order needs your approval",
    NotificationType.SAMPLES_RECEIVED: "Samples received",
    NotificationType.REPORT_AVAILABLE_CLIENT: "Report available",
    NotificationType.REPORT_AVAILABLE_VET: "Report available",
}
BODIES = {
    NotificationType.APPROVAL_NEEDED: "Your veterinarian placed {order_code} for {farm_name}.",
    NotificationType.SAMPLES_RECEIVED: "Samples of {order_code} from {farm_name} are at the lab.",
    NotificationType.REPORT_AVAILABLE_CLIENT: "The report for {order_code} ({farm_name}) is ready.",
    NotificationType.REPORT_AVAILABLE_VET: (
        "The report for {order_code} ({farm_name}) is shared with you."
    ),
}


def format_notification_title(notification_type: NotificationType, revision_number: int) -> str:
    return "Report amended" if revision_number > 1 else TITLES[notification_type]


def format_notification_body(
    notification_type: NotificationType, order_code: str, farm_name: str
) -> str:
    return BODIES[notification_type].format(order_code=order_code, farm_name=farm_name)
