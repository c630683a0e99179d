from sqlalchemy.orm import Mapped

from zebulab.models.base import Base, PrimaryKey


class StoredFile(Base):
    __tablename__ = "stored_files"

    id: Mapped[PrimaryKey]
    media_type: Mapped[str]
    content: Mapped[bytes]
