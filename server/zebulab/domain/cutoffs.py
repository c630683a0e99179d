"""The values at which the flag of a numeric analyte changes."""

from dataclasses import dataclass
from decimal import Decimal
from math import ceil, floor

from zebulab.domain.analytes import FlagBand, Interval
from zebulab.domain.enums import Flag
from zebulab.domain.fields import CamelModel
from zebulab.domain.flags import get_bounds, match_flag

FLAGS_BY_SEVERITY = (
    Flag.POSITIVE,
    Flag.HIGH,
    Flag.LOW,
    Flag.INCONCLUSIVE,
    Flag.NEGATIVE,
    Flag.NORMAL,
    None,
)


class Cutoff(CamelModel):
    value: float
    label: str
    flag: Flag | None


@dataclass(frozen=True)
class FlagScale:
    """The flags of an analyte over ticks. A tick is a value in units of its last decimal place."""

    bands: list[FlagBand]
    reference_range: Interval | None
    decimal_places: int

    def convert_tick(self, tick: int) -> Decimal:
        return Decimal(tick).scaleb(-self.decimal_places)

    def format_ticks(self, first: int, last: int) -> str:
        low, high = (f"{self.convert_tick(tick):f}" for tick in (first, last))
        return low if first == last else f"{low}–{high}" if first >= 0 else f"{low} to {high}"

    def get_flag(self, tick: int) -> Flag | None:
        return match_flag(self.bands, self.reference_range, self.convert_tick(tick))

    def list_boundaries(self) -> list[int]:
        """Return each tick whose flag differs from that of the tick before it, ascending."""
        ticks = set()
        for interval in filter(None, (self.reference_range, *self.bands)):
            low, high = (bound.scaleb(self.decimal_places) for bound in get_bounds(interval))
            if low.is_finite():
                ticks.add(ceil(low))
            if high.is_finite():
                ticks.add(floor(high) + 1)
        return sorted(tick for tick in ticks if self.get_flag(tick - 1) != self.get_flag(tick))

    def build_cutoff(self, boundary: int) -> Cutoff:
        """Name `boundary` after the more severe of the flags on its two sides."""
        below, above = self.get_flag(boundary - 1), self.get_flag(boundary)
        flag = min(below, above, key=FLAGS_BY_SEVERITY.index)
        last, first = self.convert_tick(boundary - 1), self.convert_tick(boundary)
        if flag == above:
            side = f"above {last:f}" if flag == Flag.HIGH else f"from {first:f}"
        else:
            side = f"below {first:f}" if flag == Flag.LOW else f"up to {last:f}"
        return Cutoff(value=float(first), label=f"{str(flag).capitalize()} {side}", flag=flag)
