from zebulab.database import create_session
from zebulab.services.outbox_delivery import deliver_message, list_due_message_ids


class Outbox:
    """Does the worker's job in the test process."""

    def __init__(self, http):
        self.http = http
        self.state = http.app.state

    def run_service(self, service, **arguments):
        """Call `service`, commit, and dispatch its side effects."""

        async def call_and_dispatch():
            async with create_session(self.state.engine) as session:
                result = await service(session, **arguments)
                await session.commit()
                await self.state.dispatcher.dispatch_side_effects(session)
                return result

        return self.http.portal.call(call_and_dispatch)

    def list_due_ids(self):
        return self.run_service(list_due_message_ids)

    def deliver_message(self, message_id):
        self.run_service(deliver_message, settings=self.state.settings, message_id=message_id)

    def deliver_all(self):
        """Deliver the due messages, and those that their delivery enqueues."""
        while message_ids := self.list_due_ids():
            for message_id in message_ids:
                self.deliver_message(message_id)
