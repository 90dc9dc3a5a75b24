"""The administrator's words for notices, errors and stored values."""

from typing import NamedTuple

from pydantic.alias_generators import to_snake

from fieldteller.errors import ApiError, ErrorCode, InvalidFieldError


class Notice(NamedTuple):
    text: str
    tone: str = "success"


NOTICES = {
    "saved": Notice("Your changes are saved."),
    "signed_out": Notice("You are signed out.", "info"),
    "session_ended": Notice("Your session has ended. Sign in again.", "info"),
    "code_sent": Notice("We sent another code."),
    "code_expired": Notice("That code has expired. Sign in again to get a new one.", "warning"),
    "password_set": Notice("Your password is set. Sign in to continue."),
    "password_changed": Notice("Your password is changed, and your other sessions have ended."),
    "invited": Notice("The invitation is on its way."),
    "deactivated": Notice("Deactivated, and signed out everywhere."),
    "reactivated": Notice("Reactivated."),
    "pin_reset": Notice("The PIN is reset. The agent chooses a new one at their next sign-in."),
    "phone_lost": Notice("The phone is cut off. Its password and PIN no longer work."),
    "branch_added": Notice("The branch is added."),
    "account_frozen": Notice("The account is frozen."),
    "account_unfrozen": Notice("The account is active again."),
    "import_expired": Notice(
        "That preview has expired or was already imported. Choose the file again.", "warning"
    ),
    "logo_removed": Notice("The logo is removed."),
}

# By `ErrorCode`, or by the cause of an `InvalidFieldError`.
ERROR_MESSAGES = {
    ErrorCode.INVALID_CREDENTIALS: "Wrong e-mail or password.",
    ErrorCode.WRONG_CODE: "That code isn’t right. Check the e-mail and try again.",
    ErrorCode.CODE_NOT_SENT: "We couldn’t e-mail your code. Try again shortly.",
    ErrorCode.RATE_LIMITED: "Too many attempts. Wait a few minutes and try again.",
    ErrorCode.INVALID_IMAGE: "Choose a PNG or JPEG picture.",
    ErrorCode.IMAGE_TOO_LARGE: "That picture is too large. Choose a smaller one.",
    "wrong_password": "That isn’t your current password.",
    "email_taken": "Someone already has this e-mail address.",
    "branch_name_taken": "There is already a branch with this name.",
    "cannot_cover": "Choose an active supervisor from another branch.",
    "currency_fixed": "The currency can’t change now that it is in use.",
    "id_number_taken": "Another customer has this ID.",
    "under_age": "The customer must be 18 or older.",
    "too_old": "Check the year of birth.",
    "deactivated": "Reactivate this person first.",
    "last_administrator": "This is the only administrator who can sign in. Invite another one first.",
}

# Any other value is shown with spaces for its underscores and full stops.
_LABELS = {
    "national_id": "National ID",
    "id_type": "ID type",
    "id_number": "ID number",
    "email": "E-mail",
    "branch_id": "Branch",
    "covering_supervisor_id": "Covering supervisor",
    "primary_color": "Brand colour",
    "app_install_url": "Link to install the app",
    "minor_units": "Decimal places",
    "annual_rate_pct": "Loan rate (%)",
    "transaction_limit_exceeded": "Above the transaction limit",
    "daily_limit_exceeded": "Above the daily limit",
    "enrolment_revoked": "Signed before a PIN reset",
    "cash_already_settled": "Its cash was already settled",
    "customer.imported": "Customers imported",
    "submission.submitted": "Submission sent",
    "agent.phone_lost": "Phone reported lost",
    "agent.pin_set": "Agent PIN set",
    "agent.pin_reset": "Agent PIN reset",
    "bank.region_updated": "Currency or time zone updated",
}


def get_label(value: str) -> str:
    words = to_snake(value).removesuffix("_minor").replace("_", " ").replace(".", " ")
    return _LABELS.get(value, words.capitalize())


def find_error_message(error: ApiError) -> str | None:
    return ERROR_MESSAGES.get(error.cause if isinstance(error, InvalidFieldError) else error.code)
