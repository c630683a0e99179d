from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

from zebulab.clock import freeze_time, get_now

# A Monday, 11:00 in the lab's time zone.
START_TIME = datetime(2027, 3, 1, 10, tzinfo=UTC)


class Clock(ExitStack):
    """Controls the application's time until the context exits."""

    def set_time(self, time):
        self.enter_context(freeze_time(time))

    def advance(self, **duration):
        self.set_time(get_now() + timedelta(**duration))
