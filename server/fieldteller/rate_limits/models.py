from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from fieldteller.columns import Base, Key, SequenceId


class RateLimitAttempt(Base):
    __tablename__ = "rate_limit_attempts"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[SequenceId]
    key_hash: Mapped[Key]
    expires_at: Mapped[datetime]
