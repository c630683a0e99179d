"""Embedded fonts. The standard PDF fonts lack superscripts, Greek and most accented letters."""

from importlib.resources import files

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont


def register_font(name: str) -> str:
    with files("zebulab").joinpath(f"assets/fonts/{name}.ttf").open("rb") as font_file:
        registerFont(TTFont(name, font_file))
    return name


REGULAR_FONT = register_font("Inter-Regular")
BOLD_FONT = register_font("Inter-SemiBold")
CODE_FONT = register_font("JetBrainsMono-Regular")
