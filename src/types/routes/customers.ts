export {};

declare module '../navigation' {
  interface TabParams {
    /** `customerId` is the customer beside the list on a wide screen. */
    Customers: { customerId?: string } | undefined;
  }

  interface StackParams {
    CustomerDetail: { customerId: string };
  }
}
