"""The stand-in API's switch for slow, offline or refusing responses."""

import asyncio
from typing import Literal

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.types import ASGIApp, Receive, Scope, Send

from vieiro.errors import ServiceUnavailableError
from vieiro.schemas import ApiModel

MODE_PATH = "/stand-in/mode"


class ApiMode(ApiModel):
    mode: Literal["normal", "slow", "offline", "refusing"] = "normal"
    delay_s: float = Field(default=4, ge=0, le=120, description="Applies in the slow mode.")


async def drop_connection(send: Send) -> None:
    """Promises a body and sends none, so the server closes the socket mid-response."""
    await send(
        {"type": "http.response.start", "status": 200, "headers": [(b"content-length", b"1")]}
    )


class ApiModeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_exempt = scope["type"] == "lifespan" or scope["path"] == MODE_PATH
        api_mode: ApiMode = ApiMode() if is_exempt else scope["app"].state.api_mode
        if api_mode.mode == "slow":
            await asyncio.sleep(api_mode.delay_s)
        if api_mode.mode in ("normal", "slow"):
            await self._app(scope, receive, send)
        elif scope["type"] == "websocket":
            await send({"type": "websocket.close"})
        elif api_mode.mode == "offline":
            await drop_connection(send)
        else:
            body = {
                "code": ServiceUnavailableError.code,
                "detail": "The stand-in API has mode=refusing",
            }
            await JSONResponse(body, ServiceUnavailableError.status_code)(scope, receive, send)


def add_api_mode_switch(app: FastAPI) -> None:
    app.state.api_mode = ApiMode()
    # Innermost, so that refusals carry the CORS headers.
    app.user_middleware.append(Middleware(ApiModeMiddleware))

    @app.get(MODE_PATH, tags=["stand-in"])
    async def get_api_mode() -> ApiMode:
        api_mode: ApiMode = app.state.api_mode
        return api_mode

    @app.put(MODE_PATH, tags=["stand-in"])
    async def set_api_mode(api_mode: ApiMode) -> ApiMode:
        app.state.api_mode = api_mode
        return api_mode
