from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from tests.support.clock import START_TIME
from tests.support.news import (
    NEWS_TEXT,
    build_image_files,
    create_draft,
    create_draft_with_image,
    publish_item,
    upload_image,
)
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths
from zebulab.models.files import StoredFile


def fetch_image(http, item):
    return http.get(item["imageUrl"])


def test_list_news_orders_by_publication_across_pages(lab, client, clock):
    first, second = create_draft(lab, title="First"), create_draft(lab, title="Second")
    publish_item(lab, second)
    clock.set_time(START_TIME + timedelta(minutes=1))
    publish_item(lab, first)

    assert get_values(client.list_items("/news", limit=1), "title") == ["First", "Second"]


def test_draft_is_listed_for_the_lab_only(lab, client):
    draft = create_draft(lab)

    assert client.list_items("/news") == []
    assert get_values(lab.list_items("/lab/news"), "id") == [draft["id"]]


def test_publish_twice_keeps_the_date(lab, clock):
    item = publish_item(lab, create_draft(lab))
    clock.set_time(START_TIME + timedelta(minutes=1))

    assert publish_item(lab, item)["publishedAt"] == item["publishedAt"]


def test_publish_without_body_is_refused(lab):
    draft = create_draft(lab, body="  ")

    assert read_invalid_paths(lab.post(f"/lab/news/{draft['id']}/publish")) == ["body"]


def test_update_published_item_reaches_readers(lab, client):
    item = publish_item(lab, create_draft(lab))

    read_body(lab.put(f"/lab/news/{item['id']}", NEWS_TEXT | {"body": "Corrected"}))

    del item["version"]
    assert client.get_json(f"/news/{item['id']}") == item | {"body": "Corrected"}


def update_body(lab, item, body):
    update = {"title": item["title"], "body": body, "version": item["version"]}
    return lab.put(f"/lab/news/{item['id']}", update)


def test_stale_update_keeps_the_newer_text(lab):
    stale_item = create_draft(lab)
    read_body(update_body(lab, stale_item, "Corrected"))

    response = update_body(lab, stale_item, "Outdated")

    assert read_error(response) == (409, "news_item_changed")
    assert lab.get_json(f"/lab/news/{stale_item['id']}")["body"] == "Corrected"


def test_update_returns_the_version_for_the_next_update(lab):
    updated = read_body(update_body(lab, create_draft(lab), "First"))

    assert read_body(update_body(lab, updated, "Second"))["body"] == "Second"


def test_retry_of_successful_update_is_accepted(lab):
    draft = create_draft(lab)
    updated = read_body(update_body(lab, draft, "Corrected"))

    assert read_body(update_body(lab, draft, "Corrected")) == updated


def test_image_and_publication_keep_the_version(lab):
    draft = create_draft(lab)

    read_body(upload_image(lab, draft))

    assert publish_item(lab, draft)["version"] == draft["version"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " "), ("title", "x" * 121), ("body", ""), ("body", "\x00"), ("body", "x" * 10_001)],
    ids=["blank title", "long title", "blank body", "NUL", "long body"],
)
def test_update_published_item_with_invalid_text_is_refused(lab, field, value):
    item = publish_item(lab, create_draft(lab))

    response = lab.put(f"/lab/news/{item['id']}", NEWS_TEXT | {field: value})

    assert read_invalid_paths(response) == [field]


def test_unpublish_hides_the_item_and_its_image(http, lab, client):
    item = publish_item(lab, create_draft_with_image(lab))

    read_body(lab.post(f"/lab/news/{item['id']}/unpublish"))

    assert client.get(f"/news/{item['id']}").status_code == 404
    assert fetch_image(http, item).status_code == 404


def test_upload_image_resizes_it_to_a_jpeg(http, lab):
    item = read_body(upload_image(lab, create_draft(lab), build_image_files((2880, 1620))))

    image = Image.open(BytesIO(fetch_image(http, item).content))

    assert (image.format, image.size) == ("JPEG", (1440, 810))


def test_upload_invalid_image_keeps_the_previous_one(http, lab):
    item = create_draft_with_image(lab)

    response = upload_image(lab, item, {"file": ("cover.png", b"<svg/>", "image/png")})

    assert read_invalid_paths(response) == ["file"]
    assert fetch_image(http, item).status_code == 200


def test_upload_image_deletes_the_previous_file(lab, database):
    read_body(upload_image(lab, create_draft_with_image(lab)))

    assert len(database.fetch_rows(select(StoredFile.id))) == 1


@pytest.mark.parametrize("path", ["/lab/news/{id}", "/lab/news/{id}/image"])
def test_delete_removes_the_stored_file(lab, database, path):
    read_body(lab.delete(path.format(id=create_draft_with_image(lab)["id"])))

    assert database.fetch_rows(select(StoredFile.id)) == []


def test_draft_image_token_expires(http, lab, clock):
    draft = create_draft_with_image(lab)
    clock.set_time(START_TIME + timedelta(hours=2))

    assert fetch_image(http, draft).status_code == 404


def test_draft_image_token_opens_no_other_image(http, lab):
    path, _ = create_draft_with_image(lab)["imageUrl"].split("?")
    _, other_query = create_draft_with_image(lab)["imageUrl"].split("?")

    assert http.get(f"{path}?{other_query}").status_code == 404


def test_image_route_serves_no_report_pdf(http, orders, database):
    orders.create_with_status("delivered")
    [(pdf_id,)] = database.fetch_rows(select(StoredFile.id))

    assert http.get(f"/news/images/{pdf_id}").status_code == 404
