import pytest

from tests.support.amendments import correct_identity, replace_value
from tests.support.attachments import attach_file
from tests.support.bodies import build_entry
from tests.support.notifications import list_notification_types
from tests.support.responses import get_values, read_body, read_error, read_pdf_text


@pytest.fixture
def order(lab, orders):
    """A delivered order with an open amendment. Both values are 0.87, which is positive."""
    order = orders.create_delivered()
    read_body(lab.start_amendment(order, "Transcription error"))
    return order


@pytest.fixture
def amended_order(lab, order):
    replace_value(lab, order, "0.12")
    read_body(lab.publish_report(order))
    return order


def list_changes(report):
    return [
        (item["label"], item["previous"]["text"], item["current"]["text"])
        for item in report["changes"]
    ]


@pytest.mark.parametrize("status", ["pending", "in_progress", "ready_to_publish", "cancelled"])
def test_start_amendment_before_publication_is_409(lab, orders, status):
    response = lab.start_amendment(orders.create_with_status(status))

    assert read_error(response) == (409, "report_not_amendable")


def test_start_amendment_twice_is_409(lab, order):
    assert read_error(lab.start_amendment(order)) == (409, "report_not_amendable")


def test_worklist_lists_open_amendment(lab, orders, order):
    orders.create_delivered()

    assert get_values(lab.list_items("/lab/worklist", stage="amending"), "id") == [order["id"]]
    assert lab.get_json("/lab/work-counts")["amending"] == 1


def test_publish_amendment_creates_revision_with_reason(client, amended_order):
    report = client.get_report(amended_order)

    assert (report["revisionNumber"], report["amendmentReason"]) == (2, "Transcription error")
    assert report["headline"]["finding"]["label"] == "1 of 2 positive"
    assert not report["isSuperseded"]


def test_publish_amendment_lists_previous_value_and_flag(client, amended_order):
    [change] = client.get_report(amended_order)["changes"]

    assert (change["sampleIndex"], change["animalRef"]) == (1, "Sow 1")
    assert (change["previous"]["text"].split()[0], change["previous"]["flag"]) == (
        "0.87",
        "positive",
    )
    assert (change["current"]["text"].split()[0], change["current"]["flag"]) == ("0.12", "negative")


def test_publish_amendment_prints_changes_in_pdf(client, amended_order):
    text = read_pdf_text(client.get(f"/reports/{amended_order['reportId']}/pdf"))

    assert "Changes since revision 1" in text
    assert "(Positive)" in text


def test_publish_amendment_makes_samples_read_only(lab, amended_order):
    response = lab.reopen_sample(amended_order["samples"][0])

    assert read_error(response) == (409, "order_not_editable")


def test_publish_amendment_lists_identity_comment_and_attachment(client, lab, order):
    correct_identity(lab, order, animal_ref="Sow 71")
    read_body(lab.finalise_sample(order["samples"][0]))
    read_body(lab.save_comments(order, "Retest"))
    read_body(attach_file(lab, order))

    read_body(lab.publish_report(order))

    assert list_changes(client.get_report(order)) == [
        ("Animal ID", "Sow 1", "Sow 71"),
        ("Lab comments", "None", "Retest"),
        ("Attachment", "None", "Findings.pdf"),
    ]


def test_publish_amendment_lists_late_sample(client, lab, orders):
    order = orders.create_pending()
    first_sample, late_sample = order["samples"]
    orders.finalise_order(order | {"samples": [first_sample]})
    read_body(lab.close_as_not_tested(late_sample, "Never arrived"))
    read_body(lab.publish_report(order))
    read_body(lab.start_amendment(order))
    read_body(lab.receive_samples(order, late_sample))
    read_body(lab.save_results(order, build_entry(late_sample)))
    read_body(lab.finalise_sample(late_sample))

    read_body(lab.publish_report(order))

    status_change, result_change = list_changes(client.get_report(order))
    assert status_change == ("Sample status", "Not tested: Never arrived", "Final")
    assert result_change[1] == "No result"


def test_publish_amendment_with_same_value_is_409(lab, order, clock):
    clock.advance(minutes=1)
    replace_value(lab, order, "0,87")

    assert read_error(lab.publish_report(order)) == (409, "amendment_empty")


def test_publish_amendment_with_open_sample_is_409(lab, order):
    read_body(lab.reopen_sample(order["samples"][0]))

    assert read_error(lab.publish_report(order)) == (409, "report_not_publishable")


def test_publish_amendment_notifies_each_current_reader_once(factory, client, lab, order, outbox):
    shared_vet = factory.create_vet(client)
    unshared_vet = factory.create_vet(client, auto_share=True)
    factory.share_report(order["reportId"], shared_vet)
    replace_value(lab, order, "0.12")

    read_body(lab.publish_report(order))
    outbox.deliver_all()

    for reader in (client, shared_vet):
        assert get_values(reader.list_items("/notifications"), "title").count("Report amended") == 1
    assert list_notification_types(unshared_vet) == []


def test_get_revision_returns_superseded_values(client, amended_order):
    report = client.get_json(f"/reports/{amended_order['reportId']}/revisions/1")

    assert report["isSuperseded"]
    assert report["samples"][0]["results"][0]["value"] == "0.87"


def test_get_revision_pdf_returns_original_bytes(client, lab, order):
    path = f"/reports/{order['reportId']}"
    original_pdf = client.get(f"{path}/pdf").content
    replace_value(lab, order, "0.12")

    read_body(lab.publish_report(order))

    assert client.get(f"{path}/revisions/1/pdf").content == original_pdf


def test_get_unpublished_revision_is_404(client, order):
    assert client.get(f"/reports/{order['reportId']}/revisions/2").status_code == 404


def test_discard_amendment_restores_published_state(lab, orders):
    order = orders.create_delivered()
    expected_order = lab.get_order(order)
    read_body(lab.start_amendment(order))
    correct_identity(lab, order, animal_ref="Sow 71")
    read_body(lab.save_comments(order, "Retest"))
    read_body(attach_file(lab, order))

    assert read_body(lab.discard_amendment(order)) == expected_order
    assert lab.get_json(f"/lab/orders/{order['id']}/preview")["changes"] == []


def test_discard_amendment_with_changed_result_is_409(lab, order):
    replace_value(lab, order, "0.12")

    assert read_error(lab.discard_amendment(order)) == (409, "results_changed")


def test_discard_amendment_after_publication_is_409(lab, amended_order):
    assert read_error(lab.discard_amendment(amended_order)) == (409, "no_amendment")


def test_search_finds_corrected_animal_after_publication(client, lab, order):
    correct_identity(lab, order, animal_ref="Gilt 71")
    read_body(lab.finalise_sample(order["samples"][0]))

    read_body(lab.publish_report(order))

    [match] = client.list_items("/search/reports", search="Gilt 71")
    assert match["matchedAnimalRefs"] == ["Gilt 71"]
