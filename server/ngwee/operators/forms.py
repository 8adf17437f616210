"""Sign-in and password forms."""

from werkzeug.security import check_password_hash
from wtforms import EmailField, PasswordField, ValidationError
from wtforms.validators import EqualTo, Length

from ngwee.console.access import get_current_operator
from ngwee.console.forms import REQUIRED, ConsoleForm, validate_storable
from ngwee.operators.accounts import (
    MIN_PASSWORD_LENGTH,
    AccountError,
    check_new_password,
    normalize_email,
)


class EmailForm(ConsoleForm):
    email = EmailField(
        "Email",
        [REQUIRED, Length(max=254), validate_storable],
        filters=[normalize_email],
        render_kw={"autocomplete": "username", "autocapitalize": "none"},
    )


class SignInForm(EmailForm):
    password = PasswordField("Password", [REQUIRED], render_kw={"autocomplete": "current-password"})


class NewPasswordForm(ConsoleForm):
    new_password = PasswordField(
        "New password",
        [REQUIRED],
        description=f"At least {MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.",
        render_kw={"autocomplete": "new-password"},
    )
    repeated_password = PasswordField(
        "New password again",
        [REQUIRED, EqualTo("new_password", "The two passwords are different.")],
        render_kw={"autocomplete": "new-password"},
    )

    def validate_new_password(self, field: PasswordField) -> None:
        try:
            check_new_password(field.data or "")
        except AccountError as error:
            raise ValidationError(str(error)) from error


class ChangePasswordForm(NewPasswordForm):
    current_password = PasswordField(
        "Current password", [REQUIRED], render_kw={"autocomplete": "current-password"}
    )

    def validate_current_password(self, field: PasswordField) -> None:
        if not check_password_hash(get_current_operator().password_hash, field.data or ""):
            raise ValidationError("That is not your current password.")
