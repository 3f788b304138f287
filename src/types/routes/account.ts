export {};

declare module '../navigation' {
  interface StackParams {
    Profile: undefined;
    DeleteBusiness: undefined;
    Staff: undefined;
    Plan: undefined;
    Setup: undefined;
  }
}
