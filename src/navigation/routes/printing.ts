import { PairPrinterScreen } from '../../screens/printing/PairPrinterScreen';
import { PrintingScreen } from '../../screens/printing/PrintingScreen';
import { LabelTemplateScreen, ReceiptTemplateScreen } from '../../screens/printing/TemplateScreen';
import type { RouteDefinition } from '../routeDefinition';

export const printingRoutes: RouteDefinition[] = [
  { kind: 'signedIn', name: 'Printing', path: 'settings/printing', component: PrintingScreen },
  { kind: 'signedIn', name: 'PairPrinter', path: 'settings/printing/pair', component: PairPrinterScreen },
  {
    kind: 'signedIn',
    name: 'LabelTemplate',
    path: 'settings/printing/label',
    component: LabelTemplateScreen,
    permissions: ['manageBusiness'],
  },
  {
    kind: 'signedIn',
    name: 'ReceiptTemplate',
    path: 'settings/printing/receipt',
    component: ReceiptTemplateScreen,
    permissions: ['manageBusiness'],
  },
];
