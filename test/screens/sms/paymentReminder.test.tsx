import { screen } from '@testing-library/react-native';

import { AccountsScreen } from '../../../src/screens/accounts/AccountsScreen';
import { serveAccounts } from '../../support/accounts';
import { pressControl } from '../../support/interactions';
import { buildSmsLog } from '../../support/messaging';
import { buildCustomer, buildOrder } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const REMINDER = { type: 'paymentReminder', body: 'You owe 380.00 TL.' };

test('the SMS button of an open account sends the payment reminder', async () => {
  const { server } = await renderScreen(AccountsScreen, {
    role: 'accounting',
    params: { section: 'debts' },
    business: { smsCredits: 20 },
    records: { customers: [buildCustomer()], orders: [buildOrder({ id: 'order' })] },
    setUpServer(fakeServer) {
      serveAccounts(fakeServer);
      fakeServer.on('GET /orders/order/sms-options', () => ({
        isGatewayConfigured: true,
        to: '+905320000001',
        drafts: [{ type: 'delivered', body: 'Delivered.' }, REMINDER],
      }));
      fakeServer.on('POST /orders/order/sms', () => buildSmsLog());
    },
  });

  await pressControl('SMS: Ayşe Yılmaz');
  await screen.findByDisplayValue(REMINDER.body);
  await pressControl('Send');

  expect(server.getRequests('POST /orders/order/sms')).toMatchObject([
    { body: { templateType: 'paymentReminder', body: 'You owe 380.00 TL.' } },
  ]);
});
