"""Refusals that the API reports as {"code", "reason"}. `reason` is a sentence for the user."""

from collections.abc import Mapping


class AppError(Exception):
    status_code: int

    def __init__(self, code: str, reason: str) -> None:
        super().__init__(reason)
        self.code = code
        self.reason = reason


class InvalidCredentialError(AppError):
    """A sign-in attempt failed. Not 401, which the app treats as an expired session."""

    status_code = 400


class UnauthenticatedError(AppError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("session_expired", "Your session has ended. Please sign in again.")


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    """The object does not exist, or the caller may not see it."""

    status_code = 404


class ConflictError(AppError):
    status_code = 409


class TooLargeError(AppError):
    status_code = 413

    def __init__(self) -> None:
        reason = "This is too large to send. Files can be up to 20 MB, and text up to 1 MB."
        super().__init__("too_large", reason)


class InvalidFieldsError(AppError):
    """`fields` maps a dotted camelCase path, such as "samples.3.animalRef", to its message."""

    status_code = 422

    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__("invalid_input", next(iter(fields.values())))
        self.fields = fields


class RateLimitedError(AppError):
    status_code = 429


class UnavailableError(AppError):
    status_code = 503
