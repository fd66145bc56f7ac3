"""Errors that services raise. Each `message` is displayed to the member as it stands."""

import math
from datetime import timedelta


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors: dict[str, list[str]] = {}
        self.headers: dict[str, str] = {}


class InvalidInputError(ApiError):
    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(code, message)
        if field:
            self.field_errors[field] = [message]


class UnauthorizedError(ApiError):
    status_code = 401


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after: timedelta) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(max(1, math.ceil(retry_after.total_seconds())))


class UnavailableError(ApiError):
    status_code = 503
