import type { ParseKeys } from 'i18next';

import type { IconName } from '../../components';
import type { Permission } from '../../domain/permissions';
import type { AppStackParamList } from '../../types/navigation';

export type SettingsGroup = 'business' | 'data' | 'device' | 'account';

type RouteWithoutParams = {
  [Name in keyof AppStackParamList]: undefined extends AppStackParamList[Name] ? Name : never;
}[keyof AppStackParamList];

interface SettingsEntry {
  group: SettingsGroup;
  icon: IconName;
  labelKey: ParseKeys;
  routeName: RouteWithoutParams;
  permission?: Permission;
}

/** The rows of Settings that open a screen, in their order within each group. */
export const SETTINGS_ENTRIES: SettingsEntry[] = [
  {
    group: 'business',
    icon: 'storefront-outline',
    labelKey: 'businessDetails.title',
    routeName: 'BusinessDetails',
    permission: 'manageBusiness',
  },
  { group: 'business', icon: 'pricetags-outline', labelKey: 'priceList.title', routeName: 'PriceList' },
  {
    group: 'business',
    icon: 'people-outline',
    labelKey: 'staff.title',
    routeName: 'Staff',
    permission: 'manageBusiness',
  },
  {
    group: 'business',
    icon: 'chatbubble-outline',
    labelKey: 'sms.title',
    routeName: 'SmsSettings',
    permission: 'sendSms',
  },
  {
    group: 'data',
    icon: 'cloud-upload-outline',
    labelKey: 'customerImport.title',
    routeName: 'ImportCustomers',
    permission: 'manageBusiness',
  },
  {
    group: 'data',
    icon: 'cloud-download-outline',
    labelKey: 'dataExport.title',
    routeName: 'ExportData',
    permission: 'manageBusiness',
  },
  {
    group: 'data',
    icon: 'git-merge-outline',
    labelKey: 'merging.duplicates',
    routeName: 'Duplicates',
    permission: 'manageBusiness',
  },
  {
    group: 'data',
    icon: 'images-outline',
    labelKey: 'media.storage.title',
    routeName: 'Storage',
    permission: 'addMedia',
  },
  { group: 'device', icon: 'print-outline', labelKey: 'printing.title', routeName: 'Printing' },
  { group: 'account', icon: 'person-outline', labelKey: 'profile.title', routeName: 'Profile' },
  {
    group: 'account',
    icon: 'ribbon-outline',
    labelKey: 'plan.title',
    routeName: 'Plan',
    permission: 'manageBusiness',
  },
  {
    group: 'account',
    icon: 'checkbox-outline',
    labelKey: 'setup.title',
    routeName: 'Setup',
    permission: 'manageBusiness',
  },
];
