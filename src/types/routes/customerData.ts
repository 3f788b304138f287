export {};

declare module '../navigation' {
  interface StackParams {
    ImportCustomers: undefined;
    ExportData: undefined;
    Duplicates: undefined;
    MergeCustomers: { customerId: string; duplicateId?: string };
  }
}
