from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.domain.permissions import Actor, Permission, has_permission
from kirkit.domain.routes import RouteState
from kirkit.features.common.collections import SyncedCollection
from kirkit.features.routes import schemas
from kirkit.models.route import Route

RECENT_PERIOD = timedelta(days=7)


def build_route_scope(actor: Actor) -> ColumnElement[bool]:
    in_business = Route.business_id == actor.business_id
    if has_permission(actor, Permission.PLAN_ROUTES):
        return in_business
    return in_business & (Route.driver_id == actor.user_id)


def build_route_working_set() -> list[ColumnElement[bool]]:
    return [(Route.state != RouteState.DONE) | (Route.date >= (get_now() - RECENT_PERIOD).date())]


async def load_routes(session: AsyncSession, route_ids: Sequence[UUID]) -> list[schemas.Route]:
    routes = await session.scalars(select(Route).where(Route.id.in_(route_ids)))
    return [schemas.Route.model_validate(route) for route in routes]


ROUTES = SyncedCollection("routes", Route, load_routes, build_route_scope, build_route_working_set)
