import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder } from '../../support/records';
import { renderAccounts } from './renderAccounts';

test('a row tells the delivered debt and its age from work in progress', async () => {
  await renderAccounts('debts');

  expect(screen.getByText('Delivered ₺300.00\nIn progress ₺80.00')).toBeOnTheScreen();
  expect(screen.getByText('12 days')).toBeOnTheScreen();
});

test("the WhatsApp reminder is in the business's language", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAccounts('debts', { business: { language: 'tr', name: 'Moda Halı' } });

  await pressControl('WhatsApp: Ayşe Yılmaz');

  expect(decodeURIComponent(openUrl.mock.lastCall[0])).toBe(
    'whatsapp://send?phone=905320000001&text=Merhaba Ayşe Yılmaz, Moda Halı hesabınızda ₺380,00 bakiye bulunuyor. Teşekkür ederiz.',
  );
});

test("Collect takes one amount for all of the customer's orders", async () => {
  const records = { customers: [buildCustomer()], orders: [buildOrder(), buildOrder({ number: 1043 })] };
  const { server } = await renderAccounts('debts', { records });

  await pressControl('Collect: Ayşe Yılmaz');
  await pressControl('Record ₺600.00');

  expect(server.mutations.map(({ payload }) => payload.amount)).toEqual(['300.00', '300.00']);
});

test('a refund due offers neither a collection nor a reminder', async () => {
  await renderAccounts('debts');

  await pressControl('Refund due', 'radio');

  expect(screen.queryByRole('button', { name: /^(Collect|SMS|WhatsApp):/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Call: Ayşe Yılmaz' })).toBeOnTheScreen();
});
