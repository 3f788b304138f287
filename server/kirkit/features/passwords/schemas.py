from kirkit.core.schemas import Name, Schema
from kirkit.features.auth.schemas import Email, NewPassword, Password


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(PasswordResetRequest):
    code: Name
    password: NewPassword


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword
