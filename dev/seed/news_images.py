"""Illustrations for the demo news, as PNG content."""

from io import BytesIO

from PIL import Image, ImageDraw

SIZE = (1920, 1080)


def create_canvas(top_color: str, bottom_color: str) -> Image.Image:
    mask = Image.linear_gradient("L").resize(SIZE)
    bottom, top = (
        Image.new("RGB", SIZE, bottom_color),
        Image.new("RGB", SIZE, top_color),
    )
    return Image.composite(bottom, top, mask)


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def draw_sheep(draw: ImageDraw.ImageDraw, x: int, y: int, unit: int) -> None:
    for leg_x in (x - 1.1 * unit, x + 0.8 * unit):
        draw.rounded_rectangle((leg_x, y, leg_x + 0.3 * unit, y + 2.2 * unit), 12, "#1F2937")
    for dx, dy in (
        (-1.2, 0),
        (-0.6, -0.5),
        (0.4, -0.5),
        (1.1, 0),
        (0.5, 0.4),
        (-0.5, 0.4),
    ):
        draw.circle((x + dx * unit, y + dy * unit), 0.9 * unit, "#FFFFFF")
    draw.ellipse((x + 1.4 * unit, y - 1.1 * unit, x + 2.5 * unit, y + 0.3 * unit), "#1F2937")
    draw.ellipse((x + unit, y - unit, x + 1.7 * unit, y - 0.6 * unit), "#1F2937")
    draw.circle((x + 1.9 * unit, y - 1.1 * unit), 0.4 * unit, "#FFFFFF")
    draw.circle((x + 2.1 * unit, y - 0.5 * unit), 0.08 * unit, "#FFFFFF")


def draw_pasture() -> bytes:
    image = create_canvas("#99E6DA", "#FEF9E7")
    draw = ImageDraw.Draw(image)
    draw.circle((1440, 270), 130, "#FCD34D")
    draw.ellipse((700, 470, 2700, 1500), "#34B39A")
    draw.ellipse((-700, 600, 1700, 1700), "#0F766E")
    draw_sheep(draw, 1500, 560, 48)
    draw_sheep(draw, 820, 620, 120)
    return encode_png(image)


def draw_tubes() -> bytes:
    image = create_canvas("#1D4ED8", "#60A5FA")
    draw = ImageDraw.Draw(image)
    for index, cap_color in enumerate(("#DC2626", "#8B5CF6", "#10B981", "#FCD34D", "#DC2626")):
        x = 420 + 230 * index
        draw.rounded_rectangle((x, 230, x + 160, 900), 80, "#EFF6FF")
        draw.rounded_rectangle((x + 18, 480 + index % 3 * 50, x + 142, 882), 62, "#9F1239")
        draw.rounded_rectangle((x - 12, 180, x + 172, 320), 24, cap_color)
    draw.rounded_rectangle((340, 650, 1580, 720), 30, "#172554")
    return encode_png(image)


def draw_assay_plate() -> bytes:
    image = create_canvas("#053F3A", "#189586")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((330, 110, 1590, 970), 56, "#F3F4F6")
    for index in range(96):
        row, column = divmod(index, 12)
        color = "#F59E0B" if index % 17 == 3 else "#8FDDD1"
        draw.circle((421 + 98 * column, 197 + 98 * row), 38, color)
    return encode_png(image)
