"""Calls every route as every kind of caller. rows.py explains how to add a route."""

import pytest

from tests.access_matrix.rows import EVERYONE, OUTSIDERS, import_areas
from tests.access_matrix.scenario import Scenario
from tests.access_matrix.snapshot import take_snapshot
from tests.support.clock import START_TIME, Clock
from tests.support.factories import Factory

AREAS = import_areas()
ROWS = [row for area in AREAS for row in area.ROWS]


@pytest.fixture(scope="module")
def scenario(shared_http, shared_database):
    shared_database.reset()
    with Clock() as clock:
        clock.set_time(START_TIME)
        scenario = Scenario(Factory(shared_http, shared_database))
        for area in AREAS:
            if hasattr(area, "extend_scenario"):
                area.extend_scenario(scenario)
        yield scenario


@pytest.fixture(scope="module")
def restore_snapshot(scenario, shared_database):
    with take_snapshot(shared_database) as restore:
        yield restore


def test_matrix_has_a_row_for_every_route(shared_http):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in shared_http.app.openapi()["paths"].items()
        for method in operations
    }

    assert {row.route for row in ROWS} == routes, "Add the rows to tests/access_matrix/areas/."


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.route)
def test_call_route_as_each_caller(scenario, restore_snapshot, row):
    responses = {}
    for name in EVERYONE:
        responses[name] = row.send_request(scenario, getattr(scenario, name))
        if row.method != "GET":
            restore_snapshot()

    statuses = {name: response.status_code for name, response in responses.items()}
    assert statuses == row.expected_statuses
    for name in OUTSIDERS:
        leaked = [value for value in scenario.private_values if value in responses[name].text]
        assert leaked == [], f"the response to {name} contains private values"
