import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { BottomSheet, Button, FormTextField } from '../../src/components';
import { renderComponent } from '../support/renderComponent';

function NameSheet({ buttonProps }) {
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <BottomSheet
      isVisible
      title="Customer"
      onClose={jest.fn()}
      footer={<Button label="Save" {...buttonProps} />}
    >
      <FormTextField form={form} name="name" label="Name" />
    </BottomSheet>
  );
}

/** Returns how often the return key in the sheet's field has pressed its footer button. */
function countPressesByReturnKey(platform, buttonProps = {}) {
  const onPress = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  renderComponent(<NameSheet buttonProps={{ ...buttonProps, onPress }} />);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  return onPress.mock.calls.length;
}

afterEach(() => jest.restoreAllMocks());

test("in a browser, Enter presses the footer's primary button", () => {
  expect(countPressesByReturnKey('web')).toBe(1);
});

test.each([{ isDisabled: true }, { isLoading: true }, { variant: 'danger' }])(
  'Enter does not press a button with %j',
  (buttonProps) => {
    expect(countPressesByReturnKey('web', buttonProps)).toBe(0);
  },
);

test("a phone's Done key does not save", () => {
  expect(countPressesByReturnKey('ios')).toBe(0);
});
