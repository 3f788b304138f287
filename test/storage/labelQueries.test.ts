import { findLabel } from '../../src/storage/labelQueries';
import { createLocalDatabase } from '../support/localDatabase';
import { buildCustomer, buildItem, buildOrder } from '../support/records';

const LINK = 'https://kirkit.test/public/track/AAAAAAAAAAAAAAAAAAAAAA';

const orders = [
  buildOrder({
    trackingToken: 'AAAAAAAAAAAAAAAAAAAAAA',
    items: [buildItem({ id: 'aaa111-1' }), buildItem({ id: 'bbb222-1' }), buildItem({ id: 'ccc333-1' })],
  }),
  buildOrder({ number: 1043, items: [buildItem({ id: 'bbb222-2' })] }),
  buildOrder({
    number: 900,
    stage: 'delivered',
    items: [buildItem({ id: 'ccc333-2', status: 'delivered' })],
  }),
];

async function findText(text) {
  const database = await createLocalDatabase({ customers: [buildCustomer()], orders });
  return database.read((connection) => findLabel(connection, text));
}

test.each([
  [`${LINK}#bbb222`, '1042-2'],
  ['1042-3', '1042-3'],
  [' 1043 1', '1043-1'],
  ['AAA111', '1042-1'],
])('%j is the item %s', async (text, labelCode) => {
  expect(await findText(text)).toMatchObject({ kind: 'item', entry: { item: { labelCode } } });
});

test('a short code that a delivered order also has is the item in progress', async () => {
  expect(await findText('ccc333')).toMatchObject({ entry: { item: { labelCode: '1042-3' } } });
});

test.each([
  [LINK, 'receipt'],
  [`${LINK}#ddd444`, 'removed'],
  ['bbb222', 'ambiguous'],
  ['1042-4', 'unknown'],
  ['https://kirkit.test/public/track/BBBBBBBBBBBBBBBBBBBBBB#aaa111', 'unknown'],
  ['8690504000013', 'unreadable'],
])('%j is of the kind %s', async (text, kind) => {
  expect(await findText(text)).toMatchObject({ kind });
});
