"""Embedded fonts. The standard PDF fonts lack superscripts, Greek and most accented letters."""

from importlib.resources import files
from typing import cast

from reportlab.pdfbase.pdfmetrics import getFont, registerFont
from reportlab.pdfbase.ttfonts import TTFont


def register_font(name: str) -> str:
    with files("zebulab").joinpath(f"assets/fonts/{name}.ttf").open("rb") as font_file:
        registerFont(TTFont(name, font_file))
    return name


def get_font_characters(name: str) -> set[str]:
    return set(map(chr, cast(TTFont, getFont(name)).face.charToGlyph))


REGULAR_FONT = register_font("Inter-Regular")
BOLD_FONT = register_font("Inter-SemiBold")
# For order and sample codes, which are ASCII.
CODE_FONT = register_font("JetBrainsMono-Regular")
TEXT_FONT_CHARACTERS = get_font_characters(REGULAR_FONT) & get_font_characters(BOLD_FONT)
