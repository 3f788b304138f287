import type { components } from '../openapi';

type Schemas = components['schemas'];

export type AccountsSection = 'revenue' | 'debts' | 'cash';

declare module '../navigation' {
  interface TabParams {
    Accounts: { section?: AccountsSection } | undefined;
  }

  interface StackParams {
    FigureRows: {
      figure: Schemas['Figure'];
      startDate: string;
      endDate: string;
      method?: Schemas['PaymentMethod'];
      module?: Schemas['OrderModule'];
      hour?: string;
    };
    RejectedPayments: undefined;
  }
}
