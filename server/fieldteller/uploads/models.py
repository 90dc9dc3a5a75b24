from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.clock import get_utc_now
from fieldteller.columns import Base, Key, PrimaryId


class Upload(Base):
    """A photo, stored as a JPEG file in the upload directory."""

    __tablename__ = "uploads"
    __table_args__ = (Index(None, "is_referenced", "created_at"),)

    id: Mapped[PrimaryId]
    agent_id: Mapped[Key] = mapped_column(ForeignKey("agents.id"))
    # Chosen by the server, so that a request never overwrites the file of another upload.
    file_name: Mapped[str]
    # SHA-256 of the bytes received, which a replay must match.
    content_hash: Mapped[str]
    is_referenced: Mapped[bool] = mapped_column(default=False)
    # Set when this became a customer's photo, which the customer's whole branch may see.
    customer_id: Mapped[Key | None] = mapped_column(ForeignKey("customers.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
