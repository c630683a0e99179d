"""The lab's mark as vector graphics."""

from importlib.resources import files
from xml.etree import ElementTree

from reportlab.graphics.shapes import Drawing, Group
from reportlab.graphics.svgpath import SvgPath
from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.styles import PRIMARY

LOGO_SIZE = 32
LOGO_SVG = ElementTree.fromstring(files("zebulab").joinpath("assets/logo.svg").read_bytes())


def draw_logo(canvas: Canvas, *, left: float, top: float) -> None:
    scale = LOGO_SIZE / float(LOGO_SVG.attrib["viewBox"].split()[-1])
    paths = [
        SvgPath(path.attrib["d"], fillColor=PRIMARY.foreground, strokeColor=None)
        for path in LOGO_SVG
    ]
    # The y axis points down in SVG and up in PDF.
    group = Group(*paths, transform=(scale, 0, 0, -scale, 0, LOGO_SIZE))
    Drawing(LOGO_SIZE, LOGO_SIZE, group).drawOn(canvas, left, top - LOGO_SIZE)
