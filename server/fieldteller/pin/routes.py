from fastapi import APIRouter

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.context import Context
from fieldteller.pin import service
from fieldteller.pin.schemas import (
    Enrolment,
    PinChangeRequest,
    PinFailureReport,
    PinSetupRequest,
    PinVerification,
    PinVerifyRequest,
)

router = APIRouter(prefix="/auth/pin", tags=["pin"])


@router.post("")
def set_up_pin(context: Context, caller: CurrentAgent, request: PinSetupRequest) -> Enrolment:
    return service.set_up_pin(context, caller, request.pin)


@router.post("/verify")
def verify_pin(context: Context, caller: CurrentAgent, request: PinVerifyRequest) -> PinVerification:
    return service.verify_pin(context, caller, request)


@router.post("/change")
def change_pin(context: Context, caller: CurrentAgent, request: PinChangeRequest) -> Enrolment:
    return service.change_pin(context, caller, request)


@router.put("/failures", status_code=204)
def report_pin_failures(context: Context, caller: CurrentAgent, report: PinFailureReport) -> None:
    """Store the device's absolute count of wrong entries for this session."""
    service.report_pin_failures(context, caller, report.failure_count)
