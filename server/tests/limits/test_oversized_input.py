import json
import struct
import zlib
from io import BytesIO
from itertools import chain, repeat
from uuid import uuid4

import pytest
from PIL import Image

from tests.limits.api_process import (
    MEGABYTE,
    list_descendant_pids,
    post_unfinished_body,
    read_peak_megabytes,
)
from tests.support.news import create_draft
from tests.support.responses import read_body, read_error, read_invalid_paths

MAX_PEAK_MEGABYTES = 250
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEAD = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

with_limited_routes = pytest.mark.parametrize(
    ("path", "content_type", "limit_megabytes"),
    [
        ("/auth/code/request", JSON_TYPE, 1),
        ("/lab/orders/{id}/result-import-preview", JSON_TYPE, 1),
        ("/lab/orders/{id}/attachments", MULTIPART_TYPE, 20),
        ("/lab/news/{id}/image", MULTIPART_TYPE, 20),
    ],
)


@pytest.fixture(autouse=True)
def verify_peak_memory(api_process):
    """Covers the child processes too, since they decode the images."""
    yield
    pids = [api_process.child.pid, *list_descendant_pids(api_process.child.pid)]
    assert max(map(read_peak_megabytes, pids)) < MAX_PEAK_MEGABYTES


@pytest.fixture
def order_path(client, lab):
    """The lab's path of an order in progress."""
    dispatch_date = client.get_json("/dispatch-options")["earliestDate"]
    order = client.create_order(dispatchDate=dispatch_date)
    read_body(lab.receive_samples(order))
    return f"/lab/orders/{order['id']}"


def build_png_chunk(chunk_type, content):
    checksum = zlib.crc32(chunk_type + content)
    return struct.pack(">I", len(content)) + chunk_type + content + struct.pack(">I", checksum)


def build_png(edge, *extra_chunks):
    """Return a black square at one bit per pixel, which compresses about 1,000 times."""
    pixels = zlib.compress(bytes((1 + (edge + 7) // 8) * edge))
    chunks = [
        build_png_chunk(b"IHDR", struct.pack(">IIBBBBB", edge, edge, 1, 0, 0, 0, 0)),
        *extra_chunks,
        build_png_chunk(b"IDAT", pixels),
        build_png_chunk(b"IEND", b""),
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(chunks)


def build_png_with_compressed_text():
    return build_png(8, build_png_chunk(b"zTXt", b"key\0\0" + zlib.compress(bytes(100 * MEGABYTE))))


def build_jpeg(edge):
    """Return a small JPEG whose frame header declares a square of `edge` pixels."""
    output = BytesIO()
    Image.new("RGB", (17, 17)).save(output, "JPEG", progressive=True)
    return output.getvalue().replace(struct.pack(">HH", 17, 17), struct.pack(">HH", edge, edge), 1)


def post_compact_json(api_client, path, body):
    return api_client.request("POST", path, content=json.dumps(body, separators=(",", ":")))


@with_limited_routes
def test_oversized_content_length_is_413_before_the_body_is_sent(
    api_process, lab, path, content_type, limit_megabytes
):
    headers = {
        "Authorization": f"Bearer {lab.token}",
        "Content-Type": content_type,
        "Content-Length": limit_megabytes * MEGABYTE + 1,
    }

    assert post_unfinished_body(api_process, path.format(id=uuid4()), headers) == 413


@with_limited_routes
def test_oversized_chunked_body_is_413_before_it_ends(
    api_process, lab, path, content_type, limit_megabytes
):
    headers = {
        "Authorization": f"Bearer {lab.token}",
        "Content-Type": content_type,
        "Transfer-Encoding": "chunked",
    }
    chunks = chain([FILE_PART_HEAD], repeat(bytes(MEGABYTE), limit_megabytes))

    assert post_unfinished_body(api_process, path.format(id=uuid4()), headers, chunks) == 413


def test_anonymous_upload_is_401_before_the_body_is_sent(api_process):
    headers = {"Content-Type": MULTIPART_TYPE, "Content-Length": 10 * MEGABYTE}

    assert post_unfinished_body(api_process, f"/lab/news/{uuid4()}/image", headers) == 401


@pytest.mark.parametrize(
    "build_image",
    [
        pytest.param(lambda: build_png(5100), id="png_26_megapixels"),
        pytest.param(lambda: build_png(20_000), id="png_400_megapixels"),
        pytest.param(build_png_with_compressed_text, id="png_compressed_text"),
        pytest.param(lambda: build_jpeg(8100), id="jpeg_65_megapixels"),
        pytest.param(lambda: build_jpeg(65_000), id="jpeg_4_gigapixels"),
    ],
)
def test_decompression_bomb_is_422_on_each_upload_route(lab, order_path, build_image):
    files = {"file": ("image", build_image())}

    for path in (f"{order_path}/attachments", f"/lab/news/{create_draft(lab)['id']}/image"):
        assert read_invalid_paths(lab.request("POST", path, files=files)) == ["file"]


@pytest.mark.parametrize(
    ("row_count", "cells"),
    [
        pytest.param(5001, ["S1"], id="too_many_rows"),
        pytest.param(1, [""] * 300_000, id="too_many_cells"),
        pytest.param(1, ["1" * 900_000], id="cell_too_long"),
        pytest.param(1200, [0] * 400, id="all_cells_invalid"),
    ],
)
def test_oversized_import_is_422(lab, order_path, row_count, cells):
    body = {"rows": [{"lineNumber": 1, "cells": cells}] * row_count}

    response = post_compact_json(lab, f"{order_path}/result-import-preview", body)

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("column_count", "value_count", "expected_refusal"),
    [
        (399, 1, "This table is too large: 5,000 rows and 400 columns."),
        (39, 39, "This table has too many values."),
    ],
)
def test_import_with_too_many_cells_is_refused(
    lab, order_path, column_count, value_count, expected_refusal
):
    table = [["Sample", *["Ratio"] * column_count], *[["S1", *["1"] * value_count]] * 4999]
    rows = [{"lineNumber": index, "cells": cells} for index, cells in enumerate(table, start=1)]

    response = post_compact_json(lab, f"{order_path}/result-import-preview", {"rows": rows})

    assert read_body(response)["refusal"].startswith(expected_refusal)


def test_import_with_too_many_invalid_answers_is_422(lab, order_path):
    body = {"rows": [], "answers": dict.fromkeys(range(90_000), 0)}

    response = post_compact_json(lab, f"{order_path}/result-import-preview", body)

    assert read_error(response) == (422, "invalid_input")


def test_deeply_nested_json_is_refused(lab):
    response = lab.request("POST", "/auth/code/request", content=b"[" * 500_000)

    assert response.status_code in (400, 422)
