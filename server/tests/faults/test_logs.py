"""Reads everything that the real processes write to standard output and standard error."""

import json
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from tests.faults.processes import create_api_process, create_worker_process
from tests.support.bodies import build_entry
from tests.support.code_sign_in import verify_email
from tests.support.mailbox import LOOPBACK_ADDRESS
from tests.support.polling import wait_until
from tests.support.responses import read_body, read_error

EMAIL = "ana.ruiz@example.com"
SEARCH_TERM = "Bluebell"
RESULT_VALUE = "7654.32"
CHECK_VIOLATION_SQLSTATE = "23514"


@pytest.fixture
def log_file(tmp_path):
    with (tmp_path / "output.log").open("a") as file:
        yield file


@pytest.fixture
def read_log(tmp_path):
    return (tmp_path / "output.log").read_text


@pytest.fixture
def api_process(environment, log_file):
    with create_api_process(environment, stdout=log_file, stderr=log_file) as process:
        yield process


@contextmanager
def reject_writes(database, table_name):
    """PostgreSQL quotes the rejected row in the DETAIL line of its error."""
    database.execute(
        text(f"ALTER TABLE {table_name} ADD CONSTRAINT reject CHECK (false) NOT VALID")
    )
    try:
        yield
    finally:
        database.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT reject"))


def test_api_log_has_no_private_values(
    process_http, database, mailbox, orders, client, lab, read_log, today
):
    signed_in = read_body(verify_email(process_http, mailbox, EMAIL))
    client.get_json("/search/orders", search=SEARCH_TERM)
    assert client.get(f"/unknown/{SEARCH_TERM}").status_code == 404
    assert client.post("/auth/code/verify", {"email": EMAIL, "code": [EMAIL]}).status_code == 422
    order = orders.create_in_progress(dispatchDate=today)
    with reject_writes(database, "results"):
        response = lab.save_results(order, build_entry(order["samples"][0], value=RESULT_VALUE))
    assert read_error(response) == (500, "server_error")
    wait_until(lambda: CHECK_VIOLATION_SQLSTATE in read_log(), "the exception is logged")

    entries = [json.loads(line) for line in read_log().splitlines() if line.startswith("{")]
    failure_entries = [
        entry for entry in entries if entry["request_id"] == response.headers["X-Request-ID"]
    ]
    assert [entry["level"] for entry in failure_entries] == ["INFO", "ERROR"]
    # The random digits of times and request IDs can equal the code.
    output = read_log()
    for entry in entries:
        output = output.replace(entry["time"], "").replace(str(entry["request_id"]), "")
    tokens = [client.token, lab.token, signed_in["registrationToken"], mailbox.read_latest_code()]
    private_values = [*tokens, EMAIL, LOOPBACK_ADDRESS, SEARCH_TERM, RESULT_VALUE, "Failing row"]
    assert [value for value in private_values if value in output] == []


def test_request_is_logged_with_the_id_in_its_response(process_http, read_log):
    request_id = process_http.get("/health/ready").headers["X-Request-ID"]
    wait_until(lambda: request_id in read_log(), "the request is logged")

    entry = json.loads(read_log().splitlines()[-1])

    expected_fields = {"request_id": request_id, "route": "check_readiness", "status": 204}
    assert entry.items() >= expected_fields.items()


def test_failed_task_is_logged_without_its_row(environment, database, factory, log_file, read_log):
    client = factory.create_client("Vidal Farms")
    read_body(client.invite_vet(EMAIL))

    with (
        reject_writes(database, "outbox_messages"),
        create_worker_process(environment, stdout=log_file, stderr=log_file),
    ):
        wait_until(lambda: '"exception": ' in read_log(), "the exception is logged")

    assert EMAIL not in read_log()
    assert "Failing row" not in read_log()
