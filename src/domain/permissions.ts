import type { Role } from './records';

const ROLES_BY_PERMISSION = {
  seeAllOrders: ['admin', 'callcenter', 'plant', 'accounting'],
  editCustomers: ['admin', 'callcenter', 'field'],
  editOrders: ['admin', 'callcenter', 'field'],
  editItems: ['admin', 'callcenter', 'field', 'plant'],
  advanceStage: ['admin', 'callcenter', 'field', 'plant'],
  addMedia: ['admin', 'callcenter', 'field', 'plant'],
  cancelOrder: ['admin', 'callcenter'],
  assignDriver: ['admin', 'callcenter'],
  planRoutes: ['admin', 'callcenter'],
  removeItem: ['admin', 'callcenter'],
  deleteMedia: ['admin', 'callcenter'],
  setPrice: ['admin', 'callcenter'],
  recordPayment: ['admin', 'callcenter', 'field', 'accounting'],
  giveDiscount: ['admin', 'callcenter', 'field', 'accounting'],
  giveUnlimitedDiscount: ['admin', 'accounting'],
  sendSms: ['admin', 'callcenter', 'accounting'],
  recordExpense: ['admin', 'callcenter', 'field', 'accounting'],
  manageAccounts: ['admin', 'accounting'],
  print: ['admin', 'callcenter', 'field', 'plant', 'accounting'],
  moveStageBack: ['admin'],
  manageBusiness: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION) as Permission[];

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}
