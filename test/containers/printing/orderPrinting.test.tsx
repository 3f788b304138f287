import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { OrderPrintButton } from '../../../src/containers/printing/OrderPrintButton';
import { PrintingHost } from '../../../src/containers/printing/PrintingHost';
import { saveMutations } from '../../../src/store/sync/syncThunks';
import { pressControl } from '../../support/interactions';
import { getPrintedTitles, pairFakePrinter, waitForPrinting } from '../../support/printing/printedPages';
import { buildCustomer, buildItem, buildOrder, buildPaymentMutation } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/generated.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), bytes() {}, create() {}, write() {}, delete() {} })),
}));

const ORDER = buildOrder({ items: [buildItem(), buildItem()], trackingToken: 'Zk3hIi9aQwErTyUiOp1234' });
const TRACKING_URL = 'https://kirkit.test/public/track/Zk3hIi9aQwErTyUiOp1234';

function OrderHeader() {
  return (
    <>
      <PrintingHost />
      <OrderPrintButton order={ORDER} />
    </>
  );
}

async function renderOrder({ isPaired }: { isPaired: boolean }) {
  const records = { customers: [buildCustomer()], orders: [ORDER] };
  const app = await renderScreen(OrderHeader, { business: { language: 'en' }, records, isOffline: true });
  if (isPaired) await act(() => pairFakePrinter(app));
  return app;
}

async function chooseAction(name: string) {
  await pressControl('Print and share');
  await pressControl(name);
}

async function renderFailedReceipt() {
  const app = await renderOrder({ isPaired: true });
  app.device.printer.failure = 'bluetoothOff';
  await chooseAction('Print receipt');
  await screen.findByRole('button', { name: '1 job did not print' });
  return app;
}

function getWhatsAppDraft() {
  return Object.fromEntries(new URL(jest.mocked(Linking.openURL).mock.calls[0][0]).searchParams);
}

beforeEach(() => jest.clearAllMocks());

describe('with a printer', () => {
  test.each([
    ['Print labels', ['1042-1', '1042-2']],
    ['Print receipt', ['Order #1042']],
  ])('"%s" prints %j', async (actionName, expectedTitles) => {
    const app = await renderOrder({ isPaired: true });

    await chooseAction(actionName);

    await act(() => waitForPrinting(app));
    expect(getPrintedTitles(app)).toEqual(expectedTitles);
  });

  test('one label can be reprinted', async () => {
    const app = await renderOrder({ isPaired: true });

    await chooseAction('Print one label');
    await pressControl('1042-2 · Machine-made');

    await act(() => waitForPrinting(app));
    expect(getPrintedTitles(app)).toEqual(['1042-2']);
  });

  test('a failed job shows above the screen until Retry has printed it', async () => {
    const app = await renderFailedReceipt();
    app.device.printer.failure = null;

    await pressControl('Retry');

    await act(() => waitForPrinting(app));
    expect(getPrintedTitles(app)).toEqual(['Order #1042']);
    expect(screen.queryByText('1 job did not print')).toBeNull();
  });

  test('a failed job can be discarded', async () => {
    const app = await renderFailedReceipt();
    await pressControl('1 job did not print');
    expect(screen.getByText('Turn Bluetooth on and try again.')).toBeOnTheScreen();

    await pressControl('Discard: Receipt #1042');
    await pressControl('Delete');

    expect(await act(() => waitForPrinting(app))).toEqual([]);
  });

  test('a failed job can be shared as a PDF', async () => {
    await renderFailedReceipt();
    await pressControl('1 job did not print');

    await pressControl('PDF: Receipt #1042');

    expect(await screen.findByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
  });
});

describe('without a printer', () => {
  test('acceptance check 11: printing a receipt offers the PDF, which opens the share sheet', async () => {
    await renderOrder({ isPaired: false });

    await chooseAction('Print receipt');
    await screen.findByLabelText('Preview');
    await pressControl('Share as PDF');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Order #1042'), width: 164 }),
    );
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/Receipt 1042.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('a PDF that cannot be made shows an error', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
    await renderOrder({ isPaired: false });

    await chooseAction('Print labels');
    await screen.findByLabelText('Preview');
    await pressControl('Share as PDF');

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
  });
});

describe('sharing', () => {
  test("the receipt opens in WhatsApp to the customer's number, with the tracking link", async () => {
    await renderOrder({ isPaired: false });

    await chooseAction('Send receipt on WhatsApp');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    expect(getWhatsAppDraft()).toEqual({
      phone: '905320000001',
      text: expect.stringContaining(TRACKING_URL),
    });
  });

  test('a payment offers its receipt on WhatsApp', async () => {
    const { store } = await renderOrder({ isPaired: false });

    await act(() => store.dispatch(saveMutations([buildPaymentMutation(ORDER, '100.00')])));
    await pressControl('Send receipt on WhatsApp');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
    expect(getWhatsAppDraft().text).toContain('Balance: 500.00 TL');
  });

  test('the offer can be declined', async () => {
    const { store } = await renderOrder({ isPaired: false });
    await act(() => store.dispatch(saveMutations([buildPaymentMutation(ORDER, '100.00')])));

    await pressControl('Do not send');

    expect(screen.queryByText('Send receipt on WhatsApp')).toBeNull();
  });

  test('the tracking link shows as a QR code', async () => {
    await renderOrder({ isPaired: false });

    await chooseAction('Show tracking QR code');

    expect(await screen.findByRole('img', { name: TRACKING_URL })).toBeOnTheScreen();
  });
});
