from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from studshelf_server.database import Base


class Bundle(Base):
    """A retained bundle file. The manifest file alone says which one is current."""

    __tablename__ = "bundles"

    sha256: Mapped[str] = mapped_column(primary_key=True)
    built_at: Mapped[datetime]
    byte_count: Mapped[int]
    set_count: Mapped[int]
    minifig_count: Mapped[int]
    barcode_set_count: Mapped[int]
    price_set_count: Mapped[int]
    retire_date_set_count: Mapped[int]
