from kirkit.core.templates import render_template
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Role
from kirkit.features.common.writes import WriteContext
from kirkit.features.messaging.emails import queue_email
from kirkit.features.staff.schemas import Invitation

SUBJECTS = {Language.EN: "Join {business_name} on Kirkit", Language.TR: "{business_name} sizi Kirkit'e davet ediyor"}
ROLE_NAMES = {
    Role.ADMIN: {Language.EN: "Administrator", Language.TR: "Yönetici"},
    Role.CALLCENTER: {Language.EN: "Call centre", Language.TR: "Çağrı merkezi"},
    Role.FIELD: {Language.EN: "Field staff", Language.TR: "Saha personeli"},
    Role.PLANT: {Language.EN: "Plant staff", Language.TR: "Tesis personeli"},
    Role.ACCOUNTING: {Language.EN: "Accounting", Language.TR: "Muhasebe"},
}


def queue_invitation_email(context: WriteContext, invitation: Invitation, lifetime_days: int) -> None:
    business = context.business
    body = render_template(
        f"emails/invitation.{business.language}.txt",
        business_name=business.name,
        role_name=ROLE_NAMES[invitation.role][business.language],
        invitation=invitation,
        lifetime_days=lifetime_days,
    )
    subject = SUBJECTS[business.language].format(business_name=business.name)
    queue_email(context.runtime, context.session, business.id, to=invitation.email, subject=subject, body=body)
