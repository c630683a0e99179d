from functools import partial
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select, update

from tests.support.attachments import attach_file, build_pdf
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths
from zebulab.api.uploads import MAX_UPLOAD_BYTES
from zebulab.domain.enums import OrderStatus
from zebulab.models.files import StoredFile
from zebulab.models.orders import Order
from zebulab.services.lab.attachments import MAX_ATTACHMENT_COUNT


@pytest.fixture
def order(orders):
    return orders.create_ready_to_publish()


@pytest.fixture
def published_attachment(lab, order):
    attachment = read_body(attach_file(lab, order))
    read_body(lab.publish_report(order))
    return attachment


@pytest.fixture
def reopened_order(factory, order, published_attachment):
    async def reopen_order(session):
        await session.execute(update(Order).values(status=OrderStatus.IN_PROGRESS))

    factory.run_service(reopen_order)
    return order


def download_file(reader, attachment):
    return reader.get(f"/attachments/{attachment['id']}")


def remove_file(lab, attachment):
    return lab.delete(f"/lab/attachments/{attachment['id']}")


def list_draft_attachments(lab, order):
    return lab.get_json(f"/lab/orders/{order['id']}/preview")["attachments"]


def test_published_pdf_reaches_the_client_unchanged(client, order, published_attachment):
    assert client.get_report(order)["attachments"] == [published_attachment]
    assert download_file(client, published_attachment).content == build_pdf()


def test_content_decides_the_type(lab, order):
    image = BytesIO()
    Image.new("RGB", (40, 20)).save(image, "PNG")

    attachment = read_body(attach_file(lab, order, image.getvalue(), "Smear.PDF"))

    assert (attachment["fileName"], attachment["mediaType"]) == ("Smear.jpg", "image/jpeg")
    assert Image.open(BytesIO(download_file(lab, attachment).content)).format == "JPEG"


@pytest.mark.parametrize(
    "content", [b"", b"<html></html>", build_pdf()[:200]], ids=["empty", "html", "truncated"]
)
def test_unreadable_content_is_422(lab, order, content):
    assert read_invalid_paths(attach_file(lab, order, content)) == ["file"]


def test_request_without_a_file_is_422(lab, order):
    assert read_invalid_paths(lab.post(f"/lab/orders/{order['id']}/attachments", {})) == ["file"]


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("Łąka 100% 2.1.pdf", "Łąka 100% 2.1.pdf"),
        ('../a\\"b".pdf', "_a__b_.pdf"),
        ("scan\u202egpj.exe", "scangpj.exe.pdf"),
        ("..", "Attachment.pdf"),
        ("ł" * 250, "ł" * 100 + ".pdf"),
    ],
    ids=["unicode", "separators", "override", "dots", "long"],
)
def test_file_name_is_one_safe_path_segment(lab, order, uploaded_name, expected_name):
    assert read_body(attach_file(lab, order, file_name=uploaded_name))["fileName"] == expected_name


@pytest.mark.parametrize("name", ["a\x00b", "a\r\nb", "x" * 256], ids=["nul", "newline", "long"])
def test_unstorable_file_name_is_422(lab, order, name):
    assert read_invalid_paths(attach_file(lab, order, file_name=name)) == ["fileName"]


def test_file_of_20_megabytes_is_accepted(lab, order):
    content = build_pdf().ljust(20_000_000)

    assert read_body(attach_file(lab, order, content))["byteCount"] == len(content)


def test_body_over_the_upload_limit_is_413(lab, order):
    response = attach_file(lab, order, build_pdf().ljust(MAX_UPLOAD_BYTES))

    assert read_error(response) == (413, "too_large")


@pytest.mark.parametrize(("caller_name", "expected_status"), [("anonymous", 401), ("client", 403)])
def test_other_callers_are_refused_before_the_body_is_read(
    request, order, caller_name, expected_status
):
    sent_chunks = []

    def generate_body():
        sent_chunks.append(b"chunk")
        yield b"chunk"

    caller = request.getfixturevalue(caller_name)
    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    if caller.token:
        headers["Authorization"] = f"Bearer {caller.token}"

    path = f"/lab/orders/{order['id']}/attachments"
    response = caller.http.post(path, headers=headers, content=generate_body())

    assert (response.status_code, sent_chunks) == (expected_status, [])


def test_concurrent_uploads_stay_within_the_count_limit(lab, order):
    upload = partial(attach_file, lab, order)
    for _ in range(MAX_ATTACHMENT_COUNT - 1):
        read_body(upload())

    assert sorted(item.status_code for item in run_concurrently(upload, upload)) == [201, 409]


def test_removal_deletes_the_stored_file(lab, order, database):
    read_body(remove_file(lab, read_body(attach_file(lab, order))))

    assert list_draft_attachments(lab, order) == []
    assert list(database.fetch_rows(select(StoredFile.id))) == []


def test_published_report_refuses_changes(lab, order, published_attachment):
    assert read_error(attach_file(lab, order)) == (409, "order_not_editable")
    assert read_error(remove_file(lab, published_attachment)) == (409, "order_not_editable")


def test_file_of_an_earlier_revision_cannot_be_removed(lab, reopened_order, published_attachment):
    assert read_error(remove_file(lab, published_attachment)) == (409, "attachment_published")


def test_file_of_the_next_revision_is_hidden_until_publication(client, lab, reopened_order):
    attachment = read_body(attach_file(lab, reopened_order))
    report_path = f"/reports/{lab.get_order(reopened_order)['reportId']}"

    assert get_values(client.get_json(report_path)["attachments"], "revisionNumber") == [1]
    assert download_file(client, attachment).status_code == 404

    read_body(lab.publish_report(reopened_order))

    assert len(client.get_json(report_path)["attachments"]) == 2
    assert download_file(client, attachment).status_code == 200
