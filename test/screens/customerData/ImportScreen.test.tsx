import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { ImportScreen } from '../../../src/screens/customerData/ImportScreen';
import { HttpError } from '../../support/FakeServer';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PREVIEW = {
  sheetNames: [],
  sheetIndex: 0,
  columns: [
    { header: 'ADI', examples: ['Şükrü Işık'], field: 'name' },
    { header: 'Cep', examples: ['5320000001'], field: 'phone' },
    { header: 'Hesap', examples: ['1.250,50'], field: 'ignored' },
  ],
  missingFields: [],
  repeatedFields: [],
  customers: [],
  newCount: 2,
  skippedCount: 0,
  errorCount: 0,
  totalBalance: '1285.50',
  totalRefundDue: '0.00',
  errors: [],
};
const RESULT = {
  createdCount: 2,
  skippedCount: 0,
  errors: [{ row: 7, code: 'invalidPhone', value: '345 00' }],
  warnings: [],
};

async function chooseFile({
  size = 100,
  preview = (): unknown => PREVIEW,
  result = (): unknown => RESULT,
} = {}) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'liste.xlsx', uri: 'file:///a', size }] } as never);
  const app = await renderScreen(ImportScreen);
  app.server.on('POST /customers/import/preview', preview);
  app.server.on('POST /customers/import', result);
  app.server.on('GET /customer-imports/*', () => ({ processedCount: 500, totalCount: 4000 }));
  await pressControl('Choose a file');
  return app;
}

test('the preview shows the mapping and the total debt', async () => {
  await chooseFile();

  expect(screen.getByRole('button', { name: /Cep/ })).toHaveTextContent(/5320000001Phone/);
  expect(screen.getByText('Debts add up to ₺1,285.50')).toBeOnTheScreen();
});

test('a corrected column is previewed again', async () => {
  const { server } = await chooseFile();

  await pressControl(/Hesap/);
  await pressControl('Debt', 'radio');

  expect(server.getRequests('POST /customers/import/preview')[1].body.getAll('fields')).toEqual([
    'name',
    'phone',
    'balance',
  ]);
});

test('a missing column is named, and nothing can be imported', async () => {
  await chooseFile({ preview: () => ({ ...PREVIEW, newCount: 0, missingFields: ['phone'] }) });

  expect(screen.getByText('Tap a column below to say which one holds: Phone.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a running import shows its progress', async () => {
  await chooseFile({ result: () => new Promise(() => {}) });

  await pressControl('Import 2 customers');

  expect(await screen.findByText('500 / 4,000')).toBeOnTheScreen();
});

test('the result lists each refused row with its number and cause', async () => {
  await chooseFile();

  await pressControl('Import 2 customers');

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('“345 00” is not a phone number with its area code.')).toBeOnTheScreen();
});

test('a refused file names the cause', async () => {
  await chooseFile({ preview: () => Promise.reject(new HttpError(422, 'import_too_many_rows')) });

  expect(screen.getByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

test('an oversized file is not uploaded', async () => {
  const { server } = await chooseFile({ size: 21 * 1024 ** 2 });

  expect(screen.getByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(server.getRequests('POST /customers/import/preview')).toEqual([]);
});
