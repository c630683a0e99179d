"""The properties of a JPEG that decide how much memory its decoder needs."""

import re

from PIL.JpegImagePlugin import JpegImageFile

# The JPEG markers that a 2-byte segment length follows.
SEGMENT_MARKER_PATTERN = re.compile(rb"\xff[\xc0-\xcf\xda-\xfe]")
START_OF_SCAN_MARKER = b"\xff\xda"


def count_first_scan_components(jpeg: bytes) -> int:
    """Read the header of the first scan, which Pillow skips."""
    offset = 0
    while marker := SEGMENT_MARKER_PATTERN.search(jpeg, offset):
        start = marker.end()
        if marker[0] == START_OF_SCAN_MARKER:
            return int.from_bytes(jpeg[start + 2 : start + 3])
        offset = start + int.from_bytes(jpeg[start : start + 2])
    return 0


def has_multiple_scans(image: JpegImageFile, content: bytes) -> bool:
    return "progressive" in image.info or count_first_scan_components(content) < image.layers


def compute_samples_per_pixel(image: JpegImageFile) -> float:
    """Return 3 for RGB, or 1.5 when its two chroma components have half the resolution."""
    block_counts = [max(horizontal * vertical, 1) for _, horizontal, vertical, _ in image.layer]
    return sum(block_counts) / max(block_counts)
