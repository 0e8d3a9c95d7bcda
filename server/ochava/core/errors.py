"""Errors that become an HTTP response. The app translates `code`, so always pass it by keyword."""

from pydantic_core import PydanticCustomError


class ApiError(Exception):
    status_code = 500

    def __init__(self, *, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class FieldError(UnprocessableError):
    """A rule that one request field breaks. `field` is its camelCase name."""

    def __init__(self, field: str, *, code: str, message: str) -> None:
        super().__init__(code=code, message=message)
        self.field = field


class RateLimitError(ApiError):
    status_code = 429


def build_not_found_error(resource_name: str) -> NotFoundError:
    return NotFoundError(code="not_found", message=f"{resource_name} does not exist.")


def build_duplicate_id_error() -> ConflictError:
    """The app's write queue counts this error as an applied write."""
    return ConflictError(code="duplicate_id", message="The id is already in use.")


def build_validator_error(*, code: str, message: str) -> PydanticCustomError:
    """Return the error that a Pydantic validator raises to report its own field code."""
    return PydanticCustomError("domain_rule", message, {"code": code})
