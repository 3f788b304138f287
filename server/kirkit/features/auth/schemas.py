from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints, computed_field

from kirkit.core.schemas import Name, Schema, Token
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Role

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72


def parse_email(text: str) -> str:
    # test_environment only admits the reserved .test domain; no DNS query is made.
    address = validate_email(text, check_deliverability=False, allow_smtputf8=False, test_environment=True)
    return address.normalized.lower()


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


Email = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(parse_email)]
Password = Annotated[Token, AfterValidator(check_password_size)]
NewPassword = Annotated[str, StringConstraints(min_length=MIN_PASSWORD_LENGTH), AfterValidator(check_password_size)]


class User(Schema):
    id: UUID
    business_id: UUID
    email: str
    display_name: str
    role: Role
    active: bool
    version: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def auth_uid(self) -> UUID:
        """Equals `id`, because this server also holds the sign-in accounts."""
        return self.id


class RegisterRequest(Schema):
    business_name: Name
    display_name: Name
    email: Email
    password: NewPassword
    language: Language = Language.EN
    # Chosen by the client, so that a retry signs in to the business that the first attempt created.
    business_id: UUID | None = None


class SignInRequest(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class AuthTokens(Schema):
    access_token: str
    refresh_token: str
    user: User
