from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import JSONResponse

from kirkit.core.errors import ERROR_RESPONSE, NotFoundError
from kirkit.features.business.service import TRACKING_PATH
from kirkit.features.common.dependencies import ReadSession
from kirkit.features.tracking import page, service
from kirkit.features.tracking.schemas import Tracking

router = APIRouter(tags=["tracking"])


@router.get(
    TRACKING_PATH + "{tracking_token}",
    response_model=Tracking,
    responses={200: {"content": {"text/html": {}}}, 404: {"content": {"text/html": {}, **ERROR_RESPONSE["content"]}}},
)
async def track_order(
    session: ReadSession,
    tracking_token: str,
    accept: Annotated[str, Header(include_in_schema=False)] = "",
    accept_language: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    order = await service.find_tracked_order(session, tracking_token)
    if "application/json" not in accept:
        return page.render_order_page(order) if order else page.render_unknown_page(accept_language)
    if order is None:
        raise NotFoundError("Order", "with this tracking token")
    return JSONResponse(order.tracking.model_dump(mode="json", by_alias=True), headers=page.PRIVACY_HEADERS)
