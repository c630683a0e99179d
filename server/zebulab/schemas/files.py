from dataclasses import dataclass

PDF_MEDIA_TYPE = "application/pdf"


@dataclass(frozen=True)
class FileDownload:
    file_name: str
    media_type: str
    content: bytes
