from enum import StrEnum, auto

from sqlalchemy import Double, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key


class MerchantCategory(StrEnum):
    GROCERY = auto()
    RESTAURANT = auto()
    CLOTHING = auto()
    ELECTRONICS = auto()
    HARDWARE = auto()
    PHARMACY = auto()
    AGRICULTURE = auto()
    TRANSPORT = auto()
    BEAUTY = auto()
    SERVICES = auto()
    OTHER = auto()


class Merchant(Base):
    __tablename__ = "merchants"
    __table_args__ = (Index(None, "branch_id", "search_name", "id"),)

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    # The submission's branch, repeated for the search index.
    branch_id: Mapped[Key] = mapped_column(ForeignKey("branches.id"))
    business_name: Mapped[str]
    # See `search.create_search_name`.
    search_name: Mapped[Key]
    # Upper case, without spaces or hyphens.
    registration_no: Mapped[str]
    # Equals `registration_no` until a rejection clears it, which frees the number.
    reserved_registration_no: Mapped[Key | None] = mapped_column(unique=True)
    category: Mapped[MerchantCategory]
    owner_customer_id: Mapped[Key] = mapped_column(ForeignKey("customers.id"), index=True)
    settlement_account: Mapped[Key] = mapped_column(ForeignKey("accounts.account_number"))
    shop_photo_url: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    accuracy_metres: Mapped[float | None] = mapped_column(Double)
