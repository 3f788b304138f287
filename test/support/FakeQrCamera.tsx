import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

/** Stands in for `LazyQrCamera`, because Jest cannot run a dynamic import. */
export function FakeQrCamera(props) {
  return <View testID="camera" {...props} />;
}

export async function showToCamera(text) {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'read', text));
}

export async function setCameraState(state) {
  fireEvent(await screen.findByTestId('camera'), 'stateChange', state);
}
