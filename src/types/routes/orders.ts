import type { components } from '../openapi';

declare module '../navigation' {
  interface TabParams {
    /** `orderId` is the order beside the list on a wide screen. */
    Orders: { orderId?: string } | undefined;
  }

  interface StackParams {
    OrderDetail: { orderId: string };
    NewOrder:
      | { customerId?: string; repeatOrderId?: string; module?: components['schemas']['OrderModule'] }
      | undefined;
    EditOrder: { orderId: string };
  }
}
