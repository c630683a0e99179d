"""The lab's mark as vector graphics."""

from importlib.resources import files
from xml.etree import ElementTree

from reportlab.graphics.shapes import Drawing, Group
from reportlab.graphics.svgpath import SvgPath

from zebulab.adapters.pdf.styles import PRIMARY

LOGO_SVG = ElementTree.fromstring(files("zebulab").joinpath("assets/logo.svg").read_bytes())


def build_logo(size: float) -> Drawing:
    """Return a square drawing whose side is `size` points."""
    scale = size / float(LOGO_SVG.attrib["viewBox"].split()[-1])
    paths = [
        SvgPath(path.attrib["d"], fillColor=PRIMARY.foreground, strokeColor=None)
        for path in LOGO_SVG
    ]
    # The y axis points down in SVG and up in PDF.
    return Drawing(size, size, Group(*paths, transform=(scale, 0, 0, -scale, 0, size)))
