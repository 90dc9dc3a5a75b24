from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, SequenceId


class OutboxMail(Base):
    """A message that waits to be sent. It is deleted once the mail server accepts it."""

    __tablename__ = "outbox_mail"

    id: Mapped[SequenceId]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
