def format_count(count: int, noun: str) -> str:
    """Return "1 sample" or "2 samples", for a `noun` with a regular plural."""
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_slug(slug: str) -> str:
    """Return "EDTA blood" for "edta_blood"."""
    return slug.replace("_", " ").capitalize().replace("Edta", "EDTA")
