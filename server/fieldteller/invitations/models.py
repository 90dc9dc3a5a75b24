from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.auth.models import Audience
from fieldteller.columns import Base, Key


class Invitation(Base):
    """The one open link with which an agent or administrator sets their password."""

    __tablename__ = "invitations"

    user_id: Mapped[Key] = mapped_column(primary_key=True)
    audience: Mapped[Audience]
    token_hash: Mapped[Key] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
