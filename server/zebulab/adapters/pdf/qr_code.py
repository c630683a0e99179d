"""QR codes as vector graphics."""

from itertools import groupby

from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel
from reportlab.pdfgen.canvas import Canvas

# All 8 masks are valid. Scoring them, as QrCodeWidget does, takes seconds for 200 codes.
MASK_PATTERN = 2


def encode_modules(text: str) -> list[list[bool]]:
    """Return the rows of the symbol, top first. True is a dark module."""
    code = QRCode(None, QRErrorCorrectLevel.M)
    code.addData(text)
    code.version = code.calculate_version()  # type: ignore[no-untyped-call]
    code.makeImpl(False, MASK_PATTERN)
    indexes = range(code.getModuleCount())
    return [[code.isDark(row, column) for column in indexes] for row in indexes]


def draw_qr_code(canvas: Canvas, text: str, *, left: float, top: float, size: float) -> None:
    """`size` excludes the quiet zone: the caller leaves 4 modules blank on each side."""
    rows = encode_modules(text)
    rectangles = []
    for y, row in enumerate(rows):
        x = 0
        for is_dark, modules in groupby(row):
            width = len(list(modules))
            if is_dark:
                rectangles.append(f"{x} {y} {width} 1 re")
            x += width

    module_size = size / len(rows)
    canvas.saveState()
    canvas.transform(module_size, 0, 0, -module_size, left, top)
    canvas.setFillGray(0)
    # A single fill leaves no seams between rows.
    canvas.addLiteral(" ".join([*rectangles, "f"]))
    canvas.restoreState()
