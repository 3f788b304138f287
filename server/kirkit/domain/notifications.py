from enum import StrEnum

from kirkit.domain.languages import Language

# One text per language, because each device chooses its own.
LocalizedText = dict[Language, str]


class NotificationKind(StrEnum):
    ORDER_CREATED = "orderCreated"
    DRIVER_ASSIGNED = "driverAssigned"
    STAGE_CHANGED = "stageChanged"
