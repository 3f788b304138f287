import { act, screen } from '@testing-library/react-native';

import { getPeriodDates } from '../../../src/domain/accounts';
import { addDays } from '../../../src/domain/dates';
import { FigureRowsScreen } from '../../../src/screens/accounts/revenue/FigureRowsScreen';
import { HttpError } from '../../support/FakeServer';
import { flushLocalData, pressControl } from '../../support/interactions';
import { TODAY } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { renderAccounts } from './renderAccounts';

const THIS_WEEK = getPeriodDates('week', TODAY);

test('shows the week with its change on last week', async () => {
  await renderAccounts();

  expect(screen.getByText('₺1,120')).toBeOnTheScreen();
  expect(screen.getByText('↑ 12% on this time last week')).toBeOnTheScreen();
});

test('Previous asks for the week before', async () => {
  const { server } = await renderAccounts();

  await pressControl('Previous period');

  expect(server.getRequests('GET /reports/revenue').at(-1).params).toEqual({
    period: 'week',
    date: addDays(THIS_WEEK.startDate, -7),
  });
});

test('tapping a figure opens its rows', async () => {
  const { navigations } = await renderAccounts();

  await pressControl('₺300');

  expect(navigations).toMatchObject([{ name: 'FigureRows', params: { figure: 'expenses', ...THIS_WEEK } }]);
});

test('a change on another device loads the report again', async () => {
  const { server } = await renderAccounts();

  server.business = { ...server.business, version: 99 };
  await act(async () => server.setRecords({}));
  await flushLocalData();

  expect(server.getRequests('GET /reports/revenue')).toHaveLength(2);
});

test('a failed load offers Retry and shows no figure', async () => {
  const setUpServer = (server) =>
    server.on('GET /reports/revenue', () => {
      throw new HttpError(403, 'not_allowed');
    });
  await renderAccounts('revenue', { setUpServer });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/₺/)).toBeNull();
});

test('a row behind a figure opens its order', async () => {
  const row = {
    id: 'row',
    at: TODAY,
    amount: '6.00',
    orderId: 'order',
    orderNumber: 7,
    customerName: 'Ayşe Yılmaz',
  };
  const { navigations } = await renderScreen(FigureRowsScreen, {
    params: { figure: 'area', ...THIS_WEEK },
    setUpServer: (server) =>
      server.on('GET /reports/revenue/rows', () => ({
        items: [row],
        nextCursor: null,
        totalAmount: '6.00',
      })),
  });

  await pressControl(/6 m²/);

  expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: 'order' } }]);
});

test('a bar opens the payments of its day', async () => {
  const { navigations } = await renderAccounts();

  await pressControl(/ · ₺1,120$/);

  const dates = { startDate: THIS_WEEK.startDate, endDate: THIS_WEEK.startDate };
  expect(navigations).toMatchObject([{ name: 'FigureRows', params: { figure: 'collected', ...dates } }]);
});

test('the running period has no next one', async () => {
  await renderAccounts();

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test.each([
  ['2020-01-06', '2020-01-12', '6–12 Jan 2020'],
  ['2020-01-27', '2020-02-02', '27 Jan 2020 – 2 Feb 2020'],
  ['2020-02-01', '2020-02-29', 'February 2020'],
])('the dates from %s to %s read "%s"', async (startDate, endDate, expectedText) => {
  await renderScreen(FigureRowsScreen, { params: { figure: 'area', startDate, endDate } });
  await flushLocalData();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
