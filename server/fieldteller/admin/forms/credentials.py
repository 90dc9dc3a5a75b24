"""Forms for signing in and for choosing a password."""

from wtforms import EmailField, PasswordField
from wtforms.validators import EqualTo

from fieldteller.admin.forms.base import REQUIRED, BaseForm, ParseAs, TextField
from fieldteller.auth.schemas import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    NewPassword,
    OneTimeCode,
    Password,
    SignInEmail,
)

_PARSE_PASSWORD = ParseAs(Password, "That is too long to be your password.")


class SignInForm(BaseForm):
    email = EmailField(
        "E-mail",
        [REQUIRED, ParseAs(SignInEmail, "Enter your e-mail address.")],
        render_kw={"autocomplete": "username", "autofocus": True},
    )
    password = PasswordField(
        "Password", [REQUIRED, _PARSE_PASSWORD], render_kw={"autocomplete": "current-password"}
    )


class CodeForm(BaseForm):
    code = TextField(
        "6-digit code",
        [REQUIRED, ParseAs(OneTimeCode, "Enter the 6 digits from the e-mail.")],
        render_kw={"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True},
    )


class NewPasswordForm(BaseForm):
    new_password = PasswordField(
        "New password",
        [REQUIRED, ParseAs(NewPassword, f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")],
        description=f"At least {MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.",
        render_kw={"autocomplete": "new-password"},
    )
    repeated_password = PasswordField(
        "Repeat the password",
        [REQUIRED, EqualTo("new_password", "The two passwords don’t match.")],
        render_kw={"autocomplete": "new-password"},
    )


class PasswordChangeForm(NewPasswordForm):
    current_password = PasswordField(
        "Current password", [REQUIRED, _PARSE_PASSWORD], render_kw={"autocomplete": "current-password"}
    )
