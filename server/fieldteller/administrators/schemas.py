from fieldteller.customers.fields import Email, FullName
from fieldteller.schemas import ApiModel


class AdministratorFields(ApiModel):
    name: FullName
    email: Email
