import { fireEvent, screen } from '@testing-library/react-native';

import { ActionRow } from '../../src/components';
import { useRequiresConnection } from '../../src/containers/useRequiresConnection';
import { renderScreen } from '../support/renderScreen';

async function pressOnlineAction(isOffline: boolean) {
  const sendSms = jest.fn();
  function SendRow() {
    const { offlineHint, requireConnection } = useRequiresConnection();
    return (
      <ActionRow
        label="Send SMS"
        icon="send"
        description={offlineHint}
        onPress={requireConnection(sendSms)}
      />
    );
  }
  await renderScreen(SendRow, { isOffline });
  fireEvent.press(screen.getByRole('button', { name: 'Send SMS' }));
  return sendSms;
}

test('online, the action runs', async () => {
  expect(await pressOnlineAction(false)).toHaveBeenCalled();
});

test('offline, the action says that it needs a connection and does not run', async () => {
  const sendSms = await pressOnlineAction(true);

  expect(screen.getByText('Needs a connection')).toBeVisible();
  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(sendSms).not.toHaveBeenCalled();
});
