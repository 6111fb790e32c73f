from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from fanfare.alerts import devices, stream
from fanfare.alerts.schemas import AlertList, DeviceInput
from fanfare.api.authentication import OptionalCallerDep
from fanfare.api.dependencies import ServicesDep, SessionDep, SessionFactoryDep
from fanfare.api.error_responses import declare_errors
from fanfare.core.database import DATABASE_ERRORS
from fanfare.core.errors import NotFoundError

router = APIRouter(tags=["alerts"])

InstallId = Annotated[UUID, Header(alias="X-Install-Id")]


@router.put("/device", status_code=204, responses=declare_errors(401))
async def register_device(
    install_id: InstallId,
    body: DeviceInput,
    caller: OptionalCallerDep,
    session: SessionDep,
    services: ServicesDep,
) -> None:
    """Attaches the device to the bearer token's sign-in, or detaches it when there is none."""
    sign_in_id = caller.sign_in_id if caller else None
    await devices.register_device(session, install_id, sign_in_id, body, services.clock.now())


@router.delete("/device", status_code=204)
async def delete_device(install_id: InstallId, session: SessionDep) -> None:
    await devices.delete_device(session, install_id)


@router.get("/device/kickoff-alerts", responses=declare_errors(404))
async def list_kickoff_alerts(
    install_id: InstallId, session: SessionDep, services: ServicesDep
) -> AlertList:
    alerts = await devices.list_kickoff_alerts(session, install_id, services.clock.now())
    return AlertList(alerts=alerts)


@router.websocket("/alerts/stream")
async def stream_alerts(websocket: WebSocket, session_factory: SessionFactoryDep) -> None:
    await websocket.accept()
    try:
        device_id = await stream.authenticate_device(websocket, session_factory)
        await stream.stream_alerts(websocket, websocket.app.state.alert_dispatcher, device_id)
    except* (WebSocketDisconnect, TimeoutError):
        # The device has disconnected or stopped reading, so it cannot receive a close frame.
        pass
    except* (NotFoundError, ValidationError, KeyError):
        # Starlette raises the KeyError for a binary frame.
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* DATABASE_ERRORS:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
