from typing import Annotated

from pydantic import Field, StringConstraints

from fieldteller.schemas import ApiModel

Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class PinSetupRequest(ApiModel):
    pin: Pin


class PinVerifyRequest(ApiModel):
    pin: Pin
    enrol: bool | None = None


class PinChangeRequest(ApiModel):
    current_pin: Pin
    new_pin: Pin


class PinFailureReport(ApiModel):
    failure_count: int = Field(ge=0, le=1000)


class Enrolment(ApiModel):
    id: str
    signing_key: str = Field(description="32 bytes in hexadecimal.")
    pin_version: int


class PinVerification(ApiModel):
    pin_proof: str
    enrolment: Enrolment | None
