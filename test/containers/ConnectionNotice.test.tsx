import { act, screen } from '@testing-library/react-native';

import { ConnectionNotice } from '../../src/containers/ConnectionNotice';
import { renderScreen } from '../support/renderScreen';

test('the notice appears when the connection is lost', async () => {
  const { device } = await renderScreen(ConnectionNotice);
  expect(screen.queryByText(/needs a connection/)).toBeNull();

  act(() => device.setConnected(false));

  expect(screen.getByText(/needs a connection/)).toBeVisible();
});
