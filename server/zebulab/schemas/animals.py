from datetime import datetime
from typing import Annotated
from uuid import UUID

from zebulab.domain.enums import Species
from zebulab.domain.fields import CamelModel, SingleLine, limit_length
from zebulab.schemas.common import PageQuery


class RecentAnimalQuery(PageQuery):
    species: Species
    search: Annotated[str, limit_length(0, 60), SingleLine] = ""


class RecentAnimal(CamelModel):
    animal_id: UUID
    animal_ref: str
    last_order_code: str
    last_ordered_at: datetime
