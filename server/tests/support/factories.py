"""Creates the users and orders that tests start from."""

from uuid import uuid4

from sqlalchemy import delete

from tests.support.api_clients import CustomerApi, LabApi
from tests.support.bodies import build_entry
from tests.support.data import CATALOGUE
from tests.support.responses import read_body
from zebulab.database import create_session
from zebulab.domain.enums import Role
from zebulab.models.notifications import OutboxMessage
from zebulab.services.accounts import create_user
from zebulab.services.catalogue import save_analysis
from zebulab.services.sessions import start_session


class Factory:
    def __init__(self, http, database):
        self.http = http
        self.database = database

    def run_service(self, service, **arguments):
        """Call `service` on the application's event loop, and commit."""

        async def call_and_commit():
            async with create_session(self.http.app.state.engine) as session:
                result = await service(session, **arguments)
                await session.commit()
                return result

        return self.http.portal.call(call_and_commit)

    def create_user(self, role, display_name):
        """Return the API client of a new, signed-in user."""
        email = f"{uuid4().hex}@example.com"
        user = self.run_service(create_user, email=email, role=role, display_name=display_name)
        session = self.run_service(start_session, settings=self.http.app.state.settings, user=user)
        api_class = LabApi if role == Role.LAB else CustomerApi
        return api_class(self.http, session.model_dump(mode="json"))

    def create_client(self, business_name):
        client = self.create_user(Role.CLIENT, "Marta Vidal")
        client.create_business(business_name)
        return client

    def create_vet(self, client, *, status="active", auto_share=False):
        """Return a veterinarian whose `link` to the business of `client` has `status`."""
        vet = self.create_user(Role.VET, "Tom Okafor")
        self.link_vet(client, vet, status=status, auto_share=auto_share)
        return vet

    def link_vet(self, client, vet, *, status="active", auto_share=False):
        """`vet.client`, `vet.farm` and `vet.link` describe the latest link."""
        vet.client, vet.farm = client, client.farm
        vet.link = read_body(client.invite_vet(vet.user["email"], auto_share=auto_share))
        # Tests that read the mailbox expect only the e-mails that they cause.
        self.database.execute(
            delete(OutboxMessage).where(OutboxMessage.payload["subject"].astext.contains("invites"))
        )
        if status != "invited":
            read_body(vet.accept_invitation(vet.link))
        if status == "revoked":
            read_body(client.revoke_link(vet.link))

    def share_report(self, report_id, vet):
        read_body(vet.client.set_share(report_id, vet, is_shared=True))

    def edit_analysis(self, code, **changes):
        self.run_service(save_analysis, definition=CATALOGUE[code].model_copy(update=changes))


class OrderFactory:
    """Methods return the order as `client` reads it. create_* takes build_order's overrides."""

    def __init__(self, factory, client, lab):
        self.factory = factory
        self.client = client
        self.lab = lab

    def create_awaiting_approval(self, **overrides):
        vet = self.factory.create_vet(self.client)
        return self.client.get_order(vet.create_order(**overrides))

    def create_rejected(self, **overrides):
        order = self.create_awaiting_approval(**overrides)
        return read_body(self.client.reject_order(order))

    def create_pending(self, **overrides):
        return self.client.create_order(**overrides)

    def create_cancelled(self, **overrides):
        return read_body(self.client.cancel_order(self.create_pending(**overrides)))

    def create_in_progress(self, **overrides):
        """All samples are received, and none has a result."""
        order = self.create_pending(**overrides)
        read_body(self.lab.receive_samples(order))
        return self.client.get_order(order)

    def create_ready_to_publish(self, **overrides):
        """All samples are final, with build_entry's result."""
        return self.finalise_order(self.create_pending(**overrides))

    def finalise_order(self, order, **entry_overrides):
        """Receive and finalise all samples of the pending `order`."""
        read_body(self.lab.receive_samples(order))
        entries = [build_entry(sample, **entry_overrides) for sample in order["samples"]]
        read_body(self.lab.save_results(order, *entries))
        for sample in order["samples"]:
            read_body(self.lab.finalise_sample(sample))
        return self.client.get_order(order)

    def publish_order(self, order):
        read_body(self.lab.publish_report(order))
        return self.client.get_order(order)

    def create_delivered(self, **overrides):
        return self.publish_order(self.create_ready_to_publish(**overrides))

    def create_with_status(self, status):
        return getattr(self, f"create_{status}")()
