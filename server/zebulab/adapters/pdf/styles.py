"""Colours and text styles. The colours are those of the app's light theme."""

from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor

from zebulab.adapters.pdf.fonts import BOLD_FONT, CODE_FONT, REGULAR_FONT


class Tone(NamedTuple):
    foreground: Color
    background: Color


class TextStyle(NamedTuple):
    font: str
    size: float
    colour: Color
    badge_colour: Color | None = None


TEXT_COLOUR = HexColor("#111827")
CHART_AMBER = HexColor("#D97706")
BORDER_COLOUR = HexColor("#E5E7EB")

PRIMARY = Tone(HexColor("#0F766E"), HexColor("#DDF5F1"))
GREY = Tone(HexColor("#5B6472"), HexColor("#F3F4F6"))
AMBER = Tone(HexColor("#92400E"), HexColor("#FEF3C7"))
BLUE = Tone(HexColor("#1D4ED8"), HexColor("#DBEAFE"))
GREEN = Tone(HexColor("#047857"), HexColor("#D1FAE5"))
RED = Tone(HexColor("#B91C1C"), HexColor("#FEE2E2"))

TITLE = TextStyle(BOLD_FONT, 14, TEXT_COLOUR)
HEADING = TextStyle(BOLD_FONT, 9.5, TEXT_COLOUR)
BODY = TextStyle(REGULAR_FONT, 9, TEXT_COLOUR)
LABEL = TextStyle(BOLD_FONT, 7, GREY.foreground)
CELL = TextStyle(REGULAR_FONT, 8, TEXT_COLOUR)
BOLD_CELL = TextStyle(BOLD_FONT, 8, TEXT_COLOUR)
MUTED = TextStyle(REGULAR_FONT, 8, GREY.foreground)
CODE = TextStyle(CODE_FONT, 8.5, TEXT_COLOUR)
