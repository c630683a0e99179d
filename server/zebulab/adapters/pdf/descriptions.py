"""Dates and sample descriptions as a report prints them."""

from collections.abc import Sequence
from datetime import date, datetime
from zoneinfo import ZoneInfo

from zebulab.domain.wording import format_slug
from zebulab.schemas.samples import SampleDetail


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_timestamp(value: datetime, time_zone: ZoneInfo) -> str:
    local_time = value.astimezone(time_zone)
    return f"{format_date(local_time)}, {local_time:%H:%M %Z}"


def format_receipt_dates(samples: Sequence[SampleDetail], time_zone: ZoneInfo) -> str:
    """Return one date, a range of dates, or "" when no sample was received."""
    dates = {item.received_at.astimezone(time_zone).date() for item in samples if item.received_at}
    bounds = sorted({min(dates), max(dates)}) if dates else []
    return " – ".join(format_date(bound) for bound in bounds)


def format_sample_kind(sample: SampleDetail) -> str:
    return f"{format_slug(sample.species)} · {format_slug(sample.sample_type)}"


def describe_samples(samples: Sequence[SampleDetail], time_zone: ZoneInfo) -> str:
    """Describe the receipt of `samples`, after their species and type when all share them."""
    receipt_dates = format_receipt_dates(samples, time_zone)
    receipt = f"Received {receipt_dates}" if receipt_dates else "Not received"
    kinds = {format_sample_kind(sample) for sample in samples}
    return f"{kinds.pop()} · {receipt}" if len(kinds) == 1 else receipt
