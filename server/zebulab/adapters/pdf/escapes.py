"""Prints a character that the fonts cannot show as its code point, such as "[U+725B]".

Otherwise it would be a blank, and two animal IDs could print alike.
"""

import re
import unicodedata

from zebulab.adapters.pdf.fonts import TEXT_FONT_CHARACTERS

ESCAPE_PREFIX = "[U+"
ESCAPE_LEGEND = (
    "U+ and a number in square brackets stand for a character that cannot be printed. "
    "The app shows it."
)
ESCAPE_OR_CHARACTER_PATTERN = re.compile(r"\[U\+[0-9A-F]+\]|.")
# The "[" of a typed "[U+" is escaped too, so that no text can imitate an escape.
CANDIDATE_PATTERN = re.compile(r"\[(?=U\+)|[^ -~\t\r\n]")
# This glyph is empty, although str.isprintable accepts the character.
GRAPHEME_JOINER = "\N{COMBINING GRAPHEME JOINER}"
VISIBLE_CHARACTERS = set(filter(str.isprintable, TEXT_FONT_CHARACTERS)) - {"[", GRAPHEME_JOINER}


def escape_candidate(match: re.Match[str]) -> str:
    character = match[0]
    is_separator = unicodedata.category(character).startswith("Z")
    if is_separator or character in VISIBLE_CHARACTERS:
        return character
    return f"{ESCAPE_PREFIX}{ord(character):04X}]"


def escape_unprintable_characters(text: str) -> str:
    # Glyphs are not shaped, so a combining accent must be composed with its letter.
    return CANDIDATE_PATTERN.sub(escape_candidate, unicodedata.normalize("NFC", text))
