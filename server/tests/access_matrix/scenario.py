"""The state from which every request of the access matrix starts."""

from tests.support.api_clients import ApiClient
from tests.support.factories import OrderFactory
from tests.support.outbox import Outbox
from tests.support.responses import read_body
from zebulab.domain.enums import Role


class Scenario:
    """The callers, and one order of `owner` per stage.

    `ids` has the keys business, farm, link, report, <stage>_order and <stage>_sample.
    `report` is published and shared with `shared_vet`. `revoked_vet` had a share of it.
    `shared_vet` placed the awaiting_approval order.
    """

    def __init__(self, factory):
        self.factory = factory
        self.anonymous = ApiClient(factory.http)
        self.owner = factory.create_client("Vidal Farms")
        self.other_client = factory.create_client("Brook Dairy")
        self.unshared_vet = factory.create_vet(self.owner)
        self.shared_vet = factory.create_vet(self.owner)
        self.revoked_vet = factory.create_vet(self.owner, auto_share=True)
        self.lab = factory.create_user(Role.LAB, "Priya Nair")

        self.order_factory = OrderFactory(factory, self.owner, self.lab)
        self.orders = {"awaiting_approval": self.shared_vet.create_order()}
        for stage in ("pending", "in_progress", "ready_to_publish", "delivered"):
            self.orders[stage] = self.order_factory.create_with_status(stage)

        self.ids = {
            "business": self.owner.farm["businessId"],
            "farm": self.owner.farm["id"],
            "link": self.shared_vet.link["id"],
            "report": self.orders["delivered"]["reportId"],
        }
        for stage, order in self.orders.items():
            self.ids[f"{stage}_order"] = order["id"]
            self.ids[f"{stage}_sample"] = order["samples"][0]["id"]
        # These identify the business, so no response to an outsider may contain them.
        self.private_values = ["Vidal Farms", *self.ids.values()]

        factory.share_report(self.ids["report"], self.shared_vet)
        Outbox(factory.http).deliver_all()
        read_body(self.owner.revoke_link(self.revoked_vet.link))
