"""Re-encodes uploaded images, so that only pixels reach their readers."""

from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from zebulab.adapters.jpeg import compute_samples_per_pixel, has_multiple_scans

JPEG_MEDIA_TYPE = "image/jpeg"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SOURCE_PIXELS = 64_000_000
# At 4 bytes per pixel, a decoded image takes at most 68 MB.
MAX_DECODED_PIXELS = 17_000_000
# The WebP decoder holds four copies of the image.
MAX_WEBP_PIXELS = 9_000_000
# A JPEG with several scans buffers 2 bytes per sample at full size, whatever the decoding scale.
MAX_BUFFERED_JPEG_SAMPLES = 39_000_000
JPEG_QUALITY = 88


class InvalidImageError(Exception):
    """The content is not a complete JPEG, PNG or WebP image within the pixel limits."""


class ImageTooLargeError(InvalidImageError):
    pass


def check_pixel_count(image: Image.Image, max_pixels: int) -> None:
    if image.width * image.height > max_pixels:
        raise ImageTooLargeError(f"image size {image.size} exceeds max_pixels={max_pixels}")


def get_max_source_pixels(image: Image.Image, content: bytes) -> int:
    if image.format == "WEBP":
        return MAX_WEBP_PIXELS
    if isinstance(image, JpegImageFile) and has_multiple_scans(image, content):
        max_buffered_pixels = int(MAX_BUFFERED_JPEG_SAMPLES / compute_samples_per_pixel(image))
        return min(max_buffered_pixels, MAX_DECODED_PIXELS)
    return MAX_SOURCE_PIXELS


def reduce_decoding_scale(image: Image.Image, max_edge: int) -> None:
    """Decode a JPEG at 1/2, 1/4 or 1/8 of its size. Other formats are unaffected."""
    min_divisor = 2 if image.width * image.height > MAX_DECODED_PIXELS else 1
    divisor = max(max(image.size) // max_edge, min_divisor)
    image.draft(None, (max(image.width // divisor, 1), max(image.height // divisor, 1)))


def decode_image(content: bytes, *, max_edge: int) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    check_pixel_count(image, get_max_source_pixels(image, content))
    reduce_decoding_scale(image, max_edge)
    check_pixel_count(image, MAX_DECODED_PIXELS)
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey levels at 255 instead of scaling them.
        image = image.point(lambda level: level / 257)
    # Each conversion copies the pixels, so an RGB or RGBA image is resized first.
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image.thumbnail((max_edge, max_edge))
    ImageOps.exif_transpose(image, in_place=True)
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
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
