import pytest

from tests.support.bodies import build_sample
from tests.support.responses import get_values, read_body
from zebulab.domain.enums import OrderStatus


@pytest.fixture
def orders_by_status(orders):
    statuses = [*OrderStatus, "ready_to_publish"]
    return {status: orders.create_with_status(status) for status in statuses}


def test_list_worklist_holds_the_orders_of_each_stage(lab, orders_by_status):
    statuses = {
        "expected": "pending",
        "testing": "in_progress",
        "ready_to_publish": "ready_to_publish",
    }

    for stage, status in statuses.items():
        items = lab.list_items("/lab/worklist", stage=stage)
        assert get_values(items, "id") == [orders_by_status[status]["id"]]


@pytest.mark.usefixtures("orders_by_status")
def test_count_work_omits_closed_and_unapproved_orders(lab):
    counts = lab.get_json("/lab/work-counts")

    assert counts == {"expected": 1, "testing": 1, "readyToPublish": 1, "amending": 0, "overdue": 0}


@pytest.mark.parametrize(("day_count", "expected_count"), [(1, 0), (2, 1)])
def test_count_work_is_overdue_after_expected_date(lab, orders, clock, day_count, expected_count):
    orders.create_in_progress()
    clock.advance(days=day_count)

    assert lab.get_json("/lab/work-counts")["overdue"] == expected_count


@pytest.mark.usefixtures("orders_by_status")
def test_analysis_worklist_counts_only_received_unfinished_samples(lab, orders):
    order = orders.create_pending()
    read_body(lab.receive_samples(order, order["samples"][0]))

    [analysis] = lab.get_json("/lab/worklist/analyses")["analyses"]

    assert (analysis["code"], analysis["sampleCount"], analysis["orderCount"]) == ("PRRS-AB", 3, 2)


def test_analysis_worklist_lists_overdue_analysis_first(lab, orders, clock):
    later_order = orders.create_pending(
        samples=[build_sample(analysisCodes=["IAV-PCR"], sampleType="swab")]
    )
    orders.create_in_progress()
    clock.advance(days=2)
    read_body(lab.receive_samples(later_order))

    analyses = lab.get_json("/lab/worklist/analyses")["analyses"]

    assert get_values(analyses, "code") == ["PRRS-AB", "IAV-PCR"]
    assert get_values(analyses, "overdueSampleCount") == [2, 0]


def test_list_worklist_filters_by_waiting_analysis(lab, orders):
    samples = [build_sample(), build_sample(analysisCodes=["IAV-PCR"], sampleType="swab")]
    expected_order = orders.create_in_progress(samples=samples)
    other_order = orders.create_pending(samples=samples)
    read_body(lab.receive_samples(other_order, other_order["samples"][0]))

    items = lab.list_items("/lab/worklist", stage="testing", analysisCode="IAV-PCR")

    assert get_values(items, "id") == [expected_order["id"]]
