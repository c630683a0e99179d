from io import BytesIO

from PIL import Image

from tests.support.responses import read_body

NEWS_TEXT = {"title": "Bluetongue PCR", "body": "Now runs **every weekday**."}


def build_image_files(size=(64, 36)):
    content = BytesIO()
    Image.new("RGB", size, "teal").save(content, "PNG")
    return {"file": ("cover.png", content.getvalue(), "image/png")}


def create_draft(lab, **overrides):
    return read_body(lab.post("/lab/news", NEWS_TEXT | overrides))


def publish_item(lab, item):
    return read_body(lab.post(f"/lab/news/{item['id']}/publish"))


def upload_image(lab, item, files=None):
    return lab.request("POST", f"/lab/news/{item['id']}/image", files=files or build_image_files())


def create_draft_with_image(lab):
    return read_body(upload_image(lab, create_draft(lab)))
