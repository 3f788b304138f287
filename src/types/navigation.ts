import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { components } from './openapi';

type Schemas = components['schemas'];

export type AccountsSection = 'revenue' | 'debts' | 'cash';

// Parameters hold IDs and other short strings only, because they become part of the URL.

export type TabParamList = {
  /** `orderId` is the order beside the list on a wide screen. */
  Orders: { orderId?: string } | undefined;
  /** `customerId` is the customer beside the list on a wide screen. */
  Customers: { customerId?: string } | undefined;
  Routes: undefined;
  Accounts: { section?: AccountsSection } | undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Welcome: undefined;
  Register: undefined;
  SignIn: undefined;
  Join: { code?: string } | undefined;
  PasswordReset: { email?: string } | undefined;

  OrderDetail: { orderId: string };
  NewOrder: { customerId?: string; repeatOrderId?: string; module?: Schemas['OrderModule'] } | undefined;
  EditOrder: { orderId: string };

  CustomerDetail: { customerId: string };

  ImportCustomers: undefined;
  ExportData: undefined;
  Duplicates: undefined;
  MergeCustomers: { customerId: string; duplicateId?: string };

  RoutePlan: undefined;
  RouteDetail: { routeId: string };
  LoadCheck: { routeId: string };

  Scan: undefined;
  ItemDetail: { orderId: string; itemId: string };
  HandOver: { orderId: string };

  MediaCapture: { orderId: string; itemId?: string };
  MediaGallery: { orderId: string };
  MediaViewer: { orderId: string; mediaId: string };
  Storage: undefined;

  Printing: undefined;
  PairPrinter: undefined;
  LabelTemplate: undefined;
  ReceiptTemplate: undefined;

  FigureRows: {
    figure: Schemas['Figure'];
    startDate: string;
    endDate: string;
    method?: Schemas['PaymentMethod'];
    module?: Schemas['OrderModule'];
    hour?: string;
  };
  RejectedPayments: undefined;

  Notifications: undefined;
  SmsSettings: undefined;
  SmsCredits: undefined;
  SmsTemplate: { type: Schemas['SmsTemplateType'] };

  BusinessDetails: undefined;
  PriceList: undefined;

  Profile: undefined;
  DeleteBusiness: undefined;
  Staff: undefined;
  Plan: undefined;
  Setup: undefined;

  WaitingChanges: undefined;
};

/** For `useNavigation<AppNavigation>()`, where a screen needs `push`, `replace` or `popTo`. */
export type AppNavigation = NativeStackNavigationProp<AppStackParamList>;
export type StackRoute<Name extends keyof AppStackParamList> = RouteProp<AppStackParamList, Name>;
export type TabRoute<Name extends keyof TabParamList> = RouteProp<TabParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends AppStackParamList {}
  }
}
