import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { LabelScanner } from '../../src/containers/LabelScanner';
import { AppError } from '../../src/domain/errors';
import { buildPlantRecords } from '../screens/plant/plantRecords';
import { setCameraState, showToCamera } from '../support/FakeQrCamera';
import { fillField, flushLocalData, pressControl } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

async function renderScanner(handleScan = () => null, props = {}) {
  const onScan = jest.fn(handleScan);
  await renderScreen(() => <LabelScanner onScan={onScan} {...props} />, {
    records: buildPlantRecords().records,
    isOffline: true,
  });
  return () => onScan.mock.calls.map(([{ item }]) => item.labelCode);
}

test('a label held in view is scanned once, offline', async () => {
  const listScannedCodes = await renderScanner();

  for (const text of ['1042-2', '1042-2', '1043-1', '1042-2']) {
    await showToCamera(text);
    await flushLocalData();
  }

  expect(listScannedCodes()).toEqual(['1042-2', '1043-1']);
});

test('a paused scanner ignores the camera', async () => {
  const listScannedCodes = await renderScanner(undefined, { isPaused: true });

  await showToCamera('1042-2');
  await flushLocalData();

  expect(listScannedCodes()).toEqual([]);
});

test('a code can be typed', async () => {
  const listScannedCodes = await renderScanner();

  await pressControl('Type the code');
  await fillField('Label code', '1042.1');
  await pressControl('Enter the code');

  expect(listScannedCodes()).toEqual(['1042-1']);
});

test.each([
  ['success', 'success'],
  ['repeat', 'warning'],
  ['warning', 'warning'],
  ['wrong', 'error'],
])('the outcome %s is shown with the haptic feedback %s', async (outcome, expected) => {
  await renderScanner(() => ({ outcome, title: 'The outcome' }));

  await showToCamera('1042-1');

  expect(await screen.findByText('The outcome')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith(expected);
});

test('a label that is not on the device is unknown', async () => {
  await renderScanner();

  await showToCamera('77-1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Unknown label/);
});

test('a failed save is shown', async () => {
  await renderScanner(() => Promise.reject(new AppError('not_found', 'no item')));

  await showToCamera('1042-1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This scan was not saved/);
});

test('the torch can be switched on', async () => {
  await renderScanner();
  await setCameraState({ status: 'running', hasTorch: true });

  await pressControl('Turn the torch on');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('a denied camera offers the settings and the code field', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScanner();
  await setCameraState({ status: 'denied' });

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  await flushLocalData();

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Label code')).toBeOnTheScreen();
});
