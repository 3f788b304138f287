from enum import StrEnum

BYTES_PER_MB = 1024 * 1024


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaPhase(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class MediaPolicy(StrEnum):
    AUTO_DELETE_OLDEST = "autoDeleteOldest"
    BLOCK = "block"
