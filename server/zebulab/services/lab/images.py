from zebulab.adapters.images import ImageTooLargeError, InvalidImageError, convert_image
from zebulab.adapters.render_pool import run_in_render_pool
from zebulab.errors import InvalidFieldsError


async def convert_uploaded_image(
    content: bytes, *, max_edge: int, unreadable_message: str
) -> bytes:
    """Return a JPEG, or raise InvalidFieldsError for the field "file"."""
    try:
        return await run_in_render_pool(convert_image, content, max_edge=max_edge)
    except ImageTooLargeError as error:
        message = "This image has too many pixels. Choose a smaller one."
        raise InvalidFieldsError({"file": message}) from error
    except InvalidImageError as error:
        raise InvalidFieldsError({"file": unreadable_message}) from error
