"""Requests that cause, hide and read notifications."""

from tests.support.responses import get_values, read_body


def list_notification_types(user):
    return sorted(get_values(user.list_items("/notifications"), "type"))


def set_share(client, order, vet, *, is_shared):
    body = {"vetUserId": vet.user["id"], "isShared": is_shared}
    read_body(client.put(f"/reports/{order['reportId']}/shares", body))


def unlink_vet(client):
    """`client` must have exactly one link."""
    [link] = client.list_items("/vet-links")
    read_body(client.request("DELETE", f"/vet-links/{link['id']}"))


def create_approved_order(client, vet):
    order = vet.create_order()
    return read_body(client.post(f"/orders/{order['id']}/approve", {"shareResults": False}))
