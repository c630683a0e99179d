from tests.support.responses import get_values


def list_notification_types(user):
    return sorted(get_values(user.list_items("/notifications"), "type"))
