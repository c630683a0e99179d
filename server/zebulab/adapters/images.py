"""Re-encodes uploaded images, so that only pixels reach their readers."""

from io import BytesIO

from PIL import Image, ImageOps

JPEG_MEDIA_TYPE = "image/jpeg"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SOURCE_PIXELS = 64_000_000
# At 4 bytes per pixel, a decoded image takes at most 100 MB.
MAX_DECODED_PIXELS = 25_000_000
JPEG_QUALITY = 88


class InvalidImageError(Exception):
    """The content is not a complete JPEG, PNG or WebP image within the pixel limits."""


class ImageTooLargeError(InvalidImageError):
    pass


def check_pixel_count(image: Image.Image, max_pixels: int) -> None:
    if image.width * image.height > max_pixels:
        raise ImageTooLargeError(f"image size {image.size} exceeds max_pixels={max_pixels}")


def decode_image(content: bytes, *, max_edge: int) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    check_pixel_count(image, MAX_SOURCE_PIXELS)
    # Selects a reduced decoding scale for a JPEG, and does nothing for other formats.
    image.draft(None, (max_edge, max_edge))
    check_pixel_count(image, MAX_DECODED_PIXELS)
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey levels at 255 instead of scaling them.
        image = image.point(lambda level: level / 257)
    image = image.convert("RGBA")
    image.thumbnail((max_edge, max_edge))
    return image


def convert_image(content: bytes, *, max_edge: int) -> bytes:
    """Return an upright JPEG without metadata. CPU-bound: call it in the render pool."""
    try:
        image = decode_image(content, max_edge=max_edge)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"content cannot be decoded: {error}") from error

    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
