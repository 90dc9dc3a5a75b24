from fieldteller.admin.forms.base import (
    OPTIONAL,
    REQUIRED,
    BaseForm,
    BoundedDateField,
    ChoiceField,
    ParseAs,
    TextField,
    create_choices,
)
from fieldteller.admin.forms.team import PARSE_EMAIL, PARSE_FULL_NAME, PARSE_SEARCH_TEXT
from fieldteller.customers.fields import Address, Identifier, Phone
from fieldteller.customers.models import IdType


class CustomerSearchForm(BaseForm):
    search_text = TextField("Name, phone, ID or account number", [OPTIONAL, PARSE_SEARCH_TEXT], name="q")


class CustomerForm(BaseForm):
    full_name = TextField("Full name", [REQUIRED, PARSE_FULL_NAME])
    date_of_birth = BoundedDateField("Date of birth", [REQUIRED])
    id_type = ChoiceField("ID type", [REQUIRED], choices=create_choices(IdType))
    id_number = TextField("ID number", [REQUIRED, ParseAs(Identifier, "Enter 4 to 34 letters or digits.")])
    phone = TextField(
        "Phone", [REQUIRED, ParseAs(Phone, "Enter 7 to 15 digits.")], render_kw={"inputmode": "tel"}
    )
    email = TextField(
        "E-mail (optional)",
        [OPTIONAL, PARSE_EMAIL],
        description="The bank sends a notice of each transaction here.",
        render_kw={"inputmode": "email"},
    )
    address = TextField("Address", [REQUIRED, ParseAs(Address, "Enter an address of up to 200 characters.")])
    branch_id = ChoiceField("Branch", [REQUIRED])
