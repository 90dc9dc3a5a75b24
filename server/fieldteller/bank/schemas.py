from fieldteller.schemas import ApiModel


class Branding(ApiModel):
    bank_name: str
    logo_url: str | None
    primary_color: str
    currency: str
    minor_units: int
    time_zone: str
