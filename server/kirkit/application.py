import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import RedirectResponse
from pydantic import TypeAdapter

from kirkit.adapters.registry import Adapters
from kirkit.core.body_limit import BodyLimitMiddleware
from kirkit.core.error_handlers import add_error_handlers
from kirkit.core.errors import ERROR_RESPONSE
from kirkit.core.logs import RequestLogMiddleware
from kirkit.core.response_headers import WEB_APP_PATH, ResponseHeadersMiddleware, allow_origins
from kirkit.core.settings import Settings
from kirkit.domain.permissions import Permission
from kirkit.features.auth.router import router as auth_router
from kirkit.features.billing.router import router as billing_router
from kirkit.features.business.router import router as business_router
from kirkit.features.common.runtime import Runtime, build_runtime
from kirkit.features.customers.router import router as customers_router
from kirkit.features.deletion.router import router as deletion_router
from kirkit.features.erasure.router import router as erasure_router
from kirkit.features.exports.router import router as exports_router
from kirkit.features.health.router import router as health_router
from kirkit.features.imports.router import router as imports_router
from kirkit.features.ledger.router import router as ledger_router
from kirkit.features.media.router import router as media_router
from kirkit.features.merging.router import router as merging_router
from kirkit.features.messaging.router import router as messaging_router
from kirkit.features.orders.router import router as orders_router
from kirkit.features.passwords.router import router as passwords_router
from kirkit.features.payments.router import router as payments_router
from kirkit.features.price_list.router import router as price_list_router
from kirkit.features.printing.router import router as printing_router
from kirkit.features.reports.router import router as reports_router
from kirkit.features.routes.router import router as routes_router
from kirkit.features.staff.router import router as staff_router
from kirkit.features.sync.registry import build_payloads_schema
from kirkit.features.sync.router import router as sync_router
from kirkit.features.tracking.router import router as tracking_router

ROUTERS = [
    auth_router,
    billing_router,
    business_router,
    customers_router,
    deletion_router,
    erasure_router,
    exports_router,
    health_router,
    imports_router,
    ledger_router,
    media_router,
    merging_router,
    messaging_router,
    orders_router,
    passwords_router,
    payments_router,
    price_list_router,
    printing_router,
    reports_router,
    routes_router,
    staff_router,
    sync_router,
    tracking_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    listener_task = asyncio.create_task(runtime.change_listener.listen_forever())
    try:
        yield
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await runtime.database.close()


def build_api() -> FastAPI:
    app = FastAPI(
        title="Kirkit",
        version="1.1.0",
        lifespan=run_lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE},
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Return the OpenAPI document, with the schemas that the app needs and no endpoint references."""
    document = build_api().openapi()
    schemas = document["components"]["schemas"]
    payloads = build_payloads_schema().model_json_schema(ref_template="#/components/schemas/{model}")
    schemas = payloads.pop("$defs") | schemas
    schemas["MutationPayloads"] = payloads
    schemas["Permission"] = TypeAdapter(Permission).json_schema()
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def serve_web_app(app: FastAPI, web_directory: Path) -> None:
    app.frontend(WEB_APP_PATH, directory=web_directory, fallback="index.html")

    @app.get("/", include_in_schema=False)
    async def redirect_to_web_app() -> RedirectResponse:
        return RedirectResponse(f"{WEB_APP_PATH}/")


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.runtime = build_runtime(settings, adapters)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    if settings.cors_origins:
        allow_origins(app, settings.cors_origins)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.web_directory is not None:
        serve_web_app(app, settings.web_directory)
    return app
