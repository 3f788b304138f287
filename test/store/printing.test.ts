import { randomUUID } from 'node:crypto';

import type { MutationDraft } from '../../src/domain/mutations/applyMutation';
import type { Order, OrderStage } from '../../src/domain/records';
import { savePrinterSettings } from '../../src/store/printing/printerSettings';
import { queuePrintJobs, retryPrintJobs } from '../../src/store/printing/printingThunks';
import { saveMutations, syncChanges } from '../../src/store/sync/syncThunks';
import { decodeQrCode } from '../support/printing/escPosParser';
import {
  getPrintedPages,
  getPrintedTitles,
  pairFakePrinter,
  waitForPrinting,
} from '../support/printing/printedPages';
import { buildCustomer, buildItem, buildOrder } from '../support/records';
import { startTestStore, type TestStore } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function startWithOrder(fields: Partial<Order> = {}, { isPaired = true, records = {} } = {}) {
  const order = buildOrder({ items: [buildItem(), buildItem()], ...fields });
  const app = await startTestStore({
    business: { language: 'en' },
    records: { customers: [buildCustomer()], orders: [order], ...records },
  });
  if (isPaired) await pairFakePrinter(app);
  return { app, order };
}

function buildMove(order: Order, from: OrderStage = 'pickup', to: OrderStage = 'washing'): MutationDraft {
  return { type: 'order.change_stage', payload: { orderId: order.id, from, to } };
}

function buildPaymentDraft(order: Order): MutationDraft {
  return {
    type: 'payment.create',
    payload: { id: randomUUID(), orderId: order.id, amount: '100.00', method: 'cash' },
  };
}

function buildNewItem(order: Order): MutationDraft {
  const item = { id: 'abc123de-0000-4000-8000-000000000000', kind: 'Wool', unitPrice: '50.00' };
  return { type: 'item.create', payload: { ...item, orderId: order.id, pricing: 'perM2' } };
}

async function saveAndPrint(app: TestStore, ...drafts: MutationDraft[]) {
  await app.store.dispatch(saveMutations(drafts));
  return waitForPrinting(app);
}

describe('automatic printing', () => {
  test('a pickup prints a label for each carpet and then a receipt, offline too', async () => {
    const { app, order } = await startWithOrder();
    app.device.setConnected(false);

    await saveAndPrint(app, buildMove(order));

    expect(getPrintedTitles(app)).toEqual(['1042-1', '1042-2', 'Order #1042']);
  });

  test('a payment prints a receipt that includes it', async () => {
    const { app, order } = await startWithOrder({ stage: 'distribution' });

    await saveAndPrint(app, buildPaymentDraft(order));

    expect(getPrintedPages(app).map(({ lines }) => lines)).toEqual([
      expect.arrayContaining(['Paid                   100.00 TL', 'Balance                500.00 TL']),
    ]);
  });

  test('upholstery completed and paid in one save prints one receipt and no label', async () => {
    const { app, order } = await startWithOrder({ module: 'upholstery' });

    await saveAndPrint(
      app,
      buildPaymentDraft(order),
      buildMove(order),
      buildMove(order, 'washing', 'distribution'),
    );

    expect(getPrintedTitles(app)).toEqual(['Order #1042']);
  });

  test('a carpet that was not collected gets no label', async () => {
    const { app, order } = await startWithOrder({
      items: [buildItem({ status: 'notCollected' }), buildItem()],
    });

    await saveAndPrint(app, buildMove(order));

    expect(getPrintedTitles(app)).toEqual(['1042-2', 'Order #1042']);
  });

  test.each([
    ['carpet', { pickupLabels: false }, ['Order #1042']],
    ['carpet', { pickupReceipt: false }, ['1042-1', '1042-2']],
    ['upholstery', { upholsteryLabels: true }, ['1042-1', '1042-2', 'Order #1042']],
  ] as const)('a %s pickup with %j prints %j', async (module, changes, expectedTitles) => {
    const { app, order } = await startWithOrder({ module });
    const { automaticPrinting } = app.store.getState().printing.settings;
    await app.store.dispatch(
      savePrinterSettings({ automaticPrinting: { ...automaticPrinting, ...changes } }),
    );

    await saveAndPrint(app, buildMove(order));

    expect(getPrintedTitles(app)).toEqual(expectedTitles);
  });

  test('a payment prints nothing when its receipt is switched off', async () => {
    const { app, order } = await startWithOrder();
    const { automaticPrinting } = app.store.getState().printing.settings;
    await app.store.dispatch(
      savePrinterSettings({ automaticPrinting: { ...automaticPrinting, paymentReceipt: false } }),
    );

    await saveAndPrint(app, buildPaymentDraft(order));

    expect(app.device.printer.receivedBytes).toEqual([]);
  });

  test.each([
    ['a cancellation', 'pickup', 'pickup', 'cancelled'],
    ['a later stage', 'washing', 'washing', 'distribution'],
    ['a repeated pickup', 'washing', 'pickup', 'washing'],
  ] as const)('%s prints nothing', async (_name, stage, from, to) => {
    const { app, order } = await startWithOrder({ stage });
    app.device.setConnected(false);

    await saveAndPrint(app, buildMove(order, from, to));

    expect(app.device.printer.receivedBytes).toEqual([]);
  });

  test('without a paired printer, a pickup stores no job', async () => {
    const { app, order } = await startWithOrder({}, { isPaired: false });

    expect(await saveAndPrint(app, buildMove(order))).toEqual([]);
  });

  test('online, a carpet added at the door prints with its label code', async () => {
    const { app, order } = await startWithOrder({ items: [] });

    await saveAndPrint(app, buildNewItem(order), buildMove(order));

    expect(getPrintedTitles(app)).toEqual(['1042-1', 'Order #1042']);
  });

  test('offline, a carpet added at the door prints with its short code', async () => {
    const { app, order } = await startWithOrder({ items: [], trackingToken: 'Zk3hIi9aQwErTyUiOp1234' });
    app.device.setConnected(false);

    await saveAndPrint(app, buildNewItem(order), buildMove(order));

    expect(getPrintedTitles(app)).toEqual(['ABC123', 'Order #1042']);
    expect(decodeQrCode(getPrintedPages(app)[0])).toBe(
      'https://kirkit.test/public/track/Zk3hIi9aQwErTyUiOp1234#abc123',
    );
  });

  test("the business's pulled template and logo are used", async () => {
    const templates = [
      { id: 'template', type: 'label', paperMm: 80, fields: ['logo'], footerText: 'Keep dry' },
    ];
    const logos = [{ id: 'logo', bitmap: { width: 8, height: 1, data: '/w==' } }];
    const { app, order } = await startWithOrder({}, { records: { templates, logos } });

    await saveAndPrint(app, buildMove(order));

    const [label] = getPrintedPages(app, 576);
    expect(label.lines).toEqual(['1042-1', '-'.repeat(42), 'Machine-made', '1 of 2', 'Keep dry']);
    expect(label.rows[0].subarray(283, 293).join('')).toBe('0111111110');
  });
});

