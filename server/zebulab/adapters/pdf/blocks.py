"""Labelled fields and tinted callouts, for a report and a packing slip."""

from dataclasses import replace

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.document import FULL_WIDTH
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, Line, join_columns, layout_text

FIELD_LABEL_WIDTH = 66


def layout_fields(fields: dict[str, str], column: Column) -> list[Line]:
    """Lay out each label beside its value. Empty values are omitted."""
    value_column = column._replace(left=column.left + FIELD_LABEL_WIDTH)
    lines = []
    for label, value in fields.items():
        if value:
            lines += join_columns(
                layout_text(label, column, styles.MUTED),
                layout_text(value, value_column, styles.BODY),
            )
    # One cell_key keeps the fields of this column together in copied text.
    return [[span._replace(cell_key=column) for span in line] for line in lines]


def build_note(title: str, text: str, tone: styles.Tone) -> list[Row]:
    return build_callout(title, layout_text(text, FULL_WIDTH, styles.BODY), tone)


def build_callout(title: str, lines: list[Line], tone: styles.Tone) -> list[Row]:
    style = styles.BOLD_CELL._replace(colour=tone.foreground)
    heading = Row(
        layout_text(title, FULL_WIDTH, style),
        margin_top=10,
        padding_top=6,
        background=tone.background,
        keep_with_next=True,
    )
    continued = replace(heading, lines=layout_text(f"{title} (continued)", FULL_WIDTH, style))
    body = Row(lines, line_height=14, padding_top=0, padding_bottom=6, background=tone.background)
    return [heading, *split_row(body, [continued])]
