from dataclasses import dataclass
from typing import Annotated

from zebulab.domain.fields import CamelModel, SingleLine, limit_length

PDF_MEDIA_TYPE = "application/pdf"


@dataclass(frozen=True)
class FileDownload:
    file_name: str
    media_type: str
    content: bytes


class FileUpload(CamelModel):
    file_name: Annotated[str, limit_length(1, 255), SingleLine]
    content: bytes
