from urllib.parse import quote

from fastapi import Response

from zebulab.schemas.files import PDF_MEDIA_TYPE, FileDownload


class PdfResponse(Response):
    """Declares a route's media type in the OpenAPI file."""

    media_type = PDF_MEDIA_TYPE


def build_file_response(file: FileDownload) -> Response:
    disposition = f"attachment; filename*=UTF-8''{quote(file.file_name, safe='')}"
    return Response(
        file.content, media_type=file.media_type, headers={"Content-Disposition": disposition}
    )
