from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import NotAuthenticatedError
from kirkit.domain.permissions import Actor
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.tokens import authenticate_token
from kirkit.features.common.writes import WriteContext, open_write, require_writable


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_actor(runtime: CurrentRuntime, credentials: BearerCredentials) -> Actor:
    if credentials is None:
        raise NotAuthenticatedError("The Authorization header must hold a Bearer token")
    return await authenticate_token(runtime, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def open_read_session(runtime: CurrentRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.database.open_snapshot() as session:
        yield session


async def open_request_write(runtime: CurrentRuntime, actor: CurrentActor) -> AsyncIterator[WriteContext]:
    async with open_write(runtime, actor) as context:
        require_writable(context)
        yield context


# With scope="function" these exit before the response is sent, so a failed commit is never reported as success.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
# Refuses a read-only business. An endpoint that must work after expiry calls `open_write` itself.
Write = Annotated[WriteContext, Depends(open_request_write, scope="function")]
