from fastapi import APIRouter, WebSocket

from kirkit.core.schemas import Token
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession
from kirkit.features.sync import live, pull, push, unsent_payments
from kirkit.features.sync.registry import ChangePage
from kirkit.features.sync.schemas import SyncRequest, SyncResponse, UnsentPaymentsRequest

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("")
async def push_mutations(runtime: CurrentRuntime, actor: CurrentActor, body: SyncRequest) -> SyncResponse:
    return SyncResponse(results=await push.push_mutations(runtime, actor, body))


@router.post("/unsent-payments", status_code=204)
async def store_unsent_payments(runtime: CurrentRuntime, body: UnsentPaymentsRequest) -> None:
    await unsent_payments.store_unsent_payments(runtime, body)


@router.get("/changes")
async def pull_changes(
    runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession, cursor: Token | None = None
) -> ChangePage:
    return await pull.pull_changes(session, runtime.settings, actor, cursor)


@router.websocket("/live")
async def watch_changes(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await live.serve_live_connection(websocket, runtime)
