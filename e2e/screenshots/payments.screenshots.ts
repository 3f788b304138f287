import { randomUUID } from 'node:crypto';

import { expect, testInOwnBusiness as test } from './fixtures';

test('collecting', async ({ page, context, t, api, openApp, captureScreen }) => {
  const customer = await api.createCustomer();
  for (const unitPrice of ['50.00', '68.50']) await api.createOrder({ customer, items: [{ unitPrice }] });
  await openApp(`customers/${customer.id}`);
  await page.getByRole('button', { name: t('paymentSheet.title') }).click();
  await page.getByRole('radio', { name: '₺700' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: t('collection.tendered') }).fill('1000');
  await captureScreen('several-orders');

  await page.getByRole('radio', { name: t('paymentMethods.card') }).click();
  await context.setOffline(true);
  await expect(page.getByText(t('cardCharge.needsConnection'))).toBeVisible();
  await captureScreen('card-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: '₺700' }).click();
  await expect(page.getByText(t('cardCharge.instruction'))).toBeVisible();
  await captureScreen('card');

  await page.reload();
  await expect(page.getByText(t('cardCharge.interruptedInstruction'))).toBeVisible();
  await captureScreen('card-interrupted');
});

test('refunding', async ({ page, t, api, openApp, captureScreen }) => {
  const order = await api.createOrder();
  await api.createPayment(order.id, '200.00');
  await api.changeStages(order.id, 'cancelled');
  await openApp(`orders/${order.id}`);
  const refundButton = page.getByRole('button', { name: t('reversal.refund'), exact: true });
  await expect(refundButton).toBeVisible();
  await captureScreen('refund-due');

  await refundButton.click();
  await expect(page.getByText(t('reversal.kind'))).toBeVisible();
  await captureScreen('refund');
});

test('a rejected payment', async ({ page, t, api, openApp, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  const customer = await api.createCustomer();
  const order = await api.createOrder({ customer });
  await api.createOrder({ customer, items: [{ unitPrice: '80.00' }] });
  const payload = { id: randomUUID(), orderId: order.id, amount: '350.00', method: 'cash' };
  const mutations = [{ id: randomUUID(), type: 'payment.create', occurredAt: new Date(), payload }];
  await api.call('POST', '/sync', { data: { sentAt: new Date(), mutations } });
  await openApp(`orders/${order.id}`);
  await getButton(t('paymentSheet.title')).click();
  await expect(page.getByRole('textbox', { name: t('paymentSheet.amount') })).toHaveValue('');
  await captureScreen('already-taken');

  await getButton(t('common.close')).click();
  await getButton(t('rejectedPayments.review')).click();
  await expect(getButton(t('rejectedPayments.resolve'))).toBeVisible();
  await captureScreen('rejected');

  await getButton(t('rejectedPayments.resolve')).click();
  await expect(getButton(t('rejectedPayments.resolutions.applied'))).toBeVisible();
  await captureScreen('resolutions');

  await getButton(t('rejectedPayments.resolutions.applied')).click();
  await expect(getButton('#2')).toBeVisible();
  await captureScreen('order-picker');

  await getButton('#2').click();
  await getButton(t('rejectedPayments.confirm')).click();
  await expect(page.getByText(t('rejectedPayments.emptyTitle'))).toBeVisible();
  await captureScreen('rejected-empty');
});
