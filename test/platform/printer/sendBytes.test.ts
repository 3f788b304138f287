import { FakePrinter } from '../../../dev/fakePrinter';
import { sendBytes } from '../../../src/platform/printer/sendBytes';

const BYTES = Uint8Array.from({ length: 10_000 }, (_, index) => index % 251);

async function connectPrinter(settings: Partial<FakePrinter>) {
  const printer = Object.assign(new FakePrinter(), settings);
  return { printer, connection: await printer.connect('fake-printer') };
}

afterEach(() => jest.useRealTimers());

test.each([20, 23, 185, 517])('every byte arrives in order with an MTU of %i', async (mtu) => {
  const { printer, connection } = await connectPrinter({ mtu });

  await sendBytes(connection, BYTES);

  expect(printer.receivedBytes).toEqual([...BYTES]);
});

test.each([
  [null, [20, 20, 20, 20, 20, 10]],
  [517, [100, 10]],
])('an MTU of %s splits 110 bytes into %j', async (mtu, expectedLengths) => {
  const write = jest.fn();

  await sendBytes({ mtu, hasWriteResponse: true, write, close: jest.fn() }, BYTES.subarray(0, 110));

  expect(write.mock.calls.map(([chunk]) => chunk.length)).toEqual(expectedLengths);
});

test("writes without response do not overflow the printer's buffer", async () => {
  jest.useFakeTimers();
  const { printer, connection } = await connectPrinter({ mtu: 185, hasWriteResponse: false });

  await Promise.all([sendBytes(connection, BYTES), jest.runAllTimersAsync()]);

  expect(printer.receivedBytes).toEqual([...BYTES]);
});

test('a disconnect in mid-transfer rejects', async () => {
  const { connection } = await connectPrinter({ disconnectAtByteCount: 500 });

  await expect(sendBytes(connection, BYTES)).rejects.toMatchObject({ failure: 'connectionLost' });
});
