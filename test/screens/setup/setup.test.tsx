import { screen } from '@testing-library/react-native';

import { SetupCard } from '../../../src/screens/setup/SetupCard';
import { SetupScreen } from '../../../src/screens/setup/SetupScreen';
import { flushLocalData, pressControl } from '../../support/interactions';
import { buildOrder, buildUser } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

async function renderSetup(Component, options = {}) {
  const app = await renderScreen(Component, options);
  await flushLocalData();
  return app;
}

test('steps are ticked by the data of the business', async () => {
  await renderSetup(SetupScreen, {
    business: { logoUrl: 'https://kirkit.test/logo', phone: null },
    records: { users: [buildUser({ id: 'driver', role: 'field' })] },
  });

  const doneSteps = screen.getAllByRole('button', { name: /Done/ });
  expect(doneSteps).toHaveLength(2);
  expect(doneSteps[0]).toHaveTextContent(/Add your logo/);
  expect(doneSteps[1]).toHaveTextContent(/Invite your staff/);
});

test("the details step is ticked by the business's phone number", async () => {
  await renderSetup(SetupScreen, { business: { phone: '+902163330000' } });

  expect(screen.getByRole('button', { name: /Enter your phone and address/ })).toHaveTextContent(/Done/);
});

test('a step opens its screen', async () => {
  const { navigations } = await renderSetup(SetupScreen);

  await pressControl(/Set your prices/);

  expect(navigations).toMatchObject([{ name: 'PriceList' }]);
});

test("a new business's administrator is led to the checklist", async () => {
  const { navigations } = await renderSetup(SetupCard);

  await pressControl(/Get set up/);

  expect(navigations).toMatchObject([{ name: 'Setup' }]);
});

test.each([
  ['other roles', { role: 'callcenter' }],
  ['a business at work', { records: { orders: Array.from({ length: 10 }, () => buildOrder()) } }],
])('the card is not shown to %s', async (_name, options) => {
  await renderSetup(SetupCard, options);

  expect(screen.queryByText('Get set up')).toBeNull();
});

test('a hidden card stays hidden after a restart', async () => {
  const app = await renderSetup(SetupScreen);
  await pressControl('Hide this from Orders');
  screen.unmount();

  await renderSetup(SetupCard, { app: await app.restartApp() });

  expect(screen.queryByText('Get set up')).toBeNull();
});
