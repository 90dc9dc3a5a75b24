import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from pydantic import ValidationError

from fieldteller.auth.tokens import TokenKind, decode_session_id
from fieldteller.context import Context
from fieldteller.errors import ApiError
from fieldteller.live.hub import LiveHub, Subscription
from fieldteller.live.schemas import LiveCredentials, LiveUpdate
from fieldteller.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# React Native does not expose ping frames, so the app detects a dead connection by missing messages.
HEARTBEAT_INTERVAL_SECONDS = 30.0

router = APIRouter()


class CloseCode(IntEnum):
    """4000 plus the equivalent HTTP status."""

    INVALID_MESSAGE = 4400
    SESSION_ENDED = 4401
    AUTHENTICATION_TIMEOUT = 4408


@router.websocket("/live")
async def stream_updates(websocket: WebSocket, context: Context) -> None:
    """Receive `LiveCredentials`, then send `LiveUpdate` messages until either side closes."""
    hub: LiveHub = websocket.app.state.live_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        session_id = await _receive_session_id(websocket, context.settings)
        with hub.subscribe(session_id) as subscription:
            sender = asyncio.create_task(_send_updates(websocket, subscription))
            try:
                await _wait_for_disconnect(websocket)
            finally:
                sender.cancel()


async def _receive_session_id(websocket: WebSocket, settings: Settings) -> str:
    """Verify the token. The hub checks the session's row before it confirms the subscription."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        credentials = LiveCredentials.model_validate_json(message.get("text") or "")
        return decode_session_id(settings, TokenKind.ACCESS, credentials.access_token)
    except TimeoutError as error:
        raise WebSocketException(CloseCode.AUTHENTICATION_TIMEOUT) from error
    except ValidationError as error:
        raise WebSocketException(CloseCode.INVALID_MESSAGE) from error
    except ApiError as error:
        raise WebSocketException(CloseCode.SESSION_ENDED) from error


async def _send_updates(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            topics = await subscription.wait_for_topics(HEARTBEAT_INTERVAL_SECONDS)
            if subscription.has_session_ended:
                await websocket.close(CloseCode.SESSION_ENDED)
                return
            if subscription.is_confirmed:
                await websocket.send_text(LiveUpdate(topics=topics).model_dump_json())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
