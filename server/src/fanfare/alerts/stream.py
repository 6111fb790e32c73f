"""The protocol of one device's alert socket."""

import asyncio
from typing import Protocol
from uuid import UUID

from fanfare.alerts.claims import ClaimedAlert
from fanfare.alerts.devices import find_device_id
from fanfare.alerts.dispatcher import AlertDispatcher
from fanfare.alerts.schemas import Acknowledgement, StreamCredentials
from fanfare.core.database import SessionFactory
from fanfare.core.errors import ErrorCode, NotFoundError

CREDENTIALS_TIMEOUT_SECONDS = 10.0
SEND_TIMEOUT_SECONDS = 5.0


class TextSocket(Protocol):
    async def receive_text(self) -> str: ...

    async def send_text(self, text: str, /) -> None: ...


async def authenticate_device(socket: TextSocket, session_factory: SessionFactory) -> UUID:
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        credentials = StreamCredentials.model_validate_json(await socket.receive_text())
    async with session_factory() as session:
        device_id = await find_device_id(session, credentials)
    if device_id is None:
        raise NotFoundError(ErrorCode.DEVICE_NOT_FOUND, "No device has this installId and token")
    return device_id


async def stream_alerts(
    socket: TextSocket,
    dispatcher: AlertDispatcher,
    device_id: UUID,
    send_timeout_seconds: float = SEND_TIMEOUT_SECONDS,
) -> None:
    """Send alerts and receive their acknowledgements until either direction raises."""
    unacknowledged_alerts: dict[str, ClaimedAlert] = {}

    async def receive_acknowledgements() -> None:
        while True:
            acknowledgement = Acknowledgement.model_validate_json(await socket.receive_text())
            if alert := unacknowledged_alerts.pop(acknowledgement.acknowledged_key, None):
                dispatcher.acknowledge_alert(alert)

    with dispatcher.subscribe_device(device_id) as queue:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(receive_acknowledgements())
            while True:
                alert = await queue.get()
                unacknowledged_alerts[alert.key] = alert
                async with asyncio.timeout(send_timeout_seconds):
                    await socket.send_text(alert.message)
