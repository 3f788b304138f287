export {};

declare module '../navigation' {
  interface StackParams {
    Printing: undefined;
    PairPrinter: undefined;
    LabelTemplate: undefined;
    ReceiptTemplate: undefined;
  }
}
