from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.clock import freeze_time
from zebulab.schemas.businesses import FarmSummary
from zebulab.services.access import Actor
from zebulab.settings import Settings


@dataclass
class SeedContext:
    session: AsyncSession
    settings: Settings
    random: Random = field(default_factory=lambda: Random(7))
    start_time: datetime = field(default_factory=lambda: datetime.now(UTC))
    # Keyed by display name.
    actors: dict[str, Actor] = field(default_factory=dict)
    # Both keyed by farm name.
    farms: dict[str, FarmSummary] = field(default_factory=dict)
    farm_owners: dict[str, Actor] = field(default_factory=dict)
    # Keyed by farm name and animal name, tag or number.
    animal_ids: dict[tuple[str, str], UUID | None] = field(default_factory=dict)

    @property
    def technician(self) -> Actor:
        return self.actors["Lena Okafor"]

    def freeze_past_time(self, days_ago: int, hour: int) -> AbstractContextManager[None]:
        """Set the clock to some minute of that hour, and never later than the real time."""
        day = self.start_time.astimezone(self.settings.lab_time_zone) - timedelta(days=days_ago)
        time = day.replace(hour=hour, minute=self.random.randrange(60))
        return freeze_time(min(time, self.start_time))
