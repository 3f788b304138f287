export {};

declare module '../navigation' {
  interface StackParams {
    Welcome: undefined;
    Register: undefined;
    SignIn: undefined;
  }
}
