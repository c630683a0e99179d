from datetime import date

import pytest

from zebulab.domain.working_days import add_working_days


@pytest.mark.parametrize(
    ("start_date", "day_count", "expected_date"),
    [
        pytest.param(date(2027, 3, 1), 0, date(2027, 3, 1), id="same_day"),
        pytest.param(date(2027, 3, 1), 4, date(2027, 3, 5), id="monday_to_friday"),
        pytest.param(date(2027, 3, 5), 1, date(2027, 3, 8), id="friday_to_monday"),
        pytest.param(date(2027, 3, 6), 1, date(2027, 3, 8), id="saturday_to_monday"),
        pytest.param(date(2027, 3, 3), 10, date(2027, 3, 17), id="two_weekends"),
        pytest.param(date(2027, 12, 31), 1, date(2028, 1, 3), id="year_end"),
    ],
)
def test_add_working_days_skips_weekends(start_date, day_count, expected_date):
    assert add_working_days(start_date, day_count) == expected_date
