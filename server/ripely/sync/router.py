from contextlib import suppress

from anyio import create_task_group, to_thread
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from ripely.accounts.dependencies import CurrentUser
from ripely.accounts.sessions import authenticate_user_id, decode_token
from ripely.core.dependencies import AppResources, DatabaseSession, open_request_transaction
from ripely.core.errors import ApiError
from ripely.sync import state
from ripely.sync.live import SESSION_REVOKED_CLOSE_CODE, LiveHub, Subscriber
from ripely.sync.schemas import SyncState

router = APIRouter(tags=["sync"])


@router.get("/sync")
def get_sync_state(user: CurrentUser, session: DatabaseSession) -> SyncState:
    return state.get_sync_state(session, user)


@router.websocket("/live")
async def stream_events(socket: WebSocket, resources: AppResources) -> None:
    hub: LiveHub = socket.app.state.live_hub
    _, token = get_authorization_scheme_param(socket.headers.get("Authorization"))
    try:
        claims = decode_token(resources.settings, token)
        # Subscribing comes first, so that no revocation falls between the check and the stream.
        with hub.subscribe(claims) as subscriber:
            async with open_request_transaction(socket) as session:
                await to_thread.run_sync(authenticate_user_id, session, claims)
            hub.close_surplus_sockets(claims.user_id)
            await socket.accept()
            await forward_until_disconnect(subscriber, socket)
    except ApiError:
        # A client can read a close code only after the handshake.
        await socket.accept()
        await socket.close(SESSION_REVOKED_CLOSE_CODE)


async def forward_until_disconnect(subscriber: Subscriber, socket: WebSocket) -> None:
    async def forward_events() -> None:
        with suppress(WebSocketDisconnect):
            await subscriber.forward_events(socket)

    async with create_task_group() as task_group:
        task_group.start_soon(forward_events)
        while (await socket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()
