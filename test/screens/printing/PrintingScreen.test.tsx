import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { FakePrinter } from '../../../dev/fakePrinter';
import { PrintingScreen } from '../../../src/screens/printing/PrintingScreen';
import { HttpError } from '../../support/FakeServer';
import { pressControl } from '../../support/interactions';
import { getPrintedPages, pairFakePrinter, waitForPrinting } from '../../support/printing/printedPages';
import { renderScreen, type RenderScreenOptions } from '../../support/renderScreen';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 800, height: 200, saveAsync: async () => ({ base64: 'UE5H' }) };
  const context = { resize: () => context, renderAsync: async () => image };
  return { SaveFormat: { PNG: 'png' }, ImageManipulator: { manipulate: () => context } };
});

const LOGO_URL = 'https://kirkit.test/public/logos/1';

async function renderPaired(options?: RenderScreenOptions) {
  const app = await renderScreen(PrintingScreen, options);
  await act(() => pairFakePrinter(app));
  return app;
}

beforeEach(() => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///logo.heic' }] });
});

describe('printer', () => {
  test('without one, the screen leads to pairing', async () => {
    const { navigations } = await renderScreen(PrintingScreen);

    await pressControl('Pair a printer');

    expect(navigations).toMatchObject([{ name: 'PairPrinter' }]);
  });

  test('a browser explains its print dialog instead of pairing', async () => {
    await renderScreen(PrintingScreen, {
      dependencies: { printer: Object.assign(new FakePrinter(), { isSupported: false }) },
    });

    expect(screen.getByText('Printing from the browser')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pair a printer' })).toBeNull();
  });

  test('the test page prints', async () => {
    const app = await renderPaired();

    await pressControl('Print a test page');

    await act(() => waitForPrinting(app));
    expect(getPrintedPages(app)[0].lines[0]).toBe('Test page');
  });

  test('a lost connection shows the job with its cause, and Retry prints it', async () => {
    const app = await renderPaired();
    app.device.printer.disconnectAtByteCount = 2000;
    await pressControl('Print a test page');
    expect(await screen.findByText(/The connection was lost/)).toBeOnTheScreen();

    await pressControl('Retry: Test page');

    await act(() => waitForPrinting(app));
    expect(getPrintedPages(app)).toHaveLength(1);
  });

  test('the chosen test line and switches survive a restart', async () => {
    const app = await renderPaired();
    await pressControl('Turkish letters, Line 1');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Line 4' })));
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Receipt after a payment' })));
    screen.unmount();

    await renderScreen(PrintingScreen, { app: await app.restartApp() });

    expect(screen.getByRole('button', { name: 'Turkish letters, Line 4' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Receipt after a payment' })).not.toBeChecked();
  });

  test('forgetting it asks first', async () => {
    await renderPaired();

    await pressControl('Forget printer');
    expect(screen.getByText('Forget MTP-58?')).toBeOnTheScreen();
    await pressControl('Forget printer');

    expect(await screen.findByText('No printer is paired')).toBeOnTheScreen();
  });
});

describe('templates and logo', () => {
  test('field staff see neither', async () => {
    await renderScreen(PrintingScreen, { role: 'field', language: 'tr' });

    expect(screen.getByRole('button', { name: 'Yazıcı eşleştir' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Logo|şablonu/ })).toBeNull();
  });

  test('a chosen picture is uploaded as the logo', async () => {
    const { server } = await renderScreen(PrintingScreen);
    server.on('PUT /business/logo', () => (server.business = { ...server.business, logoUrl: LOGO_URL }));

    await pressControl('Upload logo');

    expect(await screen.findByRole('button', { name: 'Change logo' })).toBeOnTheScreen();
    expect(server.getRequests('PUT /business/logo')).toMatchObject([{ body: { image: 'UE5H' } }]);
  });

  test('a picture that the server refuses is explained', async () => {
    const { server } = await renderScreen(PrintingScreen);
    server.on('PUT /business/logo', () => Promise.reject(new HttpError(422, 'invalid_data')));

    await pressControl('Upload logo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be used as a logo/);
  });

  test('the logo is removed after a confirmation', async () => {
    const { server } = await renderScreen(PrintingScreen, { business: { logoUrl: LOGO_URL } });
    server.on('DELETE /business/logo', () => (server.business = { ...server.business, logoUrl: null }));

    await pressControl('Remove logo');
    await pressControl('Remove');

    expect(await screen.findByRole('button', { name: 'Upload logo' })).toBeOnTheScreen();
  });

  test('offline, the logo says that it needs a connection', async () => {
    await renderScreen(PrintingScreen, { isOffline: true });

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload logo' })).toBeNull();
  });
});
