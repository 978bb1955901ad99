"""Converts every failure of a request to an ErrorResponse."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm.exc import StaleDataError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vieiro.errors import (
    ConflictError,
    ContentTooLargeError,
    ErrorResponse,
    FieldError,
    InvalidInputError,
    ServiceUnavailableError,
    VieiroError,
)

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def render_error(error: VieiroError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return build_error_response(error.status_code, body, error.headers)


def render_body_limit_error(scope: Scope) -> JSONResponse:
    return render_error(ContentTooLargeError(f"The request body is too large for {scope['path']}"))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(VieiroError)
    async def handle_expected_error(request: Request, error: VieiroError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected values are left out, because they may be passwords.
        fields = [
            FieldError(
                field=".".join(map(str, item["loc"][1:] or item["loc"])), message=item["msg"]
            )
            for item in error.errors()
        ]
        detail = "; ".join(f"{item.field}: {item.message}" for item in fields)
        body = ErrorResponse(code=InvalidInputError.code, detail=detail, fields=fields)
        return build_error_response(InvalidInputError.status_code, body)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == ContentTooLargeError.status_code:
            return render_body_limit_error(request.scope)
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(StaleDataError)
    async def handle_concurrent_update(request: Request, error: StaleDataError) -> JSONResponse:
        return render_error(ConflictError("The row was changed by a concurrent request"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(RedisError)
    async def handle_storage_outage(request: Request, error: Exception) -> JSONResponse:
        # One line, because an outage fails every request.
        logger.error("%s %s failed: %r", request.method, request.url.path, error)
        return render_error(ServiceUnavailableError("The database or the cache is unavailable"))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return render_error(VieiroError("Internal server error"))


def is_plain_text(response_start: Message) -> bool:
    return Headers(raw=response_start["headers"]).get("Content-Type", "").startswith("text/plain")


class ContentTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body size limit with an ErrorResponse."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == ContentTooLargeError.status_code and is_plain_text(message):
                is_replaced = True
                await render_body_limit_error(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
