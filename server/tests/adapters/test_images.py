import re
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from zebulab.adapters.images import ImageTooLargeError, InvalidImageError, convert_image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_and_open(content):
    return Image.open(BytesIO(convert_image(content, max_edge=100)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_becomes_a_jpeg_within_max_edge(image_format):
    result = convert_and_open(encode_image(Image.new("RGB", (400, 200)), image_format))

    assert (result.format, result.size) == ("JPEG", (100, 50))


def test_orientation_is_applied_and_metadata_is_dropped():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Private name"
    content = encode_image(Image.new("RGB", (80, 40)), "JPEG", exif=exif, comment="Private note")

    converted = convert_image(content, max_edge=100)

    assert Image.open(BytesIO(converted)).size == (40, 80)
    assert b"Private" not in converted


def test_transparency_becomes_white():
    result = convert_and_open(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert result.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness():
    result = convert_and_open(encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG"))

    assert result.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg></svg>",
        encode_image(Image.new("P", (8, 8)), "GIF"),
        encode_image(Image.linear_gradient("L"), "JPEG")[:-400],
    ],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError):
        convert_image(content, max_edge=100)


@pytest.mark.parametrize(
    ("size", "image_format", "options"),
    [
        ((4200, 4200), "PNG", {}),
        ((4200, 4200), "JPEG", {"progressive": True}),
        ((3100, 3100), "WEBP", {"method": 0}),
    ],
    ids=["png", "progressive_jpeg", "webp"],
)
def test_image_with_too_many_pixels_is_refused(size, image_format, options):
    content = encode_image(Image.new("L", size), image_format, **options)

    with pytest.raises(ImageTooLargeError):
        convert_image(content, max_edge=100)


def test_large_jpeg_with_one_scan_per_component_is_refused():
    interleaved = encode_image(Image.new("RGB", (4200, 4200)), "JPEG")
    single_component_header = b"\xff\xda\x00\x08\x01\x01\x00\x00\x3f\x00"
    content = re.sub(rb"(?s)\xff\xda.{12}", single_component_header, interleaved, count=1)

    with pytest.raises(ImageTooLargeError):
        convert_image(content, max_edge=100)


def test_scan_header_inside_a_comment_is_ignored():
    comment = b"\xff\xda\x00\x08\x01"
    content = encode_image(Image.new("RGB", (4200, 4200)), "JPEG", comment=comment)

    assert convert_and_open(content).size == (100, 100)


@pytest.mark.parametrize(("mode", "edge"), [("RGB", 3700), ("CMYK", 3200)])
def test_large_progressive_jpeg_without_subsampling_is_refused(mode, edge):
    content = encode_image(Image.new(mode, (edge, edge)), "JPEG", progressive=True, subsampling=0)

    with pytest.raises(ImageTooLargeError):
        convert_image(content, max_edge=100)


@pytest.mark.parametrize(
    ("size", "is_progressive", "expected_size"),
    [
        ((4608, 3456), True, (3000, 2250)),
        ((5712, 4284), False, (2856, 2142)),
        ((8064, 6048), False, (3000, 2250)),
    ],
    ids=["16_megapixels", "24_megapixels", "48_megapixels"],
)
def test_phone_photo_is_accepted(size, is_progressive, expected_size):
    content = encode_image(Image.new("RGB", size), "JPEG", progressive=is_progressive)

    assert Image.open(BytesIO(convert_image(content, max_edge=3000))).size == expected_size
