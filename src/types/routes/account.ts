export {};

declare module '../navigation' {
  interface StackParams {
    Join: { code?: string } | undefined;
    PasswordReset: undefined;
    Profile: undefined;
    DeleteBusiness: undefined;
    Staff: undefined;
    Plan: undefined;
    Setup: undefined;
  }
}
