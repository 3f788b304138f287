export {};

declare module '../navigation' {
  interface StackParams {
    Welcome: undefined;
    Register: undefined;
    SignIn: undefined;
    Join: { code?: string } | undefined;
    PasswordReset: { email?: string } | undefined;
  }
}
