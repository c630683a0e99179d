"""Each race runs in both sequences. The winner holds its transaction open for the loser."""

from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import func, select

from tests.support.bodies import build_order
from tests.support.interleaving import interleave_request
from tests.support.responses import get_values, read_body, read_error
from zebulab.models.reports import ReportShare
from zebulab.schemas.order_submission import OrderRequest
from zebulab.schemas.report_shares import ShareRequest
from zebulab.services.approvals import approve_order
from zebulab.services.lab.publication import publish_report
from zebulab.services.order_submission import submit_order
from zebulab.services.order_transitions import cancel_order
from zebulab.services.report_shares import set_share
from zebulab.services.vet_links import revoke_link


@pytest.fixture
def send_during_unlink(factory, client, vet):
    link_id = UUID(vet.link["id"])
    return partial(interleave_request, factory, service=revoke_link, caller=client, link_id=link_id)


@pytest.fixture
def unlink_during(factory, client, vet):
    def interleave_unlink(service, caller, **arguments):
        send_unlink = partial(client.revoke_link, vet.link)
        read_body(interleave_request(factory, send_unlink, service, caller, **arguments))

    return interleave_unlink


def count_shares(database):
    return database.fetch_value(select(func.count()).select_from(ReportShare))


def test_submit_order_during_unlink_is_refused(send_during_unlink, vet):
    assert read_error(send_during_unlink(vet.submit_order)) == (403, "link_not_active")


def test_unlink_during_submission_cancels_the_order(unlink_during, settings, client, vet):
    request = OrderRequest(**build_order(vet.farm))

    unlink_during(submit_order, vet, settings=settings, request=request)

    assert get_values(client.list_items("/orders"), "status") == ["cancelled"]


def test_share_report_during_unlink_is_refused(send_during_unlink, client, vet, orders):
    report_id = orders.create_delivered()["reportId"]

    response = send_during_unlink(partial(client.set_share, report_id, vet, is_shared=True))

    assert read_error(response) == (409, "link_not_active")


def test_unlink_during_sharing_deletes_the_share(unlink_during, database, client, vet, orders):
    report_id = UUID(orders.create_delivered()["reportId"])
    request = ShareRequest(vetUserId=vet.user["id"], isShared=True)

    unlink_during(set_share, client, report_id=report_id, request=request)

    assert count_shares(database) == 0


def test_approve_order_during_unlink_is_refused(send_during_unlink, client, vet):
    send_approval = partial(client.approve_order, vet.create_order(), shareResults=True)

    assert read_error(send_during_unlink(send_approval)) == (409, "order_not_awaiting_approval")


def test_unlink_during_approval_deletes_the_share_only(unlink_during, database, client, vet):
    order = vet.create_order()

    unlink_during(approve_order, client, order_id=UUID(order["id"]), share_results=True)

    assert (client.get_order(order)["status"], count_shares(database)) == ("pending", 0)


def test_publish_during_unlink_shares_nothing(send_during_unlink, database, vet, lab, orders):
    read_body(vet.client.set_auto_share(vet.link, auto_share=True))

    read_body(send_during_unlink(partial(lab.publish_report, orders.create_ready_to_publish())))

    assert count_shares(database) == 0


def test_unlink_during_publication_deletes_the_share(
    unlink_during, settings, database, vet, lab, orders
):
    read_body(vet.client.set_auto_share(vet.link, auto_share=True))
    order_id = UUID(orders.create_ready_to_publish()["id"])

    unlink_during(publish_report, lab, settings=settings, order_id=order_id)

    assert count_shares(database) == 0


def test_approve_order_during_cancellation_is_refused(factory, client, vet):
    order = vet.create_order()
    send_approval = partial(client.approve_order, order, shareResults=True)

    response = interleave_request(
        factory, send_approval, cancel_order, vet, order_id=UUID(order["id"])
    )

    assert read_error(response) == (409, "order_not_awaiting_approval")


def test_cancel_order_during_approval_cancels_the_approved_order(factory, client, vet):
    order = vet.create_order()
    arguments = {"order_id": UUID(order["id"]), "share_results": False}

    response = interleave_request(
        factory, partial(vet.cancel_order, order), approve_order, client, **arguments
    )

    timeline = read_body(response)["timeline"]
    assert get_values(timeline, "type") == ["created", "approved", "cancelled"]
