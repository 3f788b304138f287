import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { SmsCreditsScreen } from '../../screens/sms/SmsCreditsScreen';
import { SmsSettingsScreen } from '../../screens/sms/SmsSettingsScreen';
import { SmsTemplateScreen } from '../../screens/sms/SmsTemplateScreen';
import type { RouteDefinition } from '../routeDefinition';

export const messagingRoutes: RouteDefinition[] = [
  { kind: 'signedIn', name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  {
    kind: 'signedIn',
    name: 'SmsSettings',
    path: 'settings/sms',
    component: SmsSettingsScreen,
    permissions: ['sendSms'],
  },
  {
    kind: 'signedIn',
    name: 'SmsCredits',
    path: 'settings/sms/credits',
    component: SmsCreditsScreen,
    permissions: ['sendSms'],
  },
  {
    kind: 'signedIn',
    name: 'SmsTemplate',
    path: 'settings/sms/templates/:type',
    component: SmsTemplateScreen,
    permissions: ['manageBusiness'],
  },
];
