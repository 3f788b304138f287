import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { ReadOnlyNotice } from '../../../src/containers/ReadOnlyNotice';
import { PlanEndingNotice } from '../../../src/screens/plan/PlanEndingNotice';
import { PlanScreen } from '../../../src/screens/plan/PlanScreen';
import { flushLocalData, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PLAN_PACKAGE = { kind: 'plan', quantity: 12, price: '7500.00' };
const PURCHASE = {
  ...PLAN_PACKAGE,
  id: 'purchase',
  reference: '7K2MQX94TB',
  status: 'pending',
  createdAt: '2027-01-07T09:00:00Z',
  confirmedAt: null,
};
const EXPIRED = { trialEndsAt: '2020-01-24T09:00:00Z', plan: 'expired' };

function getInstantInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

async function renderPlan(billingFields = {}, options = {}) {
  const bankAccount = { holder: 'Kirkit Ltd.', iban: 'TR330006100519786457841326' };
  let billing = { bankAccount, packages: [PLAN_PACKAGE], purchases: [], ...billingFields };
  const app = await renderScreen(PlanScreen, {
    setUpServer(server) {
      server.on('GET /billing', () => billing);
      server.on('POST /purchases', () => (billing = { ...billing, purchases: [PURCHASE] }).purchases[0]);
      server.on('POST /purchases/*/cancel', () => (billing = { ...billing, purchases: [] }));
    },
    ...options,
  });
  await flushLocalData();
  return app;
}

test('an active plan counts its own days, not those of the trial', async () => {
  await renderPlan({}, { business: { ...EXPIRED, plan: 'active', planEndsAt: getInstantInDays(30) } });

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('a read-only business is told what still works, and can buy', async () => {
  await renderPlan({}, { business: EXPIRED });

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy: 12-month plan' })).toBeEnabled();
});

test('buying shows the reference and the account', async () => {
  await renderPlan();

  await pressControl('Buy: 12-month plan');

  expect(screen.getAllByText(/7K2MQX94TB/)).toHaveLength(2);
  expect(screen.getByText('TR33 0006 1005 1978 6457 8413 26')).toBeOnTheScreen();
});

test('the IBAN is copied without spaces', async () => {
  await renderPlan({ purchases: [PURCHASE] });

  await pressControl(/7K2MQX94TB/);
  await pressControl('Copy: IBAN');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('TR330006100519786457841326');
});

test('a cancelled request leaves the screen', async () => {
  await renderPlan({ purchases: [PURCHASE] });

  await pressControl(/7K2MQX94TB/);
  await pressControl('Cancel request');
  await pressControl('Cancel request');

  expect(screen.queryByText('7K2MQX94TB')).toBeNull();
});

test('a server without prices says so', async () => {
  await renderPlan({ bankAccount: null, packages: [] });

  expect(screen.getByText('Nothing is on sale yet')).toBeOnTheScreen();
});

test('the status is shown offline', async () => {
  await renderPlan({}, { isOffline: true, business: { trialEndsAt: getInstantInDays(9) } });

  expect(screen.getByText('9 days left')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['field', 0],
])('the read-only notice offers the %s role %i links to the plans', async (role, expected) => {
  await renderScreen(ReadOnlyNotice, { role, business: EXPIRED });

  expect(screen.queryAllByRole('button', { name: 'Choose a plan' })).toHaveLength(expected);
});

test.each([
  [5, 1],
  [6, 0],
])('with %i days left an administrator sees %i warnings', async (dayCount, expected) => {
  await renderScreen(PlanEndingNotice, { business: { trialEndsAt: getInstantInDays(dayCount) } });

  expect(screen.queryAllByText(/becomes read-only/)).toHaveLength(expected);
});
