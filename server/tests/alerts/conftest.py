import json
from dataclasses import dataclass, field
from uuid import uuid4

import pytest
from httpx import AsyncClient

from dev.stand_ins import FixedClock
from fanfare.alerts.claims import claim_due_alerts, store_acknowledgements
from fanfare.alerts.devices import find_device_id
from fanfare.alerts.schemas import StreamCredentials
from fanfare.core.database import SessionFactory


@dataclass
class DeviceDriver:
    """Registers a device over HTTP, and claims its alerts as a dispatcher does."""

    client: AsyncClient
    session_factory: SessionFactory
    clock: FixedClock
    install_id: str = field(default_factory=lambda: str(uuid4()))
    token: str = field(default_factory=lambda: str(uuid4()))

    @property
    def credentials(self):
        return {"installId": self.install_id, "token": self.token}

    async def call_api(self, method, path, body=None):
        return await self.client.request(
            method, path, json=body, headers={"X-Install-Id": self.install_id}
        )

    async def put_settings(self, **settings):
        return await self.call_api(
            "PUT", "/device", {"token": self.token, "platform": "ios"} | settings
        )

    async def get_id(self):
        async with self.session_factory() as session:
            return await find_device_id(session, StreamCredentials(**self.credentials))

    async def receive_alerts(self, *, should_acknowledge=True):
        async with self.session_factory.begin() as session:
            alerts = await claim_due_alerts(session, [await self.get_id()], self.clock.now())
            await store_acknowledgements(session, alerts if should_acknowledge else [])
        return [json.loads(alert.message) for alert in alerts]

    async def receive_types(self):
        return [alert["type"] for alert in await self.receive_alerts()]


@pytest.fixture
async def register_device(client, session_factory, clock, import_matches):
    await import_matches()

    async def register_device(device_client=client, **settings):
        device = DeviceDriver(device_client, session_factory, clock)
        (await device.put_settings(**settings)).raise_for_status()
        return device

    return register_device


@pytest.fixture
async def device(register_device):
    return await register_device(alertScope="all")
