import re
import unicodedata

# File systems allow 255 bytes per name.
MAX_STEM_BYTES = 200
RESERVED_CHARACTERS = re.compile(r'[/\\:*?"<>|]')
KNOWN_EXTENSION = re.compile(r"\.(pdf|jpe?g|png|webp)$", re.IGNORECASE)
# Control and format characters, such as the override that displays text reversed.
INVISIBLE_CATEGORIES = ("Cc", "Cf")


def build_file_name(uploaded_name: str, *, extension: str) -> str:
    """Return a name that is one safe path segment on a phone, and ends in `extension`."""
    visible_name = "".join(
        character
        for character in uploaded_name
        if unicodedata.category(character) not in INVISIBLE_CATEGORIES
    )
    stem = RESERVED_CHARACTERS.sub("_", KNOWN_EXTENSION.sub("", visible_name))
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(". ")
    return f"{stem or 'Attachment'}.{extension}"
