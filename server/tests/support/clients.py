from uuid import UUID, uuid4

import httpx
from sqlalchemy import update

from kirkit.domain.permissions import Actor, Role
from kirkit.features.auth.passwords import hash_password
from kirkit.features.common.writes import open_write
from kirkit.models.business import Business
from kirkit.models.user import User

PASSWORD = "correct horse battery"


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in as one user."""

    def __init__(self, app):
        super().__init__(transport=httpx.ASGITransport(app), base_url="https://kirkit.test")
        self.app = app
        self.runtime = app.state.runtime

    async def authenticate(self, path, body):
        response = await self.post(path, json=body)
        assert response.status_code == 200, response.text
        self.tokens = response.json()
        user = self.tokens["user"]
        self.user_id, self.business_id, self.email = user["id"], user["businessId"], user["email"]
        self.actor = Actor(UUID(self.user_id), UUID(self.business_id), Role(user["role"]))
        self.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        return self

    async def sign_in(self):
        return await self.authenticate("/auth/login", {"email": self.email, "password": PASSWORD})

    async def get_json(self, path, **params):
        response = await self.get(path, params={name: value for name, value in params.items() if value is not None})
        assert response.status_code == 200, response.text
        return response.json()


def build_email():
    return f"{uuid4().hex}@example.com"


def build_registration(**fields):
    defaults = {"businessName": "Moda Halı Yıkama", "displayName": "Kemal Arslan", "password": PASSWORD}
    return defaults | {"email": build_email()} | fields


async def register_business(app, **fields):
    return await UserClient(app).authenticate("/auth/register", build_registration(**fields))


async def add_staff_client(admin_client, role, display_name="Hasan Aydın"):
    email = build_email()
    password_hash = await hash_password(admin_client.runtime.settings, PASSWORD)
    async with open_write(admin_client.runtime, admin_client.actor) as context:
        context.session.add(
            User(
                business_id=context.business.id,
                version=context.version,
                email=email,
                password_hash=password_hash,
                display_name=display_name,
                role=Role(role),
            )
        )
    return await UserClient(admin_client.app).authenticate("/auth/login", {"email": email, "password": PASSWORD})


async def set_user_active(admin_client, user_client, is_active):
    response = await admin_client.patch(f"/users/{user_client.user_id}", json={"active": is_active})
    assert response.is_success, response.text


async def update_row(client, model, record_id, **values):
    """Set columns directly, for a state that no endpoint produces on demand."""
    async with open_write(client.runtime, client.actor) as context:
        await context.session.execute(update(model).where(model.id == record_id).values(**values))


async def update_business_row(client, **values):
    await update_row(client, Business, client.actor.business_id, **values)
