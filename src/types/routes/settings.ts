export {};

declare module '../navigation' {
  interface TabParams {
    Settings: undefined;
  }

  interface StackParams {
    BusinessDetails: undefined;
    PriceList: undefined;
  }
}
