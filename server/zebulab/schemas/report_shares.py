from uuid import UUID

from pydantic import Field

from zebulab.domain.fields import CamelModel


class ShareRequest(CamelModel):
    vet_user_id: UUID
    is_shared: bool


class VetShare(ShareRequest):
    vet_name: str
    is_auto_shared: bool = Field(
        description="The link grants access to this unpublished report, regardless of `isShared`."
    )
