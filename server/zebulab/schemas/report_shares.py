from uuid import UUID

from zebulab.domain.fields import CamelModel


class ShareRequest(CamelModel):
    vet_user_id: UUID
    is_shared: bool


class VetShare(ShareRequest):
    vet_name: str
