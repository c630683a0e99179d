from copy import deepcopy

import pytest
from hypothesis.stateful import invariant, run_state_machine_as_test

from tests.generative.hypothesis_settings import build_settings
from tests.generative.order_machine import CUSTOMERS, OrderMachine
from tests.support.responses import get_values, read_body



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
        assert get_values(lab_order["samples"], "status") == [s.status for s in model.samples]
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


@pytest.mark.parametrize(
    ("is_initial_state", "required_actions"),
    [
        pytest.param(lambda model: True, {"approve", "cancel", "receive"}, id="submitted"),
        pytest.param(lambda model: any(model.final_values), {"publish", "reopen"}, id="provisional"),
        pytest.param(lambda model: model.revisions, {"share", "unlink", "amend"}, id="delivered"),
        pytest.param(lambda model: model.is_amending, {"publish_amendment"}, id="amending"),
    ],
)
def test_random_actions_follow_the_status_and_access_rules(
    factory, is_initial_state, required_actions
):
    accepted_actions = set()

    run_state_machine_as_test(
        lambda: VerifiedOrderMachine(factory, is_initial_state, accepted_actions),
        settings=build_settings(example_count=4, stateful_step_count=30),
    )

    print(sorted(accepted_actions))
    assert accepted_actions >= required_actions, "example_count is too low to reach these actions"
