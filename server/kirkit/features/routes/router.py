from fastapi import APIRouter

from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.dependencies import CurrentActor
from kirkit.features.routes.optimiser import optimise_stops
from kirkit.features.routes.schemas import OptimiseRequest, OptimiseResponse

router = APIRouter(prefix="/routes", tags=["routes"])


@router.post("/optimise")
async def optimise_route(actor: CurrentActor, request: OptimiseRequest) -> OptimiseResponse:
    """Return the shortest order of the stops by straight-line distance. Nothing is stored."""
    require_permission(actor, Permission.EDIT_ORDERS)
    return await optimise_stops(request)
