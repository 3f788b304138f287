import { AccountsScreen } from '../../../src/screens/accounts/AccountsScreen';
import { serveAccounts } from '../../support/accounts';
import { flushLocalData } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

export async function renderAccounts(section?: string, options = {}) {
  const app = await renderScreen(AccountsScreen, {
    params: { section },
    setUpServer: serveAccounts,
    ...options,
  });
  await flushLocalData();
  return app;
}
