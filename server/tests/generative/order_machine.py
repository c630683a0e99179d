"""Applies each action to the API and to OrderModel, which must agree on whether it is allowed."""

from itertools import count

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, precondition, rule

from tests.generative.order_model import OrderModel, SampleModel
from tests.support.bodies import build_entry, build_samples
from tests.support.responses import read_body
from zebulab.domain.enums import Role

VETS = ("first_vet", "second_vet")
CUSTOMERS = ("owner", *VETS, "other_client")

vets = st.sampled_from(VETS)
# The owner is repeated, since most actions are refused to everyone else.
actors = st.sampled_from(["owner", "owner", "owner", *CUSTOMERS, "lab"])
sample_counts = st.sampled_from([2, 1])
sample_indexes = st.sampled_from([0, -1])


class OrderMachine(RuleBasedStateMachine):
    """Rules act on the latest order. The first advances until `is_initial_state(model)` holds."""

    def __init__(self, factory, is_initial_state):
        super().__init__()
        factory.database.reset()
        self.factory = factory
        self.is_initial_state = is_initial_state
        self.owner = factory.create_client("Vidal Farms")
        self.lab = factory.create_user(Role.LAB, "Priya Nair")
        self.users = {name: factory.create_user(Role.VET, "Tom Okafor") for name in VETS}
        self.users |= {"owner": self.owner, "other_client": factory.create_client("Brook Dairy")}
        self.users["lab"] = self.lab
        self.links = {}
        self.orders = []
        self.order = self.model = None
        self.result_versions = {}
        self.values = (f"{number / 100:.2f}" for number in count(30))

    def compare_outcome(self, action, response, is_allowed):
        expected_statuses = (200, 201, 204) if is_allowed else (403, 404, 409)
        assert response.status_code in expected_statuses, f"{action}: {response.text} {self.model}"

    @initialize(creator=st.sampled_from([VETS[0], "owner"]), sample_count=sample_counts)
    def create_first_order(self, creator, sample_count):
        self.toggle_link(VETS[0], auto_share=False)
        self.toggle_link(VETS[1], auto_share=True)
        self.submit_order(creator, sample_count)
        while not self.is_initial_state(self.model):
            self.take_next_step()

    @rule(vet=vets, auto_share=st.booleans())
    def toggle_link(self, vet, auto_share):
        if vet in self.links:
            self.compare_outcome("unlink", self.owner.revoke_link(self.users[vet].link), True)
            del self.links[vet]
            for _, model in self.orders:
                model.unlink_vet(vet)
        else:
            self.factory.link_vet(self.owner, self.users[vet], auto_share=auto_share)
            self.links[vet] = auto_share

    @rule(actor=actors, vet=vets, auto_share=st.booleans())
    def set_auto_share(self, actor, vet, auto_share):
        path = f"/vet-links/{self.users[vet].link['id']}"
        is_allowed = actor == "owner" and vet in self.links
        response = self.users[actor].put(path, {"autoShare": auto_share})
        self.compare_outcome("auto_share", response, is_allowed)
        if is_allowed:
            self.links[vet] = auto_share

    @precondition(lambda self: not self.model.is_editable and len(self.orders) < 4)
    @rule(creator=st.sampled_from(CUSTOMERS), sample_count=sample_counts)
    def submit_order(self, creator, sample_count):
        response = self.users[creator].submit_order(
            farmId=self.owner.farm["id"], samples=build_samples(sample_count)
        )
        self.compare_outcome("order", response, creator == "owner" or creator in self.links)
        if response.is_success:
            status = "pending" if creator == "owner" else "awaiting_approval"
            self.model = OrderModel(creator, status, [SampleModel() for _ in range(sample_count)])
            self.order = self.lab.get_order(response.json())
            self.orders.append((self.order, self.model))

    def post_order_action(self, actor, action, body=None):
        return self.users[actor].post(f"/orders/{self.order['id']}/{action}", body)

    @rule(actor=actors, share_results=st.booleans())
    def approve_order(self, actor, share_results):
        response = self.post_order_action(actor, "approve", {"shareResults": share_results})
        is_allowed = self.model.approve_order(actor, share_results=share_results)
        self.compare_outcome("approve", response, is_allowed)

    @rule(actor=actors)
    def reject_order(self, actor):
        response = self.post_order_action(actor, "reject", {"reason": "Not needed"})
        self.compare_outcome("reject", response, self.model.reject_order(actor))

    @rule(actor=actors)
    def cancel_order(self, actor):
        response = self.post_order_action(actor, "cancel")
        self.compare_outcome("cancel", response, self.model.cancel_order(actor, self.links))

    @rule(actor=actors, vet=vets, is_shared=st.booleans())
    def set_share(self, actor, vet, is_shared):
        body = {"vetUserId": self.users[vet].user["id"], "isShared": is_shared}
        response = self.users[actor].put(f"/reports/{self.order['reportId']}/shares", body)
        is_allowed = self.model.set_share(actor, vet, self.links, is_shared=is_shared)
        self.compare_outcome("share", response, is_allowed)

    @rule(index=sample_indexes)
    def receive_sample(self, index):
        response = self.lab.receive_samples(self.order, self.order["samples"][index])
        self.compare_outcome(
            "receive", response, self.model.receive_sample(self.model.samples[index])
        )

    @rule(index=sample_indexes)
    def undo_receipt(self, index):
        body = {"sampleIds": [self.order["samples"][index]["id"]]}
        response = self.lab.post(f"/lab/orders/{self.order['id']}/undo-receipt", body)
        self.compare_outcome("undo", response, self.model.undo_receipt(self.model.samples[index]))

    @rule(index=sample_indexes)
    def enter_result(self, index):
        sample, value = self.order["samples"][index], next(self.values)
        entry = build_entry(sample, value=value, version=self.result_versions.get(sample["id"]))
        response = self.lab.save_results(self.order, entry)
        self.compare_outcome(
            "enter", response, self.model.enter_result(self.model.samples[index], value)
        )
        if response.is_success:
            self.result_versions[sample["id"]] = read_body(response)[0]["version"]

    @rule(index=sample_indexes)
    def finalise_sample(self, index):
        response = self.lab.finalise_sample(self.order["samples"][index])
        self.compare_outcome(
            "finalise", response, self.model.finalise_sample(self.model.samples[index])
        )

    @rule(index=sample_indexes)
    def close_sample(self, index):
        response = self.lab.close_as_not_tested(self.order["samples"][index])
        self.compare_outcome("close", response, self.model.close_sample(self.model.samples[index]))

    @rule(index=sample_indexes)
    def reopen_sample(self, index):
        response = self.lab.reopen_sample(self.order["samples"][index])
        self.compare_outcome(
            "reopen", response, self.model.reopen_sample(self.model.samples[index])
        )

    @rule()
    def publish_report(self):
        action = "publish_amendment" if self.model.revisions else "publish"
        response = self.lab.publish_report(self.order)
        self.compare_outcome(action, response, self.model.publish_report(self.links))

    @rule()
    def start_amendment(self):
        self.compare_outcome(
            "amend", self.lab.start_amendment(self.order), self.model.start_amendment()
        )

    @rule(step_count=st.sampled_from([8, 3, 13, 5]))
    def advance_order(self, step_count):
        """Take steps towards the next revision, which uniformly random rules seldom reach."""
        for _ in range(step_count):
            self.take_next_step()

    def take_next_step(self):
        model = self.model
        open_indexes = [
            index for index, sample in enumerate(model.samples) if not sample.finished_status
        ]
        is_unchanged = model.revisions[-1:] == [model.final_values]
        if model.status in ("rejected", "cancelled"):
            self.submit_order("owner", sample_count=2)
        elif model.status == "awaiting_approval":
            self.approve_order("owner", share_results=False)
        elif open_indexes:
            index = open_indexes[0]
            steps = {"expected": self.receive_sample, "received": self.enter_result}
            steps.get(model.samples[index].status, self.finalise_sample)(index)
        elif not model.is_editable:
            self.start_amendment()
        elif is_unchanged:
            self.reopen_sample(0)
            self.enter_result(0)
        else:
            self.publish_report()
