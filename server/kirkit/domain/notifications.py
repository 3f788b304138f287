from enum import StrEnum

from kirkit.domain.languages import Language
from kirkit.domain.stages import OrderStage

# One text per language, because each device chooses its own.
LocalizedText = dict[Language, str]


class NotificationKind(StrEnum):
    ORDER_CREATED = "orderCreated"
    DRIVER_ASSIGNED = "driverAssigned"
    STAGE_CHANGED = "stageChanged"


EVENT_TITLES = {
    NotificationKind.ORDER_CREATED: {Language.EN: "New order #{number}", Language.TR: "Yeni sipariş #{number}"},
    NotificationKind.DRIVER_ASSIGNED: {
        Language.EN: "Order #{number} is assigned to you",
        Language.TR: "Sipariş #{number} size atandı",
    },
}
STAGE_TITLES = {
    OrderStage.PICKUP: {
        Language.EN: "Order #{number} is back in pickup",
        Language.TR: "Sipariş #{number} yeniden alınacaklarda",
    },
    OrderStage.WASHING: {Language.EN: "Order #{number} is in washing", Language.TR: "Sipariş #{number} yıkamada"},
    OrderStage.DISTRIBUTION: {
        Language.EN: "Order #{number} is in distribution",
        Language.TR: "Sipariş #{number} dağıtımda",
    },
    OrderStage.DELIVERED: {
        Language.EN: "Order #{number} was delivered",
        Language.TR: "Sipariş #{number} teslim edildi",
    },
    OrderStage.CANCELLED: {Language.EN: "Order #{number} was cancelled", Language.TR: "Sipariş #{number} iptal edildi"},
}
BODIES = {Language.EN: "By {name}", Language.TR: "{name} tarafından"}


def build_notification_texts(
    kind: NotificationKind, order_number: int, stage: OrderStage, actor_name: str
) -> tuple[LocalizedText, LocalizedText]:
    """Return the title and the body."""
    titles = STAGE_TITLES[stage] if kind is NotificationKind.STAGE_CHANGED else EVENT_TITLES[kind]
    return (
        {language: title.format(number=order_number) for language, title in titles.items()},
        {language: body.format(name=actor_name) for language, body in BODIES.items()},
    )
