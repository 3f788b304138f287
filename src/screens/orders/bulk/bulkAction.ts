import type { Order } from '../../../domain/records';

export interface BulkActionProps {
  /** The selected orders. Empty until the user taps one. */
  orders: Order[];
  /** Ends the selection. */
  onDone: () => void;
}
