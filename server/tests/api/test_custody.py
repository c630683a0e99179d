import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.responses import read_body

PUBLISHED_TYPES = [
    "created",
    "samples_received",
    "results_entered",
    "samples_finalised",
    "published",
]


def list_events(reader, order, sample_index=1):
    return reader.get_json(f"/orders/{order['id']}/custody", sampleIndex=sample_index)["events"]


def list_types(reader, order, sample_index=1):
    return [event["type"] for event in list_events(reader, order, sample_index)]


def list_reasons(reader, order):
    return [event["reason"] for event in list_events(reader, order) if event["reason"]]


def replace_value(lab, order, value):
    sample = order["samples"][0]
    result = lab.get_sample_sheet(sample)["fields"][0]["result"]
    entry = build_entry(sample, value=value, version=result and result["version"])
    read_body(lab.save_results(order, entry))


def publish_correction(lab, order):
    read_body(lab.reopen_sample(order["samples"][0], "Was 0.87"))
    replace_value(lab, order, "0.12")
    read_body(lab.finalise_sample(order["samples"][0]))
    read_body(lab.publish_report(order))


@pytest.fixture
def order_in_amendment(lab, orders):
    order = orders.create_delivered()
    read_body(lab.post(f"/lab/orders/{order['id']}/amendment", {"reason": "Typing error"}))
    return order


def test_custody_lists_each_step_with_its_actor(client, lab, orders):
    events = list_events(client, orders.create_delivered())

    assert [event["type"] for event in events] == PUBLISHED_TYPES
    expected_names = [client.user["displayName"], *[lab.user["displayName"]] * 4]
    assert [event["actorName"] for event in events] == expected_names


def test_custody_omits_events_of_other_samples(client, lab, orders):
    order = orders.create_pending()
    read_body(lab.receive_samples(order, order["samples"][1]))

    assert list_types(client, order, 1) == ["created"]
    assert list_types(client, order, 2) == ["created", "samples_received"]


def test_custody_of_an_unknown_sample_index_is_not_found(client, orders):
    order = orders.create_pending()

    assert client.get(f"/orders/{order['id']}/custody", sampleIndex=3).status_code == 404


def test_custody_collapses_the_consecutive_entries_of_each_actor(factory, lab, orders):
    order = orders.create_in_progress()
    replace_value(lab, order, "0.1")
    replace_value(lab, order, "0.2")
    replace_value(factory.create_user("lab", "Sam Devlin"), order, "0.3")

    assert [event["entryCount"] for event in list_events(lab, order)[2:]] == [2, 1]


def test_unshared_vet_sees_why_a_sample_was_not_tested(vet, lab, orders):
    order = orders.create_in_progress()
    read_body(lab.close_as_not_tested(order["samples"][0], "Tube was broken"))

    assert list_reasons(vet, order) == ["Tube was broken"]


def test_reopening_reason_of_a_joint_order_needs_result_access(client, vet, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.reopen_sample(order["samples"][0], "Was 0.87"))

    assert list_reasons(client, order) == ["Was 0.87"]
    assert list_reasons(vet, order) == []


def test_reopening_reason_of_an_unpublished_single_order_is_hidden(client, lab, orders):
    order = orders.create_ready_to_publish(samples=[build_sample()])
    read_body(lab.reopen_sample(order["samples"][0], "Was 0.87"))

    assert list_reasons(client, order) == []
    assert list_reasons(lab, order) == ["Was 0.87"]


def test_open_amendment_is_visible_only_to_the_lab(client, lab, order_in_amendment):
    read_body(lab.reopen_sample(order_in_amendment["samples"][0]))

    assert list_types(client, order_in_amendment) == PUBLISHED_TYPES
    assert list_types(lab, order_in_amendment)[-2:] == ["amendment_started", "sample_reopened"]


def test_discarded_amendment_stays_hidden_after_a_later_one(client, lab, order_in_amendment):
    path = f"/lab/orders/{order_in_amendment['id']}/amendment"
    read_body(lab.delete(path))
    read_body(lab.post(path, {"reason": "Tubes swapped"}))
    publish_correction(lab, order_in_amendment)

    assert list_reasons(client, order_in_amendment) == ["Tubes swapped", "Was 0.87"]


def test_amendment_reasons_need_result_access(factory, vet, lab, order_in_amendment):
    publish_correction(lab, order_in_amendment)
    assert list_reasons(vet, order_in_amendment) == []

    factory.share_report(order_in_amendment["reportId"], vet)

    assert list_reasons(vet, order_in_amendment) == ["Typing error", "Was 0.87"]
