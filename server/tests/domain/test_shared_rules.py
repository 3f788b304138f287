from uuid import uuid4

import pytest

from kirkit.domain.permissions import Actor, Permission, Role, has_permission
from kirkit.domain.stages import OrderStage, get_move_permission
from tests.support.cases import load_cases


@pytest.mark.parametrize("role", Role)
def test_role_has_the_permissions_of_the_shared_table(role):
    actor = Actor(uuid4(), uuid4(), role)

    permissions = {permission for permission in Permission if has_permission(actor, permission)}

    assert permissions == set(load_cases("permissions")[role])


@pytest.mark.parametrize("case", load_cases("stage_moves"), ids=str)
def test_stage_move_needs_the_permission_of_the_shared_case(case):
    assert get_move_permission(OrderStage(case["from"]), OrderStage(case["to"])) == case["permission"]
