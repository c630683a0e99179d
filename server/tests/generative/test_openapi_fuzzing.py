"""Sends Schemathesis's cases as each role, mixed with the access matrix's valid requests."""

import json

import pytest
import schemathesis
from hypothesis import given, note
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access_matrix.test_access_matrix import ROWS
from tests.generative.hypothesis_settings import build_settings

CALLER_NAMES = ("owner", "shared_vet", "lab")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The first row of each route.
ROWS_BY_ROUTE = {row.route: row for row in reversed(ROWS)}

is_mostly_true = st.sampled_from([True, True, True, False])


@pytest.fixture(scope="module")
def schema(shared_http):
    schema = schemathesis.openapi.from_dict(shared_http.app.openapi())
    schema.config.generation.update(with_security_parameters=False)
    return schema


def mix_values(data, valid, generated):
    """Return `generated`, with some of its parts replaced by those of `valid`."""
    if isinstance(valid, dict) and isinstance(generated, dict):
        return valid | {
            key: mix_values(data, valid[key], value) if key in valid else value
            for key, value in generated.items()
        }
    if isinstance(valid, list) and isinstance(generated, list) and valid and generated:
        return [mix_values(data, valid[0], item) for item in generated]
    return valid if data.draw(st.booleans()) else generated


def get_valid_option(row, scenario, name):
    value = row.options.get(name)
    return value(scenario) if callable(value) else value


def build_request_options(data, case, row, scenario):
    query = case.query or {}
    for name in query.keys() & {"businessId", "farmId"}:
        query[name] = mix_values(data, scenario.ids[name.removesuffix("Id")], query[name])
    options = {"params": mix_values(data, get_valid_option(row, scenario, "params") or {}, query)}
    if "files" in row.options:
        fields = case.body if isinstance(case.body, dict) else {}
        file = ("upload", str(fields.get("file")).encode(errors="replace"))
        options["files"] = mix_values(data, row.options["files"], {"file": file})
        options["data"] = {"fileName": fields["fileName"]} if "fileName" in fields else {}
    elif isinstance(case.body, bytes):
        options["content"] = case.body
    elif case.media_type:
        body = mix_values(data, get_valid_option(row, scenario, "json"), case.body)
        options["content"] = json.dumps(body, default=str)
    return options


@pytest.mark.parametrize("route", sorted(ROWS_BY_ROUTE))
def test_generated_request_gets_a_documented_response(schema, scenario, restore_snapshot, route):
    row = ROWS_BY_ROUTE[route]
    operation = schema[row.path][row.method]
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])

    @build_settings(example_count=6 if "json" in row.options else 2)
    @given(case=cases, data=st.data())
    def send_case(case, data):
        for name, key in row.id_keys.items():
            if data.draw(is_mostly_true):
                case.path_parameters[name] = scenario.ids[key]
        options = build_request_options(data, case, row, scenario)
        for caller_name in CALLER_NAMES:
            note(f"{caller_name}: {row.method} {case.formatted_path} {options}")
            caller = getattr(scenario, caller_name)
            response = caller.request(row.method, case.formatted_path, **options)
            # This also restores a session that sign-out or account deletion has ended.
            if row.method != "GET" and response.status_code not in (403, 404, 422):
                restore_snapshot()
            # Schemathesis needs the request content, which a multipart request only streams.
            response.request.read()
            case.validate_response(response, checks=CHECKS)

    send_case()
