"""The WebSocket at /live.

The client sends one message, {"accessToken": string | null}. The server then sends
{"topics": [...]}, which names what to fetch again; an empty list is a heartbeat.
"""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from vieiro.accounts.sessions import authenticate_token
from vieiro.dependencies import ServicesDependency, SettingsDependency
from vieiro.errors import UnauthorizedError
from vieiro.live.hub import Subscriber
from vieiro.schemas import ApiModel
from vieiro.services import Services
from vieiro.settings import Settings

HANDSHAKE_TIMEOUT_S = 20
HEARTBEAT_INTERVAL_S = 25

router = APIRouter()


class Handshake(ApiModel):
    access_token: str | None = None


def find_user_id(settings: Settings, services: Services, access_token: str) -> str:
    with services.database.begin_transaction() as session:
        return authenticate_token(session, settings, access_token, services.clock.now()).user.id


async def receive_handshake(
    websocket: WebSocket, settings: Settings, services: Services
) -> str | None:
    """Returns the user's id, or None for an anonymous client."""
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_S):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        access_token = Handshake.model_validate_json(message.get("text") or "").access_token
        if access_token is None:
            return None
        async with websocket.app.state.transaction_semaphore:
            return await run_in_threadpool(find_user_id, settings, services, access_token)
    except (TimeoutError, ValidationError, UnauthorizedError):
        # The cause is dropped, because a validation error quotes the message and its token.
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, "The first message needs a valid or null accessToken"
        ) from None
    except OperationalError as error:
        raise WebSocketException(
            status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable"
        ) from error


async def send_hints(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            topics = await subscriber.wait_for_topics(HEARTBEAT_INTERVAL_S)
            await websocket.send_json({"topics": topics})


@router.websocket("/live")
async def stream_hints(
    websocket: WebSocket, settings: SettingsDependency, services: ServicesDependency
) -> None:
    await websocket.accept()
    try:
        user_id = await receive_handshake(websocket, settings, services)
    except WebSocketDisconnect:
        return
    with websocket.app.state.change_hub.subscribe(user_id) as subscriber:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_hints, websocket, subscriber)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()
