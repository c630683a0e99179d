import pytest
from hypothesis import given
from hypothesis import strategies as st

from zebulab.adapters.pdf.escapes import escape_unprintable_characters
from zebulab.adapters.pdf.fonts import REGULAR_FONT
from zebulab.adapters.pdf.rows import Row, measure_rows, paginate_rows, split_row
from zebulab.adapters.pdf.text import wrap_text

texts = st.text(alphabet="Wil.Ł⁹ \t\n", max_size=500)
widths = st.integers(min_value=30, max_value=500)


@given(texts, widths)
def test_wrapped_lines_fit_max_width(text, max_width):
    lines = wrap_text(text, REGULAR_FONT, 8, max_width)

    assert all(round(width, 6) <= max_width for _, width in lines)


@given(texts, widths)
def test_wrapping_changes_only_whitespace(text, max_width):
    wrapped_text = "".join(line for line, _ in wrap_text(text, REGULAR_FONT, 8, max_width))

    assert wrapped_text.replace(" ", "") == "".join(text.split())


@given(st.lists(st.integers(min_value=1, max_value=250), max_size=20))
def test_pages_with_repeated_headers_fit_page_height(line_counts):
    headers = [Row([[]] * 3)]
    rows = [Row([[]] * line_count, headers=headers) for line_count in line_counts]

    pages = paginate_rows([part for row in rows for part in split_row(row, headers)], 600)

    assert max(measure_rows(page) for page in pages) <= 600


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("牛 12", "[U+725B] 12"),
        ("🐄", "[U+1F404]"),
        ("1\N{ZERO WIDTH SPACE}2", "1[U+200B]2"),
        ("1\N{COMBINING GRAPHEME JOINER}2", "1[U+034F]2"),
        ("\x1f", "[U+001F]"),
        ("\ue000", "[U+E000]"),
        ("[U+725B]", "[U+005B]U+725B]"),
    ],
)
def test_invisible_character_becomes_its_code_point(text, expected_text):
    assert escape_unprintable_characters(text) == expected_text


@pytest.mark.parametrize("text", ["Łąka Бурёнка Ω", "[12]", "10⁹/L ≤ 5 µg", "A\N{NO-BREAK SPACE}B"])
def test_printable_text_is_not_escaped(text):
    assert escape_unprintable_characters(text) == text


def test_line_never_breaks_inside_an_escape():
    lines = wrap_text("花子牛", REGULAR_FONT, 8, 60)

    assert [line for line, _ in lines] == ["[U+82B1]", "[U+5B50]", "[U+725B]"]
