import json

import pytest

from tests.support.bodies import build_entry, build_farm, build_order, build_sample
from tests.support.responses import read_error, read_invalid_paths

OVERSIZED_BODY = json.dumps({"email": "a" * 1024 * 1024}).encode()

with_unstorable_values = pytest.mark.parametrize(
    "value",
    ["abc\x00def", "abc\ud800def", float("nan"), "x" * 5000],
    ids=["nul", "surrogate", "nan", "too_long"],
)


def send_json(api_client, method, path, body):
    """json.dumps encodes lone surrogates and NaN, which the HTTP client's encoder refuses."""
    return api_client.request(method, path, content=json.dumps(body))


@with_unstorable_values
def test_submit_order_with_unstorable_text_names_each_field(client, value):
    sample = build_sample(animalRef=value, sampleType=value, analysisCodes=[value])
    body = build_order(client.farm, idempotencyKey=value, notes=value, samples=[sample])

    assert read_invalid_paths(send_json(client, "POST", "/orders", body)) == [
        "idempotencyKey",
        "notes",
        "samples.0.animalRef",
        "samples.0.sampleType",
        "samples.0.analysisCodes.0",
    ]


@with_unstorable_values
def test_register_business_with_unstorable_text_names_each_field(client, value):
    body = {"name": value, "taxId": value, "farm": build_farm(name=value, regCode=value)}

    response = send_json(client, "POST", "/businesses", body)

    assert read_invalid_paths(response) == ["name", "taxId", "farm.name", "farm.regCode"]


@with_unstorable_values
def test_verify_code_with_unstorable_text_names_each_field(anonymous, value):
    response = send_json(anonymous, "POST", "/auth/code/verify", {"email": value, "code": value})

    assert read_invalid_paths(response) == ["email", "code"]


@with_unstorable_values
def test_edit_report_with_unstorable_text_names_each_field(lab, orders, value):
    order = orders.create_in_progress()
    path = f"/lab/orders/{order['id']}"
    entry = build_entry(order["samples"][0], value=value, notTestedReason=value)

    results_response = send_json(lab, "PUT", f"{path}/results", {"entries": [entry]})
    comments_response = send_json(lab, "PUT", f"{path}/comments", {"comments": value})

    assert read_invalid_paths(results_response) == ["entries.0.value", "entries.0.notTestedReason"]
    assert read_invalid_paths(comments_response) == ["comments"]


@pytest.mark.parametrize("name", ["Mill\nbrook", "Mill\u2028brook", "Millbrook\x1c"])
def test_name_with_a_line_separator_is_422(client, name):
    assert read_invalid_paths(client.put("/me", {"displayName": name})) == ["displayName"]


def test_request_code_for_an_address_with_an_encoded_word_is_422(anonymous):
    body = {"email": "=?utf-8?q?marta?=@example.com"}

    assert read_invalid_paths(anonymous.post("/auth/code/request", body)) == ["email"]


def test_look_up_code_with_nul_is_422(lab):
    assert read_invalid_paths(lab.get("/lab/lookup", code="ZL\x00")) == ["code"]


def test_get_order_with_malformed_id_is_422(client):
    assert read_invalid_paths(client.get("/orders/123")) == ["id"]


@pytest.mark.parametrize("content", [b"{", b"[]", b""])
def test_send_malformed_body_is_422(anonymous, content):
    response = anonymous.request("POST", "/auth/code/request", content=content)

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_send_oversized_body_is_413(anonymous, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = anonymous.request("POST", "/auth/code/request", content=content)

    assert read_error(response) == (413, "too_large")
