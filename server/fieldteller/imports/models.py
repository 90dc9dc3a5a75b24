from datetime import datetime

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key, PrimaryId


class PendingImport(Base):
    """A previewed file that waits for confirmation, which may reach another worker or host."""

    __tablename__ = "pending_imports"

    id: Mapped[PrimaryId]
    administrator_id: Mapped[Key] = mapped_column(ForeignKey("administrators.id"))
    expires_at: Mapped[datetime]
    content: Mapped[bytes] = mapped_column(LargeBinary)
