from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.media import BYTES_PER_MB
from kirkit.features.media.limits import MAX_VIDEO_SECONDS


def format_megabytes(size_bytes: int) -> str:
    return f"{round(size_bytes / BYTES_PER_MB, 2):g} MB"


class MediaUnsupportedError(ApplicationError):
    def __init__(self, description: str) -> None:
        message = f"Unsupported file type: {description} is not a JPEG, PNG or WebP photo or an MP4, MOV or WebM video"
        super().__init__(ErrorCode.MEDIA_UNSUPPORTED, message, 415)


class MediaDamagedError(ApplicationError):
    def __init__(self, reason: str) -> None:
        super().__init__(ErrorCode.MEDIA_DAMAGED, f"The file is truncated or corrupt: {reason}", 422)


class MediaTooLargeError(ApplicationError):
    def __init__(self, size_bytes: int, limit_bytes: int) -> None:
        message = (
            f"The file size of {format_megabytes(size_bytes)} exceeds the limit of {format_megabytes(limit_bytes)}"
        )
        super().__init__(ErrorCode.MEDIA_TOO_LARGE, message, 413)


class MediaDimensionsTooLargeError(ApplicationError):
    def __init__(self, size: tuple[int, int] | None, limit_text: str) -> None:
        dimensions = f"The dimensions {size[0]} x {size[1]}" if size else "The dimensions"
        super().__init__(ErrorCode.MEDIA_DIMENSIONS_TOO_LARGE, f"{dimensions} exceed the limit of {limit_text}", 422)


class VideoTooLongError(ApplicationError):
    def __init__(self, duration_seconds: float) -> None:
        message = f"The video duration of at least {duration_seconds:.0f} s exceeds the limit of {MAX_VIDEO_SECONDS} s"
        super().__init__(ErrorCode.VIDEO_TOO_LONG, message, 422)


class StorageFullError(ApplicationError):
    def __init__(self, size_bytes: int, used_bytes: int, quota_bytes: int) -> None:
        message = (
            f"Storage is full: a file of {format_megabytes(size_bytes)} does not fit, with "
            f"{format_megabytes(used_bytes)} of the quota of {format_megabytes(quota_bytes)} used"
        )
        super().__init__(ErrorCode.STORAGE_FULL, message)
