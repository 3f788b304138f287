import type { ComponentType } from 'react';

import type { Permission } from '../../../domain/permissions';
import { AssignDriverAction } from './AssignDriverAction';
import type { BulkActionProps } from './bulkAction';
import { DeliveryDateAction, PickupDateAction } from './DateActions';
import { MoveStageAction } from './MoveStageAction';

export interface BulkAction {
  name: string;
  permission: Permission;
  /** A footer button, with the sheet that it opens. */
  Action: ComponentType<BulkActionProps>;
}

/** What can be done to several orders at once, in the order of the footer's buttons. */
export const BULK_ACTIONS: BulkAction[] = [
  { name: 'setPickupDate', permission: 'editOrders', Action: PickupDateAction },
  { name: 'setDeliveryDate', permission: 'editOrders', Action: DeliveryDateAction },
  { name: 'assignDriver', permission: 'assignDriver', Action: AssignDriverAction },
  { name: 'moveStage', permission: 'advanceStage', Action: MoveStageAction },
];
