import { fireEvent, screen } from '@testing-library/react-native';

import { PriceListScreen } from '../../../src/screens/settings/PriceListScreen';
import { HttpError } from '../../support/FakeServer';
import { fillFields, pressControl } from '../../support/interactions';
import { buildPriceItem } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const WOOL = buildPriceItem({ kind: 'Wool', module: 'carpet', pricing: 'perM2', unitPrice: '135.00' });

function renderPriceList(options = {}) {
  return renderScreen(PriceListScreen, {
    records: { priceItems: [WOOL] },
    setUpServer(server) {
      const storePriceItem = ({ body }) => server.setRecords({ priceItems: [{ ...WOOL, ...body }] });
      server.on('POST /price-items', storePriceItem);
      server.on('PATCH /price-items/*', storePriceItem);
    },
    ...options,
  });
}

test('a module without prices says what to do', async () => {
  await renderPriceList();

  fireEvent.press(screen.getByRole('tab', { name: 'Upholstery 0' }));

  expect(screen.getByText('No prices yet')).toBeOnTheScreen();
});

test('an added item type appears with its price', async () => {
  await renderPriceList();

  await pressControl('Add item type');
  fillFields({ Name: 'Silk', Price: '1.250,5' });
  await pressControl('Save');

  expect(await screen.findByText('₺1,250.50')).toBeOnTheScreen();
});

test('a second attempt to add reuses the ID of the first', async () => {
  const { server } = await renderPriceList();
  server.on('POST /price-items', () => {
    throw new HttpError(422, 'invalid_data');
  });
  await pressControl('Add item type');

  for (const price of ['50', '60']) {
    fillFields({ Name: 'Silk', Price: price });
    await pressControl('Save');
    await screen.findByText(/were not accepted/);
  }

  const [firstId, secondId] = server.getRequests('POST /price-items').map(({ body }) => body.id);
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});

test('a changed price replaces the old one', async () => {
  await renderPriceList();

  await pressControl(/Wool/);
  fillFields({ Price: '150' });
  await pressControl('Save');

  expect(await screen.findByText('₺150.00')).toBeOnTheScreen();
});

test('a removed item type leaves the list', async () => {
  await renderPriceList();

  await pressControl(/Wool/);
  await pressControl('Remove from list');
  await pressControl('Remove');

  expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
});

test('staff read the prices without controls', async () => {
  await renderPriceList({ role: 'callcenter' });

  expect(screen.getByText('₺135.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Wool|Add item type/ })).toBeNull();
});
