import { fireEvent, screen } from '@testing-library/react-native';

import { InactiveTabScreen } from '../../../src/screens/sync/InactiveTabScreen';
import { renderScreen } from '../../support/renderScreen';

test('"Use here" activates this tab', async () => {
  const activate = jest.fn();
  await renderScreen(() => <InactiveTabScreen status="inactive" activate={activate} />);

  fireEvent.press(screen.getByRole('button', { name: 'Use here' }));

  expect(activate).toHaveBeenCalled();
});

test('a browser that cannot run the app is told why', async () => {
  await renderScreen(() => <InactiveTabScreen status="unsupported" activate={jest.fn()} />);

  expect(screen.getByText(/https:\/\/ address/)).toBeVisible();
});
