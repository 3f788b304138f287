import { planContactChanges } from '../../src/domain/contacts';

const AYSE = {
  id: 'ayse',
  name: 'Ayşe Yılmaz',
  phone: '+905320000001',
  secondPhone: null,
  mergedIntoId: null,
  erasedAt: null,
};
const DETAILS = { customerId: 'ayse', name: 'Ayşe Yılmaz', phones: ['+905320000001'] };
const OWN_CONTACT = { ...DETAILS, id: '1', phones: ['0532 000 00 01'] };
const PRIVATE_CONTACT = { ...OWN_CONTACT, id: '2', customerId: null, name: 'Ayşe teyze' };

test('customers who share a number get one contact', () => {
  expect(planContactChanges([AYSE, { ...AYSE, id: 'other' }], [])).toEqual([
    { type: 'create', details: DETAILS },
  ]);
});

test.each([OWN_CONTACT, PRIVATE_CONTACT])(
  'a number saved as $name in another spelling changes nothing',
  (contact) => {
    expect(planContactChanges([AYSE], [contact])).toEqual([]);
  },
);

test('a changed number updates the contact', () => {
  expect(planContactChanges([{ ...AYSE, phone: '+905320000009' }], [OWN_CONTACT])).toEqual([
    { type: 'update', contactId: '1', details: { ...DETAILS, phones: ['+905320000009'] } },
  ]);
});

test('erasing a customer deletes only the contact that Kirkit created', () => {
  const erased = { ...AYSE, phone: '', erasedAt: '2027-01-07T09:00:00Z' };

  expect(planContactChanges([erased], [OWN_CONTACT, PRIVATE_CONTACT])).toEqual([
    { type: 'delete', contactId: '1' },
  ]);
});

test('merged customers end with one contact that has both numbers', () => {
  const customers = [
    { ...AYSE, secondPhone: '+905320000002' },
    { ...AYSE, id: 'duplicate', mergedIntoId: 'ayse' },
  ];
  const duplicateContact = { id: '3', customerId: 'duplicate', name: 'Ayşe', phones: ['+905320000002'] };

  expect(planContactChanges(customers, [OWN_CONTACT, duplicateContact])).toEqual([
    { type: 'delete', contactId: '3' },
    { type: 'update', contactId: '1', details: { ...DETAILS, phones: ['+905320000001', '+905320000002'] } },
  ]);
});
