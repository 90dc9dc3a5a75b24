from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldteller.columns import Base, Key


class LoanApplication(Base):
    __tablename__ = "loan_applications"

    id: Mapped[Key] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    merchant_id: Mapped[Key] = mapped_column(ForeignKey("merchants.id"), index=True)
    amount_minor: Mapped[int]
    term_months: Mapped[int]
    # The bank's rate at submission, as a decimal string.
    annual_rate_pct: Mapped[str]
    instalment_minor: Mapped[int]
    purpose: Mapped[str]
    monthly_revenue_minor: Mapped[int]
    document_urls: Mapped[list[str]] = mapped_column(JSON)
