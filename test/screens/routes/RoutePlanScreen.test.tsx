import { screen } from '@testing-library/react-native';

import { RoutePlanScreen } from '../../../src/screens/routes/RoutePlanScreen';
import { pressControl } from '../../support/interactions';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';

test('Back leaves the planner that was opened from a running route', async () => {
  const { getCurrentRouteName } = await renderScreen(RoutePlanScreen, { role: 'field' });
  await screen.findByRole('heading', { name: 'Routes' });

  await pressControl('Back');

  expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME);
});
