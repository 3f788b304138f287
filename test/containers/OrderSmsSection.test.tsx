import { screen } from '@testing-library/react-native';

import { OrderSmsSection } from '../../src/containers/sms/OrderSmsSection';
import { SmsSheet } from '../../src/containers/SmsSheet';
import { HttpError } from '../support/FakeServer';
import { fillField, listButtonNames, pressControl } from '../support/interactions';
import { buildSmsLog } from '../support/messaging';
import { buildCustomer, buildOrder } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const PRICE_DRAFT = { type: 'priceMeasured', body: 'The total is 300.00 TL.' };
const FAILED_LOG = buildSmsLog({ status: 'failed', failure: 'gateway' });

async function renderSection({ smsLogs = [], smsOptions = {}, templateType = undefined, ...options } = {}) {
  const order = buildOrder({ smsLogs });
  const Subject = () =>
    templateType ? (
      <SmsSheet isVisible orderId={order.id} templateType={templateType} onClose={() => undefined} />
    ) : (
      <OrderSmsSection order={order} />
    );
  const { server, navigations } = await renderScreen(Subject, {
    business: { smsCredits: 20 },
    records: { customers: [buildCustomer()], orders: [order] },
    setUpServer(fakeServer) {
      const defaults = { isGatewayConfigured: true, to: '+905320000001', drafts: [PRICE_DRAFT] };
      fakeServer.on('GET /orders/*/sms-options', () => ({ ...defaults, ...smsOptions }));
      fakeServer.on('POST /orders/*/sms', () => buildSmsLog());
      fakeServer.on('POST /sms/*/resend', () => buildSmsLog());
    },
    ...options,
  });
  return {
    server,
    navigations,
    listSent: () => server.getRequests(`POST /orders/${order.id}/sms`).map(({ body }) => body),
  };
}

test('a chosen template is sent with its text', async () => {
  const { listSent } = await renderSection();

  await pressControl(/Send an SMS/);
  await pressControl('Price after measuring', 'radio');
  await pressControl('Send');

  expect(listSent()).toMatchObject([{ body: 'The total is 300.00 TL.', templateType: 'priceMeasured' }]);
});

test('the sheet opens on a given template, and says that the customer already has it', async () => {
  await renderSection({
    templateType: 'priceMeasured',
    smsLogs: [buildSmsLog({ templateType: 'priceMeasured' })],
  });

  expect(await screen.findByDisplayValue('The total is 300.00 TL.')).toBeOnTheScreen();
  expect(screen.getByText(/The customer already has this message/)).toBeOnTheScreen();
});

test('a text that needs more credits than are left is not sent', async () => {
  const { listSent } = await renderSection({ business: { smsCredits: 1 } });
  await pressControl(/Send an SMS/);

  await fillField('Message', 'a'.repeat(161));
  await pressControl('Send');

  expect(screen.getByText(/You have 1 credit. Shorten the message/)).toBeOnTheScreen();
  expect(listSent()).toEqual([]);
});

test('without credits, sending is blocked with "No SMS credits"', async () => {
  await renderSection({ business: { smsCredits: 0 } });

  await pressControl(/Send an SMS/);

  expect(await screen.findByText('No SMS credits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('without credits, an administrator can go on to buy some', async () => {
  const { navigations } = await renderSection({ business: { smsCredits: 0 } });

  await pressControl(/Send an SMS/);
  await pressControl('Buy');

  expect(navigations).toMatchObject([{ name: 'Plan' }]);
});

test('sending the same text again after a failure keeps its ID', async () => {
  const { server, listSent } = await renderSection();
  server.on('POST /orders/*/sms', () => Promise.reject(new HttpError(409, 'no_sms_credits')));
  await pressControl(/Send an SMS/);
  await fillField('Message', 'Hello');
  await pressControl('Send');

  await fillField('Message', 'Hello ');
  await pressControl('Send');

  const [first, second] = listSent();
  expect(second.id).toBe(first.id);
});

test.each([
  [{ isGatewayConfigured: false }, /SMS is not set up on this server/],
  [{ to: null }, /This customer has no mobile number/],
])('the sheet says why it cannot send: %j', async (smsOptions, expectedText) => {
  await renderSection({ smsOptions });

  await pressControl(/Send an SMS/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listButtonNames(['Send'])).toEqual([]);
});

test('a failed message can be resent', async () => {
  const { server } = await renderSection({ smsLogs: [FAILED_LOG] });

  await pressControl('Resend');

  expect(server.getRequests(`POST /sms/${FAILED_LOG.id}/resend`)).toHaveLength(1);
});

test.each([{ isResent: true }, { failure: 'outdated' }])(
  'a failed message with %j has no Resend',
  async (fields) => {
    await renderSection({ smsLogs: [{ ...FAILED_LOG, ...fields }] });

    expect(listButtonNames(['Resend'])).toEqual([]);
  },
);

test('a driver sees the log and no control', async () => {
  await renderSection({ role: 'field', smsLogs: [FAILED_LOG] });

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});
