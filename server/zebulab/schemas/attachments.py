from typing import Literal
from uuid import UUID

from pydantic import Field

from zebulab.domain.fields import CamelModel


class Attachment(CamelModel):
    id: UUID
    file_name: str
    media_type: Literal["application/pdf", "image/jpeg"]
    byte_count: int
    revision_number: int = Field(description="The first revision that includes the file.")
