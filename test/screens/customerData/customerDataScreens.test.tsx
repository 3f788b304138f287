import { screen } from '@testing-library/react-native';

import { shareFile } from '../../../src/platform/fileSharing';
import { DuplicatesScreen } from '../../../src/screens/customerData/DuplicatesScreen';
import { ExportScreen } from '../../../src/screens/customerData/ExportScreen';
import { MergeScreen } from '../../../src/screens/customerData/MergeScreen';
import { pressControl } from '../../support/interactions';
import { buildCustomer, CUSTOMER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/platform/fileSharing', () => ({ shareFile: jest.fn() }));

const CUSTOMERS = [buildCustomer(), buildCustomer({ id: 'duplicate', name: 'Ayşe Hanım' })];

function renderDuplicates(items) {
  return renderScreen(DuplicatesScreen, {
    setUpServer: (server) => server.on('GET /customer-duplicates', () => ({ items })),
  });
}

test('the export is shared as a file after the trial has ended', async () => {
  const { server } = await renderScreen(ExportScreen, { business: { plan: 'expired' } });
  server.on('GET /business/export', () => Uint8Array.of(80, 75).buffer);

  await pressControl('Customers only', 'radio');
  await pressControl('Export');

  expect(server.getRequests('GET /business/export')[0].params).toEqual({
    language: 'en',
    isCustomersOnly: true,
  });
  expect([...jest.mocked(shareFile).mock.calls[0][0].content]).toEqual([80, 75]);
});

test('a listed pair opens the merge screen', async () => {
  const { navigations } = await renderDuplicates([{ phone: '+905320000001', customers: CUSTOMERS }]);

  await pressControl('Compare and merge');

  expect(navigations).toMatchObject([
    { name: 'MergeCustomers', params: { customerId: CUSTOMER_ID, duplicateId: 'duplicate' } },
  ]);
});

test('a business without duplicates is told so', async () => {
  await renderDuplicates([]);

  expect(await screen.findByText('No duplicates')).toBeOnTheScreen();
});

test('the chosen customer remains after a merge', async () => {
  const { server } = await renderScreen(MergeScreen, {
    records: { customers: CUSTOMERS },
    params: { customerId: CUSTOMER_ID },
  });
  server.on('POST /customers/*/merge', () => null);

  await pressControl(/Ayşe Hanım/);
  await pressControl('Ayşe Hanım', 'radio');
  await pressControl('Merge customers');
  await pressControl('Merge');

  expect(server.getRequests('POST /customers/duplicate/merge')[0].body).toEqual({ duplicateId: CUSTOMER_ID });
});
