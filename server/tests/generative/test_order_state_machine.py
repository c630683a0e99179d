from copy import deepcopy

import pytest
from hypothesis import seed
from hypothesis.stateful import invariant, run_state_machine_as_test

from tests.generative.hypothesis_settings import build_settings
from tests.generative.order_machine import CUSTOMERS, OrderMachine
from tests.support.responses import get_values, read_body

# Starting from each of these makes every run reach delivered and amended orders.
INITIAL_STATES = {
    "submitted": lambda model: True,
    "received": lambda model: model.status == "in_progress",
    "delivered": lambda model: len(model.revisions) == 1,
    "amended": lambda model: len(model.revisions) == 2,
}


def list_result_values(samples):
    return [sample["results"][0]["value"] if sample["results"] else None for sample in samples]


class VerifiedOrderMachine(OrderMachine):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.verified_states = {}

    @invariant()
    def verify_changed_orders(self):
        for order, model in self.orders:
            state = deepcopy((model, self.links))
            if self.verified_states.get(order["id"]) != state:
                self.verify_order(order, model)
                self.verified_states[order["id"]] = state

    def teardown(self):
        """Detect a change by a refused action, after which the invariant reads nothing."""
        for order, model in self.orders:
            self.verify_order(order, model)

    def verify_order(self, order, model):
        lab_order = self.lab.get_order(order)
        assert lab_order["status"] == model.status
        expected_statuses = [sample.status for sample in model.samples]
        assert get_values(lab_order["samples"], "status") == expected_statuses
        assert bool(lab_order["amendmentReason"]) == model.is_amending
        for reader in CUSTOMERS:
            self.verify_order_detail(reader, order, model)
            self.verify_report(reader, order, model)

    def verify_order_detail(self, reader, order, model):
        response = self.users[reader].get(f"/orders/{order['id']}")
        if reader != "owner" and reader not in self.links:
            assert response.status_code == 404, reader
            return
        detail = read_body(response)
        has_access = model.has_result_access(reader, self.links)
        expected_values = model.provisional_values if has_access else [None] * len(model.samples)
        assert detail["status"] == model.status, reader
        assert detail["hasResultAccess"] == has_access, reader
        assert list_result_values(detail["samples"]) == expected_values, reader

    def verify_report(self, reader, order, model):
        response = self.users[reader].get(f"/reports/{order['reportId']}")
        if not (model.revisions and model.has_result_access(reader, self.links)):
            assert response.status_code == 404, reader
            return
        report = read_body(response)
        assert report["revisionNumber"] == len(model.revisions), reader
        assert list_result_values(report["samples"]) == model.revisions[-1], reader


@pytest.mark.parametrize("initial_state", INITIAL_STATES)
def test_random_actions_follow_the_status_and_access_rules(factory, initial_state):
    @seed(initial_state)
    def create_machine():
        return VerifiedOrderMachine(factory, INITIAL_STATES[initial_state])

    settings = build_settings(example_count=3, stateful_step_count=20)
    run_state_machine_as_test(create_machine, settings=settings)
