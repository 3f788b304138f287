export {};

declare module '../navigation' {
  interface StackParams {
    WaitingChanges: undefined;
  }
}
