from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key
from fieldteller.customers.models import Product


class AccountOpening(Base):
    __tablename__ = "account_openings"

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    customer_id: Mapped[Key] = mapped_column(ForeignKey("customers.id"), index=True)
    product: Mapped[Product]
    id_front_url: Mapped[str]
    id_back_url: Mapped[str]
    # Becomes the customer's photo on approval.
    photo_url: Mapped[str | None]
    # Set on approval.
    account_number: Mapped[Key | None] = mapped_column(ForeignKey("accounts.account_number"))
