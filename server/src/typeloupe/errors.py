"""Domain exceptions. Their messages reach the client; `api.error_handlers` maps them to HTTP."""


class UnsupportedImageFormatError(Exception):
    """The upload is not a still PNG image."""


class InvalidImageError(Exception):
    """The upload is a PNG file that cannot be decoded."""


class ImageTooLargeError(Exception):
    """A side of the upload exceeds the limit."""


class InvalidCornersError(Exception):
    """The corners do not describe a quadrilateral that can be warped."""


class UploadNotFoundError(Exception):
    """The upload is unknown, deleted, expired or owned by another device."""

    def __str__(self) -> str:
        return "This device has no upload with that remoteImageKey"


class FontNotFoundError(Exception):
    """The font id is unknown, or its font was removed from the catalog."""

    def __str__(self) -> str:
        return "The catalog has no font with that fontId"


class NonLatinTextError(Exception):
    """Typed text contains a character of another script."""


class TextNotFittedError(Exception):
    """The text of an overlay cannot be aligned with the crop."""


class TaskQueueFullError(Exception):
    """More tasks are waiting than the workers can finish in time."""


class TaskUnavailableError(Exception):
    """A task did not finish because the broker, a worker or the database failed."""


class TaskFailedError(Exception):
    """A task raised an unexpected exception."""
