"""The single source of the current time for services."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

_frozen_time: datetime | None = None


def get_now() -> datetime:
    return _frozen_time or datetime.now(UTC)


def get_today(time_zone: ZoneInfo) -> date:
    return get_now().astimezone(time_zone).date()


@contextmanager
def freeze_time(time: datetime) -> Iterator[None]:
    """Make get_now return `time` in every thread of this process."""
    global _frozen_time
    previous_time, _frozen_time = _frozen_time, time
    try:
        yield
    finally:
        _frozen_time = previous_time
