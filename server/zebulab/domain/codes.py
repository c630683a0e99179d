"""Sample codes. The order code itself is a generated column of the orders table."""

import re

CODE_PATTERN = re.compile(
    r"(?P<order_code>[A-Z]{1,6}-[0-9]{4}-[0-9]{6,12})(?:-S(?P<sample_index>[1-9][0-9]{0,2}))?"
)


def format_sample_code(order_code: str, sample_index: int) -> str:
    return f"{order_code}-S{sample_index}"


def parse_code(text: str) -> tuple[str, int | None] | None:
    """Return (order_code, sample_index), or None when `text` is neither kind of code."""
    match = CODE_PATTERN.fullmatch(text.strip().upper())
    if match is None:
        return None
    sample_index = match["sample_index"]
    return match["order_code"], int(sample_index) if sample_index else None
