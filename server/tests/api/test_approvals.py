import pytest

from tests.support.responses import get_values, read_body, read_error, read_invalid_paths


def test_get_home_counts_an_unapproved_order_as_pending(client, vet):
    vet.create_order()

    counts = client.get_json("/home")["counts"]

    assert (counts["awaitingApproval"], counts["pending"]) == (1, 1)


def test_get_order_offers_approval_to_the_client_only(client, vet):
    order = vet.create_order()

    assert (client.get_order(order)["canApprove"], order["canApprove"]) == (True, False)


def test_approve_order_makes_it_pending(client, vet):
    order = read_body(client.approve_order(vet.create_order()))

    assert order["status"] == "pending"
    assert get_values(order["timeline"], "type") == ["created", "approved"]


def test_approve_order_after_its_dispatch_date(client, vet, clock):
    order = vet.create_order()
    clock.advance(days=3)

    assert client.approve_order(order).status_code == 200


def test_approve_order_shares_nothing_by_default(client, vet):
    assert not vet.has_result_access(read_body(client.approve_order(vet.create_order())))


def test_approve_order_with_sharing_covers_provisional_and_published_results(client, vet, orders):
    order = read_body(client.approve_order(vet.create_order(), shareResults=True))

    provisional_samples = vet.get_order(orders.finalise_order(order))["samples"]
    published_samples = vet.get_report(orders.publish_order(order))["samples"]

    assert all(get_values(provisional_samples + published_samples, "results"))


def test_approve_order_with_sharing_excludes_other_vets(client, vet, orders):
    order = read_body(client.approve_order(orders.create_awaiting_approval(), shareResults=True))

    assert not vet.has_result_access(order)


@pytest.mark.parametrize("action", ["approve_order", "reject_order"])
@pytest.mark.parametrize("status", ["pending", "rejected", "cancelled"])
def test_decide_on_order_in_another_status_is_refused(client, orders, action, status):
    response = getattr(client, action)(orders.create_with_status(status))

    assert read_error(response) == (409, "order_not_awaiting_approval")


@pytest.mark.parametrize("reason", ["no", "  no  ", "x" * 301], ids=["short", "padded", "long"])
def test_reject_order_with_invalid_reason_length_is_422(client, vet, reason):
    assert read_invalid_paths(client.reject_order(vet.create_order(), reason)) == ["reason"]


def test_reject_order_shows_the_reason_on_the_creators_home_only(factory, client, vet):
    other_vet = factory.create_vet(client)
    read_body(client.reject_order(vet.create_order(), "Herd was sold"))

    rejections = vet.get_json("/home")["recentRejections"]

    assert get_values(rejections, "rejectReason") == ["Herd was sold"]
    assert other_vet.get_json("/home")["recentRejections"] == []


def test_get_home_omits_a_rejection_after_a_week(client, vet, clock):
    read_body(client.reject_order(vet.create_order()))
    clock.advance(days=7, seconds=1)

    assert vet.get_json("/home")["recentRejections"] == []


def test_list_orders_includes_rejected_and_cancelled_orders(client, orders):
    orders.create_rejected()
    orders.create_cancelled()

    statuses = get_values(client.list_items("/orders"), "status")

    assert sorted(statuses) == ["cancelled", "rejected"]


def test_cancel_approved_order_as_vet_who_placed_it(client, vet):
    order = read_body(client.approve_order(vet.create_order()))

    assert read_body(vet.cancel_order(order))["status"] == "cancelled"
