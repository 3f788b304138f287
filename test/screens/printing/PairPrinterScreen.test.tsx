import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakePrinter } from '../../../dev/fakePrinter';
import { PairPrinterScreen } from '../../../src/screens/printing/PairPrinterScreen';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

async function renderWithPrinter(settings: Partial<FakePrinter> = {}) {
  const printer = Object.assign(new FakePrinter(), settings);
  return { printer, ...(await renderScreen(PairPrinterScreen, { dependencies: { printer } })) };
}

test('choosing a device pairs it and leads to the test page button', async () => {
  const { store, navigations } = await renderWithPrinter();

  await pressControl('Pair MTP-58');

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Printing' }]));
  expect(store.getState().printing.settings.pairedPrinter).toEqual({ id: 'fake-printer', name: 'MTP-58' });
});

test('a device that advertises repeatedly is listed once', async () => {
  const device = { id: 'AA:BB', name: 'RPP02N' };
  await renderWithPrinter({ devices: [device, device] });

  expect(screen.getAllByRole('button', { name: 'Pair RPP02N' })).toHaveLength(1);
});

test('a device that is no printer is not paired', async () => {
  const { printer, store } = await renderWithPrinter();
  printer.failure = 'notPrinter';

  await pressControl('Pair MTP-58');

  expect(screen.getByRole('alert')).toHaveTextContent(/not a receipt printer/);
  expect(store.getState().printing.settings.pairedPrinter).toBeNull();
});

test('leaving the screen stops the scan', async () => {
  const scan = jest.fn().mockReturnValue(new Promise(() => {}));
  await renderWithPrinter({ scan });
  expect(screen.getByText('Looking for printers…')).toBeOnTheScreen();

  screen.unmount();

  expect(scan.mock.calls[0][1].aborted).toBe(true);
});

test('an empty scan mentions Bluetooth Classic', async () => {
  await renderWithPrinter({ devices: [] });

  expect(screen.getByText(/only Bluetooth Classic do not appear/)).toBeOnTheScreen();
});

test('Bluetooth off is named, and a new search finds the printer once it is on', async () => {
  const { printer } = await renderWithPrinter({ failure: 'bluetoothOff' });
  expect(screen.getByRole('heading', { name: 'Bluetooth is off' })).toBeOnTheScreen();
  printer.failure = null;

  await pressControl('Search again');

  expect(await screen.findByRole('button', { name: 'Pair MTP-58' })).toBeOnTheScreen();
});

test('a denied permission leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderWithPrinter({ failure: 'permissionDenied' });

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
