"""The exception hierarchy and the one error schema of the API."""

from collections.abc import Mapping

from vieiro.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    detail: str
    fields: list[FieldError] | None = None


class VieiroError(Exception):
    """An expected failure. The API sends it as an ErrorResponse and the CLI prints its detail."""

    status_code = 500
    code = "internal_error"

    def __init__(
        self, detail: str, *, code: str | None = None, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code
        self.headers = dict(headers or {})


class UnauthorizedError(VieiroError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail, code=code, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(VieiroError):
    status_code = 403
    code = "forbidden"


class NotFoundError(VieiroError):
    status_code = 404
    code = "not_found"


class ConflictError(VieiroError):
    status_code = 409
    code = "conflict"


class GoneError(VieiroError):
    status_code = 410
    code = "gone"


class ContentTooLargeError(VieiroError):
    status_code = 413
    code = "content_too_large"


class InvalidInputError(VieiroError):
    status_code = 422
    code = "invalid_input"


class RateLimitError(VieiroError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after_s: int) -> None:
        super().__init__(detail, headers={"Retry-After": str(retry_after_s)})


class ServiceUnavailableError(VieiroError):
    status_code = 503
    code = "service_unavailable"


class StorageFullError(VieiroError):
    status_code = 507
    code = "storage_full"
