import { hasPermission, PERMISSIONS } from '../../src/domain/permissions';
import { getStageMovePermission } from '../../src/domain/stages';
import permissionsByRole from '../cases/permissions.json';
import stageMoves from '../cases/stage_moves.json';

test.each(Object.entries(permissionsByRole))('the role %s has exactly its permissions', (role, expected) => {
  const permissions = PERMISSIONS.filter((permission) => hasPermission(role, permission));

  expect(new Set(permissions)).toEqual(new Set(expected));
});

test.each(stageMoves)('the move from $from to $to requires $permission', ({ from, to, permission }) => {
  expect(getStageMovePermission(from, to)).toBe(permission);
});
