export {};

declare module '../navigation' {
  interface StackParams {
    Scan: undefined;
    ItemDetail: { orderId: string; itemId: string };
    HandOver: { orderId: string };
  }
}
