import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Avatar, DateField, PhoneField, SearchField, Stepper, TextField } from '../../src/components';
import { Calendar } from '../../src/components/date/Calendar';
import { renderComponent } from '../support/renderComponent';

function pickDate(date) {
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, date));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
  ['05320000001', '0532 000 00 01'],
  ['5320000001', '532 000 00 01'],
  ['(0532) 000-00-01', '0532 000 00 01'],
  ['0532 ', '0532'],
  ['+49 1512 3456789', '+49 1512 3456789'],
  ['905320000001', '905320000001'],
  ['0532 000 00 019', '0532 000 00 019'],
])('the phone field shows %j as %j', (text, expected) => {
  const onChangeText = jest.fn();
  renderComponent(<PhoneField label="Phone" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Phone'), text);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test('a password can be revealed', () => {
  renderComponent(<TextField label="Password" secureTextEntry value="secret" onChangeText={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Show what I typed' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a search can be cleared', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField placeholder="Name" value="Ayşe" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a stepper stops at its minimum', () => {
  renderComponent(<Stepper label="Pieces" value={1} min={1} max={99} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Decrease Pieces' })).toBeDisabled();
});

test('the date field reports the picked day', () => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Pickup" value="2027-01-10" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pickup, Sun 10 Jan 2027' }));
  pickDate(new Date(2027, 0, 12, 23, 30));

  expect(onChange.mock.calls).toEqual([['2027-01-12']]);
});

test.each([
  [{ minimumDate: '2027-01-12' }, '2027-01-12'],
  [{ maximumDate: '2027-01-08' }, '2027-01-08'],
])('confirming the date picker untouched within %j reports %s', (limits, expected) => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Pickup" value="2027-01-10" onChange={onChange} {...limits} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pickup, Sun 10 Jan 2027' }));
  if (Platform.OS === 'android') pickDate(DateTimePickerAndroid.open.mock.lastCall[0].value);
  else fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test("the calendar's weeks start on Monday", () => {
  renderComponent(<Calendar value={null} today="2027-01-10" onSelect={jest.fn()} />);

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('28 December 2026');
});

test('the calendar disables days before the minimum', () => {
  renderComponent(<Calendar value={null} today="2027-01-10" minimumDate="2027-01-10" onSelect={jest.fn()} />);

  expect(screen.getByRole('radio', { name: '9 January 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '10 January 2027' })).toBeEnabled();
});

test.each([
  ['ismail kaya', 'İK'],
  ['Ayşe Nur Yılmaz', 'AY'],
  ['🙂 (Şule)', 'Ş'],
])('the avatar of %j shows %j', (name, expected) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeTruthy();
});
