from tests.access_matrix.rows import EVERYONE, LAB, LAB_ONLY, SIGNED_IN, Row
from tests.support.news import NEWS_TEXT, build_image_files, create_draft_with_image, publish_item


def extend_scenario(scenario):
    draft = create_draft_with_image(scenario.lab)
    published = publish_item(scenario.lab, create_draft_with_image(scenario.lab))
    for key, item in {"draft_news": draft, "published_news": published}.items():
        scenario.ids[key] = item["id"]
        scenario.ids[f"{key}_image"] = item["imageUrl"].split("?")[0].split("/")[-1]


ROWS = [
    Row("GET /news", {SIGNED_IN: 200}),
    Row("GET /news/{id}", {SIGNED_IN: 200}, id="published_news"),
    Row("GET /news/{id}", {SIGNED_IN: 404}, id="draft_news"),
    Row("GET /news/images/{id}", {EVERYONE: 200}, id="published_news_image"),
    Row("GET /news/images/{id}", {EVERYONE: 404}, id="draft_news_image"),
    Row("GET /lab/news", LAB_ONLY),
    Row("POST /lab/news", {LAB: 201}, json=NEWS_TEXT),
    Row("GET /lab/news/{id}", LAB_ONLY, id="draft_news"),
    Row("PUT /lab/news/{id}", LAB_ONLY, id="draft_news", json=NEWS_TEXT),
    Row("DELETE /lab/news/{id}", {LAB: 204}, id="draft_news"),
    Row("POST /lab/news/{id}/publish", LAB_ONLY, id="draft_news"),
    Row("POST /lab/news/{id}/unpublish", LAB_ONLY, id="published_news"),
    Row("POST /lab/news/{id}/image", LAB_ONLY, id="draft_news", files=build_image_files()),
    Row("DELETE /lab/news/{id}/image", LAB_ONLY, id="draft_news"),
]
