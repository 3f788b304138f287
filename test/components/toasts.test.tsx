import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { ToastProvider } from 'react-native-toast-notifications';

import { Button, ToastAnchor, useToast } from '../../src/components';
import { renderComponent } from '../support/renderComponent';

function ToastButton({ message }) {
  const { showInfo } = useToast();
  return <Button label={`Show ${message}`} onPress={() => showInfo(message)} />;
}

test('a toast replaces the previous one', async () => {
  renderComponent(['Saved', 'Printing'].map((message) => <ToastButton key={message} message={message} />));
  fireEvent.press(screen.getByRole('button', { name: 'Show Saved' }));
  await screen.findByText('Saved');

  fireEvent.press(screen.getByRole('button', { name: 'Show Printing' }));
  await screen.findByText('Printing');

  expect(screen.queryByText('Saved')).toBeNull();
});

test('toasts appear under a header that the safe area and a banner have moved down', () => {
  View.prototype.measure.mockImplementationOnce((onMeasure) => onMeasure(0, 0, 390, 741, 0, 103));
  renderComponent(<ToastAnchor />);

  fireEvent(screen.getByTestId('toast-anchor'), 'layout');

  expect(screen.UNSAFE_getByType(ToastProvider).props.offsetTop).toBe(167);
});

test('a toast lets taps through to the screen under it', async () => {
  renderComponent(<ToastButton message="Saved" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show Saved' }));

  expect(await within(screen.getByTestId('toast-layer')).findByText('Saved')).toBeTruthy();
  expect(screen.getByTestId('toast-layer')).toHaveProp('pointerEvents', 'none');
});
