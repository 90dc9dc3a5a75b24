"""Forms for agents, branches and administrators."""

from wtforms import EmailField, RadioField

from fieldteller.admin.forms.base import (
    OPTIONAL,
    REQUIRED,
    AmountField,
    BaseForm,
    ChoiceField,
    ParseAs,
    TextField,
    create_choices,
)
from fieldteller.agents.models import AgentRole
from fieldteller.bank.administration import DisplayName
from fieldteller.customers.fields import Email, FullName
from fieldteller.customers.schemas import SearchText

PARSE_FULL_NAME = ParseAs(FullName, "Enter a name of up to 100 characters.")
PARSE_EMAIL = ParseAs(Email, "Enter an address such as name@bank.com.")
PARSE_DISPLAY_NAME = ParseAs(DisplayName, "Enter a name of up to 60 characters.")
PARSE_SEARCH_TEXT = ParseAs(SearchText, "Search with up to 100 characters.")


class PersonForm(BaseForm):
    name = TextField("Name", [REQUIRED, PARSE_FULL_NAME])
    email = EmailField(
        "E-mail", [REQUIRED, PARSE_EMAIL], description="The invitation and sign-in codes go here."
    )


class AgentForm(PersonForm):
    role = RadioField("Role", choices=create_choices(AgentRole), default=AgentRole.AGENT)
    branch_id = ChoiceField("Branch", [REQUIRED])
    approval_limit_minor = AmountField(
        "Approval limit",
        description="The largest loan or reversal that they may decide. Leave it empty for none.",
    )
    transaction_limit_minor = AmountField("One transaction")
    daily_collection_limit_minor = AmountField("Collections in a day")
    daily_transfer_limit_minor = AmountField("Transfers in a day")


class AgentFilterForm(BaseForm):
    search_text = TextField("Name or e-mail", [OPTIONAL, PARSE_SEARCH_TEXT], name="q")
    branch_id = ChoiceField("Branch")
    role = ChoiceField("Role", choices=create_choices(AgentRole, "Any role"))


class NewBranchForm(BaseForm):
    name = TextField(
        "Name", [REQUIRED, PARSE_DISPLAY_NAME], description="Agents see it on the app’s home screen."
    )


class BranchForm(NewBranchForm):
    covering_supervisor_id = ChoiceField(
        "Covering supervisor",
        description="A supervisor from another branch who also sees and decides this branch’s approvals.",
    )
