"""The API's one error shape, and the exceptions that produce it."""

from collections.abc import Sequence
from typing import ClassVar

from pydantic import ConfigDict

from bluebell.schemas import Schema


class FieldError(Schema):
    model_config = ConfigDict(json_schema_extra=None)

    path: str
    message: str
    # The lowest accepted value, when it depends on other fields.
    minimum: float | None = None


class ErrorResponse(Schema):
    model_config = ConfigDict(json_schema_extra=None)

    code: str
    message: str
    fields: list[FieldError] | None = None
    record_index: int | None = None


class ApiError(Exception):
    """A refusal. `code` is stable and the app maps it to its own wording; `message` is for developers."""

    status_code: ClassVar[int] = 400

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: Sequence[FieldError] = (),
        record_index: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.response = ErrorResponse(
            code=code, message=message, fields=list(fields) or None, record_index=record_index
        )


class UnauthorizedError(ApiError):
    """The session is not valid. The app signs out on this status, so nothing else may use it."""

    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def create_field_error(code: str, path: str, message: str, minimum: float | None = None) -> InvalidInputError:
    """Return a 422 that names the one invalid field, `path` in camelCase."""
    field = FieldError(path=path, message=message, minimum=minimum)
    return InvalidInputError(code, f"{path}: {message}", fields=[field])