describe('stored jobs', () => {
  test('after a disconnect in mid-job, Retry continues with the label that was cut short', async () => {
    const { app, order } = await startWithOrder();
    app.device.printer.disconnectAtByteCount = 10_000;
    const failedJobs = await saveAndPrint(app, buildMove(order));
    expect(failedJobs.map(({ failure }) => failure)).toEqual(['connectionLost', 'connectionLost']);

    await app.store.dispatch(retryPrintJobs(failedJobs.map(({ id }) => id)));

    expect(await waitForPrinting(app)).toEqual([]);
    expect(getPrintedTitles(app)).toEqual(['1042-1', '1042-2', 'Order #1042']);
  });

  test('an offline payment, a printer error and a restart leave one change and one job', async () => {
    const { app, order } = await startWithOrder();
    app.device.setConnected(false);
    app.device.printer.failure = 'unreachable';
    await saveAndPrint(app, buildPaymentDraft(order));

    const restartedApp = await app.restartApp();

    const jobs = await waitForPrinting(restartedApp);
    expect(jobs).toMatchObject([{ request: { kind: 'receipt' }, failure: 'unreachable' }]);
    expect(restartedApp.store.getState().sync.waitingCount).toBe(1);

    app.device.printer.failure = null;
    app.device.setConnected(true);
    await restartedApp.store.dispatch(retryPrintJobs([jobs[0].id]));
    await waitForPrinting(restartedApp);
    await restartedApp.store.dispatch(syncChanges());
    expect(getPrintedTitles(app)).toEqual(['Order #1042']);
    expect(app.server.mutations.map(({ type }) => type)).toEqual(['payment.create']);
  });

  test('a job that was printing when the app was killed waits for Retry', async () => {
    const { app, order } = await startWithOrder();
    jest.spyOn(app.device.printer, 'connect').mockReturnValue(new Promise(() => {}));
    await app.store.dispatch(queuePrintJobs([{ kind: 'receipt', orderId: order.id }]));

    const jobs = await waitForPrinting(await app.restartApp());

    expect(jobs).toMatchObject([{ failure: 'interrupted' }]);
  });

  test('printing a failed document again replaces its job', async () => {
    const { app, order } = await startWithOrder();
    app.device.printer.failure = 'bluetoothOff';
    await saveAndPrint(app, buildPaymentDraft(order));
    app.device.printer.failure = null;

    await app.store.dispatch(queuePrintJobs([{ kind: 'receipt', orderId: order.id }]));

    expect(await waitForPrinting(app)).toEqual([]);
  });

  test('a job whose order has left the device fails without blocking the next', async () => {
    const { app, order } = await startWithOrder();

    await app.store.dispatch(
      queuePrintJobs([
        { kind: 'receipt', orderId: randomUUID() },
        { kind: 'receipt', orderId: order.id },
      ]),
    );

    expect(await waitForPrinting(app)).toMatchObject([{ failure: 'orderMissing' }]);
    expect(getPrintedTitles(app)).toEqual(['Order #1042']);
  });

  test('jobs queued at the same time print one after another', async () => {
    const { app, order } = await startWithOrder();

    await Promise.all(
      order.items.map(({ id }) =>
        app.store.dispatch(queuePrintJobs([{ kind: 'labels', orderId: order.id, itemIds: [id] }])),
      ),
    );

    expect(await waitForPrinting(app)).toEqual([]);
    expect(getPrintedTitles(app)).toEqual(['1042-1', '1042-2']);
  });
});
