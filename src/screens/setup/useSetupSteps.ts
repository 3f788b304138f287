import type { IconName } from '../../components';
import { useListPriceItemsQuery, useListUsersQuery } from '../../store/business/businessEndpoints';
import { useListCustomersQuery } from '../../store/customers/customerEndpoints';
import { usePrinterSettings } from '../../store/printing/printingHooks';
import { useBusiness } from '../../store/session/sessionHooks';
import { useGetDeviceSetupQuery } from '../../store/setup/setupEndpoints';

// The version of the starter price list, which is created with the business.
const INITIAL_VERSION = 1;

interface SetupStep {
  name: 'details' | 'logo' | 'prices' | 'customers' | 'staff' | 'printer';
  icon: IconName;
  routeName: 'BusinessDetails' | 'PriceList' | 'ImportCustomers' | 'Staff' | 'PairPrinter';
  isDone: boolean;
}

/** Each step is ticked by its result in the business's data, so no progress is stored. */
export function useSetupSteps(): { steps: SetupStep[]; doneCount: number } {
  const { logoUrl, phone } = useBusiness();
  const { pairedPrinter } = usePrinterSettings();
  const { data: priceItems = [] } = useListPriceItemsQuery(undefined);
  const { data: customers = [] } = useListCustomersQuery({ query: '', limit: 1 });
  const { data: users = [] } = useListUsersQuery(undefined);
  const { data: device } = useGetDeviceSetupQuery(undefined);
  const hasOwnPrices = priceItems.some(({ version }) => version > INITIAL_VERSION);

  const allSteps: SetupStep[] = [
    { name: 'details', icon: 'storefront-outline', routeName: 'BusinessDetails', isDone: !!phone },
    { name: 'logo', icon: 'image-outline', routeName: 'BusinessDetails', isDone: logoUrl !== null },
    { name: 'prices', icon: 'pricetags-outline', routeName: 'PriceList', isDone: hasOwnPrices },
    {
      name: 'customers',
      icon: 'cloud-upload-outline',
      routeName: 'ImportCustomers',
      isDone: customers.length > 0,
    },
    { name: 'staff', icon: 'people-outline', routeName: 'Staff', isDone: users.length > 1 },
    { name: 'printer', icon: 'print-outline', routeName: 'PairPrinter', isDone: pairedPrinter !== null },
  ];
  const steps = allSteps.filter(({ name }) => name !== 'printer' || device?.isPrinterSupported);
  return { steps, doneCount: steps.filter(({ isDone }) => isDone).length };
}
