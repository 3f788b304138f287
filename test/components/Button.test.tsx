import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button, TextField } from '../../src/components';

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap acts once', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  jest.advanceTimersByTime(200);
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a later tap acts again', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  jest.advanceTimersByTime(500);
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('two taps with typing between them both act', () => {
  const onPress = jest.fn();
  render(
    <>
      <TextField label="Name" value="" onChangeText={jest.fn()} />
      <Button label="Save" onPress={onPress} />
    </>,
  );

  pressSave();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ayşe');
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap is ignored while the handler is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  jest.advanceTimersByTime(5000);
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the button is busy until the handler settles', async () => {
  let resolveHandler;
  render(<Button label="Save" onPress={() => new Promise((resolve) => (resolveHandler = resolve))} />);

  pressSave();
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => resolveHandler());

  expect(screen.getByRole('button')).not.toBeBusy();
});
