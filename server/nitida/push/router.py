"""WebSocket `/events`. The client sends `{token}`; the first heartbeat means "subscribed"."""

import asyncio
import json
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from nitida.auth.sessions import require_active_session
from nitida.auth.tokens import Identity, UnauthorizedError, decode_token
from nitida.database import UNAVAILABLE_ERRORS
from nitida.dependencies import AppResources
from nitida.push.hub import CloseCode, Subscription
from nitida.resources import Resources
from nitida.schemas import ApiModel
from nitida.settings import Settings

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_MESSAGE = json.dumps({"type": "heartbeat"})


class SubscribeMessage(ApiModel):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, resources)
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except (TimeoutError, *UNAVAILABLE_ERRORS):
            # Not 4401: a slow network or a database outage must not sign the worker out.
            close_code = CloseCode.TRY_AGAIN_LATER
        await websocket.close(close_code)


async def serve_socket(websocket: WebSocket, resources: Resources) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        identity = await receive_identity(websocket, resources.settings)
        await resources.event_hub.is_listening.wait()

    # Subscribing before the check leaves no moment in which a revocation goes unnoticed.
    with resources.event_hub.subscribe(identity) as subscription:
        await require_active_session(resources.database, identity)
        await websocket.send_text(HEARTBEAT_MESSAGE)
        sender = asyncio.create_task(send_messages(websocket, subscription, resources.settings))
        receiver = asyncio.create_task(discard_messages(websocket))
        try:
            await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
            if receiver.done():
                raise WebSocketDisconnect
            return sender.result()
        finally:
            sender.cancel()
            receiver.cancel()


async def receive_identity(websocket: WebSocket, settings: Settings) -> Identity:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        message = SubscribeMessage.model_validate_json(frame.get("text") or "")
    except ValidationError:
        raise UnauthorizedError("the first message has no token") from None
    return decode_token(message.token, settings)


async def discard_messages(websocket: WebSocket) -> None:
    """Return when the client disconnects."""
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_messages(
    websocket: WebSocket, subscription: Subscription, settings: Settings
) -> CloseCode:
    """Send queued messages and heartbeats until the subscription is closed."""
    while True:
        with anyio.move_on_after(settings.heartbeat_seconds):
            while True:
                item = await subscription.queue.get()
                if isinstance(item, CloseCode):
                    return item
                with anyio.CancelScope(shield=True):
                    await websocket.send_text(item)
        await websocket.send_text(HEARTBEAT_MESSAGE)
