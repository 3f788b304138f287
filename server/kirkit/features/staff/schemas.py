from datetime import datetime
from uuid import UUID

from kirkit.core.schemas import OMITTED, Name, Schema, UpdateSchema
from kirkit.domain.permissions import Role
from kirkit.features.auth.schemas import Email, NewPassword


class UserUpdate(UpdateSchema):
    role: Role = OMITTED
    active: bool = OMITTED


class ProfileUpdate(UpdateSchema):
    display_name: Name


class InvitationCreate(Schema):
    id: UUID
    email: Email
    role: Role


class Invitation(Schema):
    id: UUID
    email: str
    role: Role
    code: str
    # Null when this server does not serve the web app.
    url: str | None
    # False when the server has no SMTP settings, so the code must be shared by other means.
    is_emailed: bool
    expires_at: datetime


class InvitationPage(Schema):
    items: list[Invitation]
    next_cursor: str | None


class InvitationCode(Schema):
    code: Name


class InvitationPreview(Schema):
    business_name: str
    email: str
    role: Role


class InvitationAcceptance(InvitationCode):
    display_name: Name
    password: NewPassword
