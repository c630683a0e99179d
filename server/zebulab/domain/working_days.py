from calendar import SATURDAY
from datetime import date, timedelta


def add_working_days(start_date: date, day_count: int) -> date:
    """Count Monday to Friday, starting on the day after `start_date`."""
    current_date = start_date
    while day_count > 0:
        current_date += timedelta(days=1)
        if current_date.weekday() < SATURDAY:
            day_count -= 1
    return current_date
