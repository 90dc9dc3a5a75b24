"""Forms that filter transactions, audit events and exports."""

from fieldteller.admin.forms.base import (
    OPTIONAL,
    REQUIRED,
    AmountField,
    BaseForm,
    BoundedDateField,
    ChoiceField,
    ParseAs,
    TextField,
    check_date_order,
    create_choices,
)
from fieldteller.customers.fields import Identifier
from fieldteller.transactions.models import TransactionType
from fieldteller.transactions.schemas import StatusFilter

_STORED_STATUSES = (StatusFilter.POSTED, StatusFilter.FAILED, StatusFilter.REVERSED)


class DateFilterForm(BaseForm):
    date_from = BoundedDateField("From", [OPTIONAL])
    date_to = BoundedDateField("To", [OPTIONAL, check_date_order])


class TransactionFilterForm(DateFilterForm):
    type = ChoiceField("Type", choices=create_choices(TransactionType, "Any type"))
    status = ChoiceField("Status", choices=create_choices(_STORED_STATUSES, "Any status"))
    branch_id = ChoiceField("Branch")
    agent_id = ChoiceField("Agent")
    account_number = TextField("Account number", [OPTIONAL, ParseAs(Identifier, "Enter a full number.")])
    min_amount_minor = AmountField("At least", name="min_amount")
    max_amount_minor = AmountField("At most", name="max_amount")


class AuditFilterForm(DateFilterForm):
    action = ChoiceField("Event", name="event")
    actor_id = ChoiceField("Done by")


class ExportForm(BaseForm):
    date_from = BoundedDateField("First day", [REQUIRED])
    date_to = BoundedDateField("Last day", [REQUIRED, check_date_order])
